import { StyleSheet } from 'react-native';

import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { formatRouteDetails } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnits } from '@/hooks/useUnits';

import { BadgeRow, ROW_BADGE_SIZE } from '../BadgeRow';
import { RouteEntryBadge } from '../route/RouteEntryBadge';
import { RouteStatusTag } from '../route/RouteStatusTag';

export function RouteBadgeCard({ entry }: { entry: RouteBadgeEntry }) {
  const navigation = useAppNavigation();
  const units = useUnits();

  return (
    <SurfaceCard padding="rows">
      <BadgeRow
        badge={<RouteEntryBadge entry={entry} size={ROW_BADGE_SIZE} />}
        title={entry.route.name}
        subtitle={formatRouteDetails(entry.route, units)}
        tag={<RouteStatusTag entry={entry} />}
        onPress={() => navigation.navigate('RouteBadge', { badgeRouteId: entry.route.id })}
        style={styles.row}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg },
});
