import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeLineSource, formatRouteDetails, ROUTE_BADGE_RULE } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import type { BadgeRoute } from '@/domain/walks/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnits } from '@/hooks/useUnits';

interface RouteFactsProps {
  entry: RouteBadgeEntry;
  /** For the whole Boundary Walk, the stage that Start walk follows. */
  nextStage?: BadgeRoute;
}

export function RouteFacts({ entry, nextStage }: RouteFactsProps) {
  const { route, earnedAt } = entry;
  const navigation = useAppNavigation();
  const units = useUnits();
  const lineSource = describeLineSource(entry);

  const openWalk = ({ id }: BadgeRoute) => navigation.navigate('WalkDetail', { routeId: id });

  return (
    <RowGroup>
      {nextStage && (
        <InfoRow
          icon="walk"
          title={`Next: ${nextStage.name}`}
          subtitle={`${formatRouteDetails(nextStage, units)}. Start walk follows it.`}
          onPress={() => openWalk(nextStage)}
        />
      )}
      {route.geometry && <InfoRow icon="git-branch" title={lineSource.title} subtitle={lineSource.message} />}
      {earnedAt === null && <InfoRow icon="ribbon" title="How to earn it" subtitle={ROUTE_BADGE_RULE} />}
      {route.kind === 'stage' && (
        <InfoRow
          icon="walk"
          title="Walk details"
          subtitle="Ascent, stiles, pubs and parking"
          onPress={() => openWalk(route)}
        />
      )}
    </RowGroup>
  );
}
