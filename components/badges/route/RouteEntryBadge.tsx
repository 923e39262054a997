import type { RouteBadgeEntry } from '@/domain/badges/types';

import type { BadgeAppearance } from '../BadgeDisc';
import { RouteBadge } from '../RouteBadge';

/** A route's badge in the state that the walker has brought it to. */
export function RouteEntryBadge({
  entry,
  ...appearance
}: Omit<BadgeAppearance, 'isEarned'> & { entry: RouteBadgeEntry }) {
  return (
    <RouteBadge
      route={entry.route}
      isEarned={entry.earnedAt !== null}
      walkedFraction={entry.fraction}
      {...appearance}
    />
  );
}
