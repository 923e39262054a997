import { StyleSheet, View } from 'react-native';

import { SummitChip } from '@/components/badges/SummitChip';
import { useMapController } from '@/components/map/mapController';
import { MapPin } from '@/components/map/MapPin';
import { useMapControlsTop } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { RoundButton } from '@/components/ui/RoundButton';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { getBounds } from '@/domain/geo/bounds';
import type { WalkLine } from '@/domain/guidance/walkLine';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFollowCamera } from '@/hooks/useFollowCamera';

import { CompassButton } from './CompassButton';
import { GridReferenceChip } from './GridReferenceChip';
import { GuidanceBanner } from './GuidanceBanner';
import { LastFixMarker } from './LastFixMarker';
import { NextTurnMarker } from './NextTurnMarker';
import { WalkProgressLayer } from './WalkProgressLayer';
import { WayBackLine } from './WayBackLine';

const BANNER_MARGIN = SPACING.md;

interface GuidanceMapProps {
  walkLine: WalkLine;
  topInset: number;
  bottomInset: number;
  onMeasureBannerHeight: (height: number) => void;
  onMeasureOverlayHeight: (height: number) => void;
}

/** The map that follows the walker, with the banner and the controls that lie over it. */
export function GuidanceMap(props: GuidanceMapProps) {
  const { walkLine, topInset, bottomInset, onMeasureBannerHeight, onMeasureOverlayHeight } = props;
  const { coordinates } = walkLine.line;
  const navigation = useAppNavigation();
  const controller = useMapController();
  const camera = useFollowCamera(controller, coordinates[0]);
  const top = useMapControlsTop();

  function showWholeRoute(): void {
    camera.unlockCamera();
    controller.showTarget({ bounds: getBounds(coordinates) });
  }

  const cameraButton = camera.isFollowing ? (
    <RoundButton icon="expand" label="Show the whole route" onPress={showWholeRoute} />
  ) : (
    <RoundButton icon="navigate" label="Recentre on me" onPress={camera.recentreCamera} />
  );

  return (
    <>
      <ParkMap
        controller={controller}
        initialTarget={camera.initialTarget}
        topInset={topInset}
        bottomInset={bottomInset}
        onUserGesture={camera.unlockCamera}
        buttons={cameraButton}
      >
        <WalkProgressLayer walkLine={walkLine} />
        <WayBackLine />
        <MapPin point={coordinates[coordinates.length - 1]} label="Finish" icon="flag" sizePt={30} />
        <NextTurnMarker>
          <LastFixMarker />
          <UserPositionMarker controller={controller} />
        </NextTurnMarker>
      </ParkMap>
      <View
        onLayout={({ nativeEvent }) => onMeasureOverlayHeight(nativeEvent.layout.height)}
        style={[styles.overlay, { top }]}
      >
        <GuidanceBanner onMeasureHeight={onMeasureBannerHeight} />
        <View style={styles.controls}>
          <RoundButton icon="chevron-down" label="Hide guidance" onPress={() => navigation.popTo('Tabs')} />
          <GridReferenceChip />
          <CompassButton controller={controller} isHeadingUp={camera.isHeadingUp} onPress={camera.toggleOrientation} />
        </View>
        <View style={styles.summit}>
          <SummitChip />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: BANNER_MARGIN,
    right: BANNER_MARGIN,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN - BANNER_MARGIN,
    pointerEvents: 'box-none',
  },
  summit: { paddingHorizontal: SCREEN_MARGIN - BANNER_MARGIN, pointerEvents: 'box-none' },
});
