import { describeLineSource, formatRouteDetails, ROUTE_BADGE_RULE } from '@/domain/badges/routeWording';
import type { RouteBadgeEntry } from '@/domain/badges/types';
import type { BadgeRoute } from '@/domain/walks/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnits } from '@/hooks/useUnits';

import type { BadgeFact } from '../BadgeSheet';

export function useRouteFacts(entry: RouteBadgeEntry, nextStage: RouteBadgeEntry | undefined): BadgeFact[] {
  const { route, earnedAt } = entry;
  const navigation = useAppNavigation();
  const units = useUnits();
  const { title, message } = describeLineSource(entry);
  const facts: BadgeFact[] = [{ icon: route.geometry ? 'map' : 'download-outline', title, subtitle: message }];

  function createWalkLink({ id }: BadgeRoute, linkTitle: string, subtitle: string): BadgeFact {
    return {
      icon: 'walk',
      title: linkTitle,
      subtitle,
      onPress: () => navigation.navigate('WalkDetail', { routeId: id }),
    };
  }

  if (nextStage) {
    const details = `${formatRouteDetails(nextStage.route, units)}. Start walk follows it.`;
    const prefix = nextStage.earnedAt === null ? 'Next' : 'Go round again';
    facts.unshift(createWalkLink(nextStage.route, `${prefix}: ${nextStage.route.name}`, details));
  }
  if (route.kind === 'stage') facts.unshift(createWalkLink(route, 'Walk details', 'Ascent, stiles, pubs and parking'));
  if (earnedAt === null) facts.push({ icon: 'ribbon', title: 'How to earn it', subtitle: ROUTE_BADGE_RULE });

  return facts;
}
