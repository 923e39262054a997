import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverageKey } from '@/components/coverage/CoverageKey';
import { CoverageLines, SelectedPathLines } from '@/components/coverage/CoverageLines';
import { CoverageSheet, useCoverageSheetBlocks } from '@/components/coverage/CoverageSheet';
import { PastWalksButton } from '@/components/coverage/PastWalksButton';
import { PathCard } from '@/components/coverage/PathCard';
import { LocationButton } from '@/components/map/LocationButton';
import { useMapController } from '@/components/map/mapController';
import { useMapControlsTop } from '@/components/map/MapTopBar';
import { ParkMap } from '@/components/map/ParkMap';
import { getTapRadiusM } from '@/components/map/tapRadius';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { LoadingView } from '@/components/ui/LoadingView';
import { SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/types';
import type { RightOfWay } from '@/domain/park/types';
import { getCoverageView } from '@/domain/progress/coverageMap';
import type { ProgressDetails } from '@/domain/progress/types';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProgressDetails } from '@/hooks/useProgressDetails';

export function CoverageScreen() {
  const details = useProgressDetails();

  return details ? <CoverageView details={details} /> : <LoadingView message="Adding up your paths…" />;
}

function CoverageView({ details }: { details: ProgressDetails }) {
  const controller = useMapController();
  const controlsTop = useMapControlsTop();
  const isLargeText = useIsLargeText();
  const findRightOfWay = useAppStore('progress', (state) => state.findRightOfWay);
  const { sheetHeight, handleBlockLayout } = useCoverageSheetBlocks();
  const mapTarget = useMemo(() => getCoverageView(details.walkedRightsOfWay), [details.walkedRightsOfWay]);
  const [selectedPath, setSelectedPath] = useState<RightOfWay | null>(null);
  const hasUserMovedMap = useRef(false);

  const selectedProgress = selectedPath ? details.walkedByRowId.get(selectedPath.id) : undefined;
  // With large text, a path's card and the sheet together would cover the map.
  const isSheetVisible = !isLargeText || selectedPath === null;

  // Brings newly imported walks into view.
  useEffect(() => {
    if (!hasUserMovedMap.current) controller.showTarget(mapTarget);
  }, [controller, mapTarget]);

  function handleUserMove(): void {
    hasUserMovedMap.current = true;
  }

  function selectPath(point: Coordinate): void {
    setSelectedPath(findRightOfWay(point, getTapRadiusM(controller)));
  }

  return (
    <View style={styles.screen}>
      <ParkMap
        controller={controller}
        initialTarget={mapTarget}
        topInset={controlsTop + SIZES.touchTarget}
        bottomInset={isSheetVisible ? sheetHeight : 0}
        isMuted
        onPress={selectPath}
        onUserGesture={handleUserMove}
        buttons={<LocationButton controller={controller} onLocated={handleUserMove} />}
      >
        <CoverageLines walkedRightsOfWay={details.walkedRightsOfWay} />
        {selectedPath && <SelectedPathLines rightOfWay={selectedPath} progress={selectedProgress} />}
        <UserPositionMarker controller={controller} />
      </ParkMap>

      <View style={[styles.controls, { top: controlsTop }]}>
        {selectedPath ? (
          <PathCard rightOfWay={selectedPath} progress={selectedProgress} onClose={() => setSelectedPath(null)} />
        ) : (
          <>
            <CoverageKey />
            <PastWalksButton />
          </>
        )}
      </View>

      {isSheetVisible && (
        <CoverageSheet coverage={details.coverage} collapsedHeight={sheetHeight} onBlockLayout={handleBlockLayout} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    insetInline: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
