import { View } from 'react-native';

import { UnsavedWalkRow } from '@/components/health/UnsavedWalkRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { PillButton } from '@/components/ui/PillButton';
import { SHEET_MARGIN } from '@/components/ui/sheetStyles';
import { SHADOWS } from '@/constants/theme';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { isUnsaved } from '@/store/health/healthRecords';

/**
 * A walk that is not in Health says so here, where a long summary cannot push the notice out of view. At large text
 * sizes the notice would fill half of the screen, so SummaryCard shows it.
 */
export function SummaryFooter({ sessionId }: { sessionId: string }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const isLargeText = useIsLargeText();
  const saveStatus = useAppStore('health', (state) => state.saveStatuses[sessionId]);

  return (
    <View style={styles.footer}>
      {isUnsaved(saveStatus) && !isLargeText && (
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
  notice: { paddingHorizontal: SHEET_MARGIN, borderTopWidth: 1, borderTopColor: colors.border },
  button: { flex: 1 },
}));
