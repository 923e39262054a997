import type { Coordinate } from '@/domain/geo/types';
import { getTrailName } from '@/scripts/common/placeNames';
import type { OsmHikingRoute } from '@/scripts/sources/types';

/** Regional, then national trails: signposts name these, and a later entry overrides an earlier one. */
const SIGNPOSTED_NETWORKS = ['rwn', 'nwn'];

/** Dropped to keep the turn banner short. */
const PARK_NAME_PREFIX = 'Peak District ';

/** Returns a function that gives the name of the trail along a segment of a way, in either direction. */
export function createTrailNameLookup(hikingRoutes: readonly OsmHikingRoute[]) {
  const namesBySegment = new Map<string, string>();

  for (const network of SIGNPOSTED_NETWORKS) {
    for (const { tags, coordinates } of hikingRoutes) {
      if (tags.network !== network || !tags.name) continue;

      const name = getTrailName(tags.name).replace(PARK_NAME_PREFIX, '');
      for (let index = 1; index < coordinates.length; index++) {
        namesBySegment.set(`${coordinates[index - 1]} ${coordinates[index]}`, name);
        namesBySegment.set(`${coordinates[index]} ${coordinates[index - 1]}`, name);
      }
    }
  }

  return (start: Coordinate, end: Coordinate) => namesBySegment.get(`${start} ${end}`);
}
