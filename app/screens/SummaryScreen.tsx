import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NewBadges } from '@/components/summary/NewBadges';
import { SummaryCard } from '@/components/summary/SummaryCard';
import { SummaryFooter } from '@/components/summary/SummaryFooter';
import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/EmptyView';
import { LoadingView } from '@/components/ui/LoadingView';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { formatLongDate } from '@/domain/format/time';
import type { SessionRecord } from '@/domain/guidance/types';
import { getWalkGains } from '@/domain/progress/walkGains';
import { formatSummaryTitle } from '@/domain/progress/wording';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useProgressDetails } from '@/hooks/useProgressDetails';

export function SummaryScreen({ route }: ScreenProps<'Summary'>) {
  const insets = useSafeAreaInsets();
  const session = useAppStore('session', (state) =>
    state.endedSessions.find(({ id }) => id === route.params.sessionId),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {session ? (
          <SessionSummary session={session} />
        ) : (
          <EmptyView
            icon="trail-sign"
            title="This walk isn’t on this phone"
            message="Your other walks are in Past walks."
          />
        )}
      </ScrollView>
      <SummaryFooter sessionId={route.params.sessionId} />
    </View>
  );
}

function SessionSummary({ session }: { session: SessionRecord }) {
  const details = useProgressDetails();
  const badgesByRefId = useAppStore('progress', (state) => state.badgesByRefId);
  const isCounted = useAppStore('health', (state) => session.id in state.saveStatuses);
  const gains = useMemo(
    () => details && getWalkGains(session.id, details, badgesByRefId),
    [session.id, details, badgesByRefId],
  );

  if (!details || !isCounted) return <LoadingView message="Adding up your walk…" />;

  const newBadges = gains?.newBadges ?? [];
  return (
    <>
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatLongDate(session.startedAt)}
        </AppText>
        <AppText variant="title" role="heading" isCentered>
          {formatSummaryTitle(newBadges)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {session.routeName}
        </AppText>
      </View>
      {newBadges.length > 0 && <NewBadges badges={newBadges} badgeRoutes={details.badgeRoutes} />}
      <SummaryCard session={session} gains={gains} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
  header: { gap: 2 },
});
