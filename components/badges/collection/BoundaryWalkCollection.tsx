import { StyleSheet, View } from 'react-native';

import { LoadingView } from '@/components/ui/LoadingView';
import { SPACING } from '@/constants/theme';
import { BOUNDARY_WALK_ID } from '@/data/badgeRoutes';
import { filterStages } from '@/domain/badges/routeProgress';
import { formatRouteDetails, formatRouteStatus, formatStageName } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { formatShortDate } from '@/domain/format/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteBadgeEntries } from '@/hooks/useRouteBadgeEntries';
import { useUnits } from '@/hooks/useUnits';

import { BadgeCell } from './BadgeCell';
import { BadgeGrid } from './BadgeGrid';
import { RouteBadgeCard } from './RouteBadgeCard';
import { RouteOverview } from './RouteOverview';
import { RouteEntryBadge } from '../route/RouteEntryBadge';

/** Fits "Low Bradfield to". */
const MIN_CELL_WIDTH = 110;

export function BoundaryWalkCollection() {
  const entries = useRouteBadgeEntries();
  if (!entries) return <LoadingView message="Loading your stages…" />;

  const stages = filterStages(entries);
  const wholeWalk = entries.find(({ route }) => route.id === BOUNDARY_WALK_ID);

  return (
    <BadgeGrid
      sections={[{ title: 'Stages', items: stages }]}
      getKey={({ route }) => route.id}
      minCellWidth={MIN_CELL_WIDTH}
      renderCell={(entry, badgeSize) => <StageCell entry={entry} badgeSize={badgeSize} />}
      header={
        <View style={styles.header}>
          <RouteOverview kind="stage" entries={stages} />
          {wholeWalk && <RouteBadgeCard entry={wholeWalk} />}
        </View>
      }
    />
  );
}

function StageCell({ entry, badgeSize }: { entry: RouteBadgeEntry; badgeSize: number }) {
  const { route, earnedAt } = entry;
  const navigation = useAppNavigation();
  const details = formatRouteDetails(route, useUnits());

  return (
    <BadgeCell
      name={formatStageName(route)}
      hasLongName
      caption={earnedAt ? formatShortDate(earnedAt) : `Stage ${route.stageNumber}`}
      label={[route.name, details, formatRouteStatus(entry)].join(', ')}
      onPress={() => navigation.navigate('RouteBadge', { badgeRouteId: route.id })}
    >
      <RouteEntryBadge entry={entry} size={badgeSize} />
    </BadgeCell>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
