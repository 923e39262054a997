import { ScrollView, StyleSheet } from 'react-native';

import { LoadingView } from '@/components/ui/LoadingView';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { useRouteBadgeEntries } from '@/hooks/useRouteBadgeEntries';
import { useScrollEdge } from '@/hooks/useScrollEdge';

import { RouteBadgeCard } from './RouteBadgeCard';
import { RouteOverview } from './RouteOverview';

export function RouteCollection() {
  const scrollEdgeProps = useScrollEdge();
  const entries = useRouteBadgeEntries();
  if (!entries) return <LoadingView message="Loading your routes…" />;

  const routes = entries.filter(({ route }) => route.kind === 'route' && route.id !== BOUNDARY_WALK_ID);

  return (
    <ScrollView contentContainerStyle={styles.content} {...scrollEdgeProps}>
      <RouteOverview kind="route" entries={routes} />
      {routes.map((entry) => (
        <RouteBadgeCard key={entry.route.id} entry={entry} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
