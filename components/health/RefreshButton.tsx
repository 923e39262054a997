import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { SPACING } from '@/constants/theme';
import { formatLastRefresh, formatRefreshProgress } from '@/domain/progress/wording';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectHealthNoticeKind } from '@/store/health/healthNotice';

/** Hidden until there is a connection to refresh: HealthNotice leads up to that. */
export function RefreshButton({ style }: Pick<ViewProps, 'style'>) {
  const { clock } = useServices();
  const noticeKind = useAppStore('health', selectHealthNoticeKind);
  const isReading = useAppStore('health', (state) => state.readStatus === 'reading');
  const readWalkCount = useAppStore('health', (state) => state.readWalkCount);
  const { lastReadAt, walkCount } = useAppStore('health', (state) => state.importState);
  const refreshHealth = useAppStore('health', (state) => state.refreshHealth);
  const refresh = useAsyncAction(refreshHealth, 'Couldn’t read Apple Health. Try again.');

  if (noticeKind === 'unavailable' || noticeKind === 'explain' || noticeKind === 'importing') return null;

  const status = isReading
    ? formatRefreshProgress(readWalkCount)
    : formatLastRefresh(lastReadAt, walkCount, clock.getTimeMs());

  return (
    <View style={[styles.container, style]}>
      <PillButton
        label="Refresh from Health"
        icon="refresh"
        variant="secondary"
        isBusy={isReading || refresh.isRunning}
        onPress={refresh.runAction}
      />
      <AppText variant="caption" color="textSecondary" isCentered isTabular>
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
