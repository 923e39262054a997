import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoverageKey } from '@/components/coverage/CoverageKey';
import { CoverageLines, SelectedPathLines } from '@/components/coverage/CoverageLines';
import { CoverageSheet } from '@/components/coverage/CoverageSheet';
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
import { getInitialView } from '@/domain/progress/coverageMap';
import type { ProgressDetails } from '@/domain/progress/types';
import { useAppStore } from '@/hooks/useAppStore';
import { useProgressDetails } from '@/hooks/useProgressDetails';

const INITIAL_SHEET_HEIGHT = 240;
/** At large text sizes the sheet scrolls, so that the map keeps the rest of the window. */
const MAX_SHEET_HEIGHT_RATIO = 0.58;

export function CoverageScreen() {
  const details = useProgressDetails();

  return details ? <CoverageView details={details} /> : <LoadingView message="Adding up your paths…" />;
}

function CoverageView({ details }: { details: ProgressDetails }) {
  const controller = useMapController();
  const controlsTop = useMapControlsTop();
  const windowHeight = useWindowDimensions().height;
  const findRightOfWay = useAppStore('progress', (state) => state.findRightOfWay);
  const [initialTarget] = useState(() => getInitialView(details.walkedRightsOfWay));
  const [preferredSheetHeight, setPreferredSheetHeight] = useState(INITIAL_SHEET_HEIGHT);
  const [selected, setSelected] = useState<RightOfWay | null>(null);
  const hasUserMovedMap = useRef(false);

  const sheetHeight = Math.min(preferredSheetHeight, windowHeight * MAX_SHEET_HEIGHT_RATIO);
  const selectedProgress = selected ? details.walkedByRowId.get(selected.id) : undefined;

  // A notice changes the sheet's height, which would otherwise cover part of the first view.
  useEffect(() => {
    if (!hasUserMovedMap.current) controller.showTarget(initialTarget);
  }, [controller, initialTarget, sheetHeight]);

  function handleUserMove(): void {
    hasUserMovedMap.current = true;
  }

  function selectPath(point: Coordinate): void {
    setSelected(findRightOfWay(point, getTapRadiusM(controller)));
  }

  return (
    <View style={styles.screen}>
      <ParkMap
        controller={controller}
        initialTarget={initialTarget}
        topInset={controlsTop + SIZES.touchTarget}
        bottomInset={sheetHeight}
        isMuted
        onPress={selectPath}
        onUserGesture={handleUserMove}
        buttons={<LocationButton controller={controller} onLocated={handleUserMove} />}
      >
        <CoverageLines walkedRightsOfWay={details.walkedRightsOfWay} />
        {selected && <SelectedPathLines rightOfWay={selected} progress={selectedProgress} />}
        <UserPositionMarker controller={controller} />
      </ParkMap>

      <View style={[styles.controls, { top: controlsTop }]}>
        {selected ? (
          <PathCard rightOfWay={selected} progress={selectedProgress} onClose={() => setSelected(null)} />
        ) : (
          <>
            <CoverageKey />
            <PastWalksButton />
          </>
        )}
      </View>

      <CoverageSheet
        coverage={details.coverage}
        collapsedHeight={sheetHeight}
        onPreferredHeightChange={setPreferredSheetHeight}
      />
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
