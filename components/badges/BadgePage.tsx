import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapController, type CameraTarget } from '@/components/map/mapController';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { useSheetBlocks } from '@/components/ui/useSheetBlocks';

import { BADGE_HANDLE_HEIGHT, BADGE_OVERHANG, BadgeSheet, type BadgeSheetContent } from './BadgeSheet';

/** The collapsed sheet's greatest share of the screen's height. */
const MAX_SHEET_HEIGHT_RATIO = 0.5;
/** Enough for the header and the longest warning, which half of a small phone is not. */
const WARNING_SHEET_HEIGHT = 360;

interface BadgePageProps extends BadgeSheetContent {
  /** The map moves to it whenever its identity changes. */
  mapTarget: CameraTarget;
  mapLayers: ReactNode;
  isMapMuted?: boolean;
  /** Collapses the sheet to its header, for a target that needs the height. */
  hasTallMap?: boolean;
}

/** A map under a badge's sheet. Collapsed, the sheet ends on a whole row. */
export function BadgePage({ mapTarget, mapLayers, isMapMuted, hasTallMap, ...content }: BadgePageProps) {
  const controller = useMapController();
  const topInset = useSafeAreaInsets().top;
  const screenHeight = useSafeAreaFrame().height;

  const hasWarning = content.facts.some(({ tone }) => tone === 'warning');
  const blocks = hasTallMap ? [content] : [content, ...content.facts];
  const { sheetHeight, handleBlockLayout } = useSheetBlocks({
    estimatedHeights: Object.fromEntries(blocks.map(({ title }) => [title, Infinity])),
    handleHeight: BADGE_HANDLE_HEIGHT,
    maxHeight: Math.max(screenHeight * MAX_SHEET_HEIGHT_RATIO, hasWarning ? WARNING_SHEET_HEIGHT : 0),
  });

  useEffect(() => controller.showTarget(mapTarget, 0), [controller, mapTarget]);

  return (
    <View style={styles.page}>
      <ParkMap
        controller={controller}
        initialTarget={mapTarget}
        isMuted={isMapMuted}
        topInset={topInset}
        bottomInset={sheetHeight + BADGE_OVERHANG}
      >
        {mapLayers}
        <UserPositionMarker controller={controller} />
      </ParkMap>
      <MapTopBar />
      <BadgeSheet {...content} collapsedHeight={sheetHeight} onBlockLayout={handleBlockLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
