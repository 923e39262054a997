import { intersectsMap } from '../mapExtent';
import type { OsmHikingRoute, ParkSources } from '../types';
import type { OsmExtract } from './osmExtract';
import { findMainLine } from './routeMainLine';

type OsmFeatures = Pick<ParkSources, 'points' | 'ways' | 'areas' | 'hikingRoutes'>;

function indexById<Item extends { id: string | number }>(lists: Item[][]): Map<Item['id'], Item> {
  const itemsById = new Map<Item['id'], Item>();
  for (const list of lists) list.forEach((item) => itemsById.set(item.id, item));

  return itemsById;
}

function mergeById<Item extends { id: string | number }>(lists: Item[][]): Item[] {
  return lists.length === 1 ? lists[0] : [...indexById(lists).values()];
}

function assembleRoutes(extracts: OsmExtract[]): OsmHikingRoute[] {
  const waysById = indexById(extracts.map((extract) => extract.routeWays));

  return mergeById(extracts.map((extract) => extract.routes)).flatMap(({ id, tags, mainWayIds }) => {
    const ways = mainWayIds.flatMap((wayId) => waysById.get(wayId) ?? []);

    return ways.some((way) => intersectsMap(way.coordinates)) ? [{ id, tags, coordinates: findMainLine(ways) }] : [];
  });
}

/** County extracts overlap: a feature on a border is complete in each of them, under the same id. */
export function mergeExtracts(extracts: OsmExtract[]): OsmFeatures {
  return {
    points: mergeById(extracts.map((extract) => extract.points)),
    ways: mergeById(extracts.map((extract) => extract.ways)),
    areas: mergeById(extracts.map((extract) => extract.areas)),
    hikingRoutes: assembleRoutes(extracts),
  };
}
