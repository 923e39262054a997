import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapController } from '@/components/map/mapController';
import { MapTopBar, useMapControlsTop } from '@/components/map/MapTopBar';
import { MAP_FOOTER_HEIGHT, ParkMap } from '@/components/map/ParkMap';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { RADII, SCREEN_MARGIN, SIZES } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/types';
import type { DraftActions } from '@/hooks/useDraft';
import type { DraftEntry } from '@/store/draftStore';

import { getInitialTarget } from './cameraMoves';
import { Crosshair } from './Crosshair';
import { DraftLayer } from './DraftLayer';
import { DrawControls } from './DrawControls';
import { DrawingSurface } from './DrawingSurface';

/** The map continues beneath the panel's rounded corners. */
const BOTTOM_INSET = RADII.sheet;

interface DrawMapProps {
  entry: DraftEntry;
  actions: DraftActions;
  /** Shown at first when the draft is empty. */
  center: Coordinate;
}

/** The map of a draft, with two modes: one finger draws, or one finger moves the map beneath a crosshair. */
export function DrawMap({ entry, actions, center }: DrawMapProps) {
  const { draft } = entry;
  const controller = useMapController();
  const controlsTop = useMapControlsTop();
  const topInset = controlsTop + SIZES.mapButton;
  const [isDrawing, setIsDrawing] = useState(true);
  const [initialTarget] = useState(() => getInitialTarget(draft.line.geometry.coordinates, center));

  const overlay = isDrawing ? (
    <DrawingSurface controller={controller} onStroke={actions.addStroke} />
  ) : (
    <Crosshair controller={controller} topInset={topInset} bottomInset={BOTTOM_INSET} />
  );

  return (
    <View style={styles.map}>
      <ParkMap
        controller={controller}
        initialTarget={initialTarget}
        topInset={topInset}
        bottomInset={BOTTOM_INSET}
        gestures={isDrawing ? 'none' : 'panAndZoom'}
        overlay={overlay}
      >
        <UserPositionMarker controller={controller} />
        <DraftLayer draft={draft} />
      </ParkMap>
      <MapTopBar backIcon="close" backLabel="Close" />
      <View style={[styles.controls, { top: controlsTop }]}>
        <DrawControls
          controller={controller}
          entry={entry}
          actions={actions}
          isDrawing={isDrawing}
          onToggleMode={() => setIsDrawing(!isDrawing)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -BOTTOM_INSET },
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: BOTTOM_INSET + MAP_FOOTER_HEIGHT,
    pointerEvents: 'box-none',
  },
});
