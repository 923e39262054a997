import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import type { LocatedEthel } from './ethelSorting';
import type { EthelEntry } from './types';

const SUMMIT_CHIP_RADIUS_M = 300;

/** The app never directs a walker to a top that is reported private. */
function canSuggestEthel({ summit }: EthelEntry): boolean {
  return summit.access !== 'reportedPrivate';
}

export function findNearestEthel(
  entries: readonly EthelEntry[],
  origin: Coordinate,
  radiusM = Infinity,
): LocatedEthel | null {
  let nearest: LocatedEthel | null = null;

  for (const entry of entries) {
    const distanceM = getDistanceM(origin, entry.summit.point);
    if (distanceM <= (nearest?.distanceM ?? radiusM)) nearest = { ...entry, distanceM };
  }

  return nearest;
}

export function findNearestToClimb(entries: readonly EthelEntry[], origin: Coordinate): LocatedEthel | null {
  const candidates = entries.filter((entry) => entry.status === 'unclimbed' && canSuggestEthel(entry));

  return findNearestEthel(candidates, origin);
}

/** The Ethel to point out during a walk. A logged one qualifies, because its badge is still to be earned. */
export function findApproachedEthel(entries: readonly EthelEntry[], position: Coordinate): LocatedEthel | null {
  const candidates = entries.filter((entry) => entry.status !== 'earned' && canSuggestEthel(entry));

  return findNearestEthel(candidates, position, SUMMIT_CHIP_RADIUS_M);
}
