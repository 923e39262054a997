import type { Itinerary } from '@/data/walks/types';
import { getDistanceM } from '@/domain/geo/spherical';
import type { Coordinate } from '@/domain/geo/types';
import type { OsmHikingRoute } from '@/scripts/sources/types';

import { getWaypointCoordinate } from './waypoints';

/** Allows for a route's end being moved across a village in a later download. */
const MAX_END_OFFSET_M = 1000;

/**
 * The line of the relation whose name contains routeName and whose ends are the itinerary's, running from its start
 * to its finish. Relations are matched by their ends because mappers number, name and direct them inconsistently.
 */
export function findHikingRouteLine(
  hikingRoutes: readonly OsmHikingRoute[],
  routeName: string,
  { start, finish = start }: Itinerary,
): Coordinate[] | null {
  const startPoint = getWaypointCoordinate(start);
  const finishPoint = getWaypointCoordinate(finish);

  function getEndOffsetM(line: Coordinate[]): number {
    return Math.max(getDistanceM(line[0], startPoint), getDistanceM(line[line.length - 1], finishPoint));
  }

  const [nearestLine] = hikingRoutes
    .filter((route) => route.tags.name?.includes(routeName))
    .flatMap(({ coordinates }) => [coordinates, [...coordinates].reverse()])
    .filter((line) => getEndOffsetM(line) <= MAX_END_OFFSET_M)
    .sort((first, second) => getEndOffsetM(first) - getEndOffsetM(second));

  return nearestLine ?? null;
}
