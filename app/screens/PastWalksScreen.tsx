import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PastWalkRow } from '@/components/summary/PastWalkRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { EmptyView } from '@/components/ui/EmptyView';
import { TitleBar } from '@/components/ui/TitleBar';
import { StatRow } from '@/components/ui/StatRow';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { formatHoursAndMinutes } from '@/domain/format/time';
import { getLengthMeasurement } from '@/domain/format/units';
import type { SessionRecord } from '@/domain/guidance/types';
import { getActiveDurationS } from '@/domain/progress/sessionFigures';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useUnits } from '@/hooks/useUnits';

export function PastWalksScreen() {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const sessions = useAppStore('session', (state) => state.endedSessions);

  return (
    <View style={styles.screen}>
      <TitleBar title="Past walks" hasBackButton />
      {sessions.length === 0 ? (
        <EmptyView
          icon="footsteps"
          title="No walks yet"
          message="Each walk you follow with Gritstone is kept here, with its track and the badges it earned."
          action={{ label: 'Find a walk', onPress: () => navigation.popTo('Tabs', { screen: 'Walks' }) }}
        />
      ) : (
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
        />
      )}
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
          { label: 'Time', value: formatHoursAndMinutes(durationS) },
        ]}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  item: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
