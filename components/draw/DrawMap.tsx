import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationButton } from '@/components/map/LocationButton';
import { useMapController } from '@/components/map/mapController';
import { MapTopBar, useMapControlsTop } from '@/components/map/MapTopBar';
import { MAP_FOOTER_HEIGHT, ParkMap } from '@/components/map/ParkMap';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { RoundButton } from '@/components/ui/RoundButton';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from '@/constants/theme';
import type { Coordinate } from '@/domain/geo/types';
import { canSaveDraft } from '@/domain/routing/draft';
import type { DraftActions } from '@/hooks/useDraft';
import type { DraftEntry } from '@/store/draftStore';

import { getInitialTarget } from './cameraMoves';
import { Crosshair } from './Crosshair';
import { DraftLayer } from './DraftLayer';
import { DrawHint } from './DrawHint';
import { DrawingSurface } from './DrawingSurface';
import { SnapFailureNotice } from './SnapFailureNotice';
import { ReturnToStartButton, StepButton } from './StepButtons';
import { ZoomButtons } from './ZoomButtons';

/** The map continues beneath the panel's rounded corners. */
const BOTTOM_INSET = RADII.sheet;

interface DrawMapProps {
  entry: DraftEntry;
  actions: DraftActions;
  /** Shown at first when the draft is empty. */
  center: Coordinate;
}

/** The map of a draft, with two modes: one finger draws, or one finger moves the map beneath a crosshair. */
export function DrawMap({ entry: { draft, snapFailure }, actions, center }: DrawMapProps) {
  const controller = useMapController();
  const topInset = useMapControlsTop() + SIZES.mapButton;
  const [isDrawing, setIsDrawing] = useState(true);
  const [initialTarget] = useState(() => getInitialTarget(draft.line.geometry.coordinates, center));

  const overlay = isDrawing ? (
    <DrawingSurface controller={controller} onStroke={actions.addStroke} />
  ) : (
    <Crosshair controller={controller} topInset={topInset} bottomInset={BOTTOM_INSET} />
  );

  const buttons = (
    <>
      <ZoomButtons controller={controller} />
      <LocationButton controller={controller} />
      <RoundButton
        icon={isDrawing ? 'move' : 'pencil'}
        label={isDrawing ? 'Move the map' : 'Draw on the map'}
        onPress={() => setIsDrawing(!isDrawing)}
      />
    </>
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
        buttons={buttons}
      >
        <UserPositionMarker controller={controller} />
        <DraftLayer draft={draft} />
      </ParkMap>
      <MapTopBar backIcon="close" backLabel="Close">
        {!snapFailure && <DrawHint text={isDrawing ? 'Drag to draw · two fingers to move' : 'Drag to move the map'} />}
      </MapTopBar>
      {snapFailure && <SnapFailureNotice failure={snapFailure} hasLine={canSaveDraft(draft)} />}
      <View style={styles.stepButtons}>
        <ReturnToStartButton draft={draft} onPress={actions.returnToStart} />
        {!isDrawing && (
          <StepButton
            icon="location"
            label="Add point here"
            isPrimary
            onPress={() => actions.addStroke([controller.getVisibleCenter()])}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -BOTTOM_INSET },
  stepButtons: {
    position: 'absolute',
    left: SCREEN_MARGIN + SIZES.mapButton,
    right: SCREEN_MARGIN + SIZES.mapButton,
    bottom: BOTTOM_INSET + MAP_FOOTER_HEIGHT + SPACING.xs,
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
