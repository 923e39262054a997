import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { PillButton } from '@/components/ui/PillButton';
import { SHEET_MARGIN, useSheetStyles } from '@/components/ui/sheetStyles';
import { RouteStats } from '@/components/walks/RouteStats';
import { SPACING } from '@/constants/theme';
import { formatLength } from '@/domain/format/units';
import { canSaveDraft, type Draft } from '@/domain/routing/draft';
import { getAscentM } from '@/domain/walks/elevation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useElevationProfile } from '@/hooks/useElevationProfile';
import { useUnits } from '@/hooks/useUnits';

/** Above this text size, three buttons have room for their labels only. */
const MAX_FONT_SCALE_WITH_ICONS = 1.15;

interface DrawPanelProps {
  draft: Draft;
  onUndo: () => void;
  onSave: () => void;
}

/** The draft's live figures, above Undo, the snapping toggle and Save. */
export function DrawPanel({ draft, onUndo, onSave }: DrawPanelProps) {
  const sheetStyles = useSheetStyles();
  const units = useUnits();
  const hasIcons = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICONS;
  const isSnappingOn = useAppStore('draft', (state) => state.isSnappingOn);
  const toggleSnapping = useAppStore('draft', (state) => state.toggleSnapping);
  const profile = useElevationProfile(draft.line.geometry.coordinates);
  useAnnouncement(profile && `Route length ${formatLength(profile.lengthM, units)}`);

  return (
    <View style={sheetStyles.background}>
      <View style={styles.stats}>
        <RouteStats route={{ lengthM: profile?.lengthM ?? 0, ascentM: profile ? getAscentM(profile) : 0 }} />
      </View>
      <ActionBar>
        <PillButton
          label="Undo"
          icon={hasIcons ? 'arrow-undo' : undefined}
          variant="secondary"
          isDisabled={draft.stepEndIndexes.length === 0}
          onPress={onUndo}
          style={styles.button}
        />
        <PillButton
          label={isSnappingOn ? 'Snap on' : 'Snap off'}
          icon={hasIcons ? 'magnet-outline' : undefined}
          variant={isSnappingOn ? 'subtle' : 'secondary'}
          onPress={toggleSnapping}
          style={styles.wideButton}
        />
        <PillButton label="Save" isDisabled={!canSaveDraft(draft)} onPress={onSave} style={styles.button} />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { paddingHorizontal: SHEET_MARGIN, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
  wideButton: { flex: 1.3, paddingHorizontal: SPACING.xs },
});
