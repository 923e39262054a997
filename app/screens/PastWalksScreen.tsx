import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PastWalkRow } from '@/components/summary/PastWalkRow';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatRow } from '@/components/ui/StatRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TitleBar } from '@/components/ui/TitleBar';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { getDurationMeasurement } from '@/domain/format/time';
import { getLengthMeasurement } from '@/domain/format/units';
import type { SessionRecord } from '@/domain/guidance/types';
import { getActiveDurationS } from '@/domain/progress/sessionFigures';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useScrollEdge } from '@/hooks/useScrollEdge';
import { useUnits } from '@/hooks/useUnits';

const TITLE = 'Past walks';

export function PastWalksScreen() {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const sessions = useAppStore('session', (state) => state.endedSessions);
  const scrollEdgeProps = useScrollEdge();

  if (sessions.length === 0) {
    return (
      <ScrollScreen title={TITLE} hasBackButton>
        <EmptyView
          icon="footsteps"
          title="No walks yet"
          message="Each walk you follow is kept here, with its track and the badges it earned."
          action={{ label: 'Find a walk', onPress: () => navigation.popTo('Tabs', { screen: 'Walks' }) }}
        />
      </ScrollScreen>
    );
  }

  return (
    <View style={styles.screen}>
      <TitleBar title={TITLE} hasBackButton />
      <FlashList
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PastWalkRow session={item} />
          </View>
        )}
        ListHeaderComponent={<TotalsCard sessions={sessions} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        // By default, a walk that is added at the top would be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...scrollEdgeProps}
      />
    </View>
  );
}

function TotalsCard({ sessions }: { sessions: readonly SessionRecord[] }) {
  const units = useUnits();
  const distanceM = sessions.reduce((sum, session) => sum + session.distanceM, 0);
  const durationS = sessions.reduce((sum, session) => sum + getActiveDurationS(session), 0);

  return (
    <SurfaceCard style={styles.item}>
      <StatRow
        stats={[
          { label: sessions.length === 1 ? 'Walk' : 'Walks', value: String(sessions.length) },
          { label: 'Walked', ...getLengthMeasurement(distanceM, units) },
          { label: 'Time', ...getDurationMeasurement(durationS) },
        ]}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  item: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
