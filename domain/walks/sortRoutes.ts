import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';

import type { ListedRoute } from './types';

export interface SortedRoute {
  route: ListedRoute;
  distanceToStartM: number;
}

/** Nearest start first. Routes from one start are ordered by length. */
export function sortRoutesByDistance(routes: readonly ListedRoute[], origin: Coordinate): SortedRoute[] {
  return routes
    .map((route) => ({ route, distanceToStartM: getDistanceM(origin, route.startPt) }))
    .sort(
      (first, second) => first.distanceToStartM - second.distanceToStartM || first.route.lengthM - second.route.lengthM,
    );
}
