import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { SHEET_MARGIN, useSheetStyles } from '@/components/ui/sheetStyles';
import { RouteStats } from '@/components/walks/RouteStats';
import { SPACING } from '@/constants/theme';
import { canSaveDraft, isDraftEmpty } from '@/domain/routing/draft';
import { describeDraft } from '@/domain/routing/draftWording';
import { getAscentM } from '@/domain/walks/elevation';
import { formatEffort } from '@/domain/walks/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useElevationProfile } from '@/hooks/useElevationProfile';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUnits } from '@/hooks/useUnits';
import type { DraftEntry } from '@/store/draftStore';

/** Above this text size, three buttons have room for their labels only. */
const MAX_FONT_SCALE_WITH_ICONS = 1.15;

interface DrawPanelProps {
  entry: DraftEntry;
  onUndo: () => void;
  onSave: () => void;
}

/** The draft's live figures, above Undo, the snapping toggle and Save. With large text it is condensed. */
export function DrawPanel({ entry: { draft, status, snapFailure }, onUndo, onSave }: DrawPanelProps) {
  const sheetStyles = useSheetStyles();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const hasIcons = useFontScale() <= MAX_FONT_SCALE_WITH_ICONS;
  const isSnappingOn = useAppStore('draft', (state) => state.isSnappingOn);
  const toggleSnapping = useAppStore('draft', (state) => state.toggleSnapping);
  const profile = useElevationProfile(draft.line.geometry.coordinates);
  const effort = { lengthM: profile?.lengthM ?? 0, ascentM: profile ? getAscentM(profile) : 0 };
  const undoButton = { label: 'Undo', isDisabled: isDraftEmpty(draft), isRepeatable: true, onPress: onUndo };

  // A route that has only been opened is not announced: its length reads 0 until the height grid has loaded.
  const isAnnounced = status === 'changed' || isDraftEmpty(draft);
  useAnnouncement(isAnnounced ? describeDraft(draft, effort.lengthM, snapFailure, units) : null);

  return (
    <View style={sheetStyles.background}>
      <View style={styles.stats}>
        {isLargeText ? (
          <AppText variant="captionStrong">{formatEffort(effort, units)}</AppText>
        ) : (
          <RouteStats route={effort} />
        )}
      </View>
      <ActionBar>
        {isLargeText ? (
          <RoundButton {...undoButton} icon="arrow-undo" variant="flat" />
        ) : (
          <PillButton
            {...undoButton}
            icon={hasIcons ? 'arrow-undo' : undefined}
            variant="secondary"
            style={styles.button}
          />
        )}
        <PillButton
          label={isSnappingOn ? 'Snap on' : 'Snap off'}
          icon={hasIcons ? 'magnet-outline' : undefined}
          variant={isSnappingOn ? 'subtle' : 'secondary'}
          isCompact={isLargeText}
          onPress={toggleSnapping}
          style={styles.wideButton}
        />
        <PillButton
          label="Save"
          isCompact={isLargeText}
          isDisabled={!canSaveDraft(draft)}
          onPress={onSave}
          style={styles.button}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { paddingHorizontal: SHEET_MARGIN, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
  wideButton: { flex: 1.3, paddingHorizontal: SPACING.xs },
});
