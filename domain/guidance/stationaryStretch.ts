import { getPlanarDistanceM } from '@/domain/geo/planar';

import type { IndexedRoute } from './indexedRoute';
import { getRoutePoint, type RoutePosition } from './routePosition';

/** Half the shortest jump that is reported, so that a skipped spur of that length is never within it. */
const STATIONARY_RADIUS_M = 60;
const SAMPLE_SPACING_M = 10;

/**
 * Whether the line stays in one spot for lengthM from position, backwards when lengthM is negative. An imported
 * recording does that wherever its author stopped, because GPS jitter adds length there.
 */
export function isStationaryStretch(route: IndexedRoute, position: RoutePosition, lengthM: number): boolean {
  const { originM, progressM } = position;
  const startPoint = getRoutePoint(route, position);

  for (let offsetM = Math.abs(lengthM); offsetM > 0; offsetM -= SAMPLE_SPACING_M) {
    const point = getRoutePoint(route, { originM, progressM: progressM + Math.sign(lengthM) * offsetM });
    if (getPlanarDistanceM(startPoint, point) > STATIONARY_RADIUS_M) return false;
  }

  return true;
}
