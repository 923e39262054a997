import { ETHELS } from '@/data/ethels';
import type { Itinerary, Waypoint } from '@/data/walks/types';
import type { Coordinate } from '@/domain/geo/types';
import { parseGridReference } from '@/domain/search/gridReference';

export interface ResolvedWaypoint {
  name: string;
  point: Coordinate;
  isSummit: boolean;
  /** The leg that arrives here is a straight line over open ground. */
  isOffPath: boolean;
  isSpur: boolean;
  hasUnmappedConcessionPath: boolean;
}

/** Every position of an itinerary in walking order, from its start to its finish. */
export function resolveItinerary({ start, waypoints, finish = start }: Itinerary): ResolvedWaypoint[] {
  return [start, ...waypoints, finish].map((waypoint: Waypoint) => ({
    name: waypoint.name,
    point: getWaypointCoordinate(waypoint),
    isSummit: 'summitId' in waypoint,
    isOffPath: waypoint.isOffPath ?? false,
    isSpur: waypoint.isSpur ?? false,
    hasUnmappedConcessionPath: waypoint.hasUnmappedConcessionPath ?? false,
  }));
}

export function getWaypointCoordinate(waypoint: Waypoint): Coordinate {
  const position =
    'summitId' in waypoint
      ? ETHELS.find((summit) => summit.id === waypoint.summitId)
      : parseGridReference(waypoint.gridReference);
  if (!position) throw new RangeError(`waypoint ${JSON.stringify(waypoint)} has an invalid summitId or gridReference`);

  return position.point;
}
