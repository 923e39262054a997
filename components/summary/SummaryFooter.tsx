import { View } from 'react-native';

import { UnsavedWalkRow } from '@/components/health/HealthSaveRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { PillButton } from '@/components/ui/PillButton';
import { SHEET_MARGIN } from '@/components/ui/sheetStyles';
import { SHADOWS, SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { createThemedStyles } from '@/hooks/useTheme';
import { isUnsaved } from '@/store/health/healthRecords';

/** A walk that is not in Health says so here, where a long summary cannot push the notice out of view. */
export function SummaryFooter({ sessionId }: { sessionId: string }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const saveStatus = useAppStore('health', (state) => state.saveStatuses[sessionId]);

  return (
    <View style={styles.footer}>
      {isUnsaved(saveStatus) && (
        <View style={styles.notice}>
          <UnsavedWalkRow />
        </View>
      )}
      <ActionBar>
        <PillButton label="Done" onPress={goBack} style={styles.button} />
      </ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { backgroundColor: colors.surface, boxShadow: SHADOWS.sheet },
  notice: { marginBottom: -SPACING.sm, paddingHorizontal: SHEET_MARGIN },
  button: { flex: 1 },
}));
