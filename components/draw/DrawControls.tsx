import { StyleSheet, View } from 'react-native';

import { LocationButton } from '@/components/map/LocationButton';
import type { MapController } from '@/components/map/mapController';
import { FilterChip } from '@/components/ui/FilterChip';
import { RoundButton } from '@/components/ui/RoundButton';
import { SIZES, SPACING } from '@/constants/theme';
import { canReturnToStart, endsAtStart } from '@/domain/routing/draft';
import type { DraftActions } from '@/hooks/useDraft';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { DraftEntry } from '@/store/draftStore';

import { DrawHint } from './DrawHint';
import { SnapFailureNotice } from './SnapFailureNotice';
import { ZoomButtons } from './ZoomButtons';

interface DrawControlsProps {
  controller: MapController;
  entry: DraftEntry;
  actions: DraftActions;
  isDrawing: boolean;
  onToggleMode: () => void;
}

/** The hint or notice, above the map's buttons. They share a column, so that neither covers the other. */
export function DrawControls({ controller, entry, actions, isDrawing, onToggleMode }: DrawControlsProps) {
  const { draft, status, snapFailure } = entry;
  const isTextEnlarged = useFontScale() > 1;
  // With large text, a second chip above Add point here can reach the crosshair.
  const isLoopChipShown = !useIsLargeText() || isDrawing;

  function getHintText(): string {
    if (!isDrawing) return 'Drag to move the map';
    if (status === 'restored') return 'Here is your unfinished route';

    return isTextEnlarged ? 'Drag to draw\nTwo fingers to move' : 'Drag to draw · two fingers to move';
  }

  return (
    <>
      <View style={styles.messageArea}>
        {snapFailure ? (
          <SnapFailureNotice draft={draft} failure={snapFailure} />
        ) : (
          <View style={styles.hintRow}>
            <DrawHint text={getHintText()} />
          </View>
        )}
      </View>
      <View style={styles.buttonArea}>
        <View style={[styles.chips, isTextEnlarged && styles.raisedChips]}>
          {isLoopChipShown && endsAtStart(draft) && <DrawHint text="Ends at the start" isConfirmation />}
          {isLoopChipShown && canReturnToStart(draft) && (
            <FilterChip
              role="button"
              icon="sync"
              label="Return to start"
              isSelected={false}
              isFloating
              onPress={actions.returnToStart}
            />
          )}
          {!isDrawing && (
            <FilterChip
              role="button"
              icon="location"
              label="Add point here"
              isSelected
              isFloating
              onPress={() => actions.addStroke([controller.getVisibleCenter()])}
            />
          )}
        </View>
        <View style={styles.mapButtons}>
          <ZoomButtons controller={controller} />
          <LocationButton controller={controller} />
          <RoundButton
            icon={isDrawing ? 'move' : 'pencil'}
            label={isDrawing ? 'Move the map' : 'Draw on the map'}
            onPress={onToggleMode}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  messageArea: {
    flex: 1,
    marginLeft: SIZES.mapButton + SPACING.sm,
    marginBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hintRow: { minHeight: SIZES.mapButton, alignItems: 'flex-end', justifyContent: 'center', pointerEvents: 'none' },
  buttonArea: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md, pointerEvents: 'box-none' },
  chips: { flex: 1, alignItems: 'flex-end', gap: SPACING.xs, marginBottom: SPACING.xs, pointerEvents: 'box-none' },
  // Wider chips would cover Mapbox's logo and attribution button.
  raisedChips: { marginBottom: SIZES.touchTarget },
  mapButtons: { gap: SPACING.md, pointerEvents: 'box-none' },
});
