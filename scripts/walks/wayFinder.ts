import RBush from 'rbush';

import { getBounds } from '@/domain/geo/bounds';
import { createIndexedLine, findProjections, type IndexedLine } from '@/domain/geo/indexedLine';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';
import type { OsmTags } from '@/scripts/sources/types';

interface TaggedLine {
  coordinates: Coordinate[];
  tags: OsmTags;
}

interface TreeItem extends TaggedLine {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
  /** Created by the first query that comes near the way: most ways are never queried. */
  indexedLine?: IndexedLine;
}

/** Returns the tags of the way nearest to point, or null when none is within radiusM. */
type WayFinder = (point: Coordinate, radiusM: number) => OsmTags | null;

export function createWayFinder(ways: readonly TaggedLine[]): WayFinder {
  const tree = new RBush<TreeItem>().load(ways.filter((way) => way.coordinates.length > 1).map(createTreeItem));

  return (point, radiusM) => {
    const x = projectLongitude(point[0]);
    const y = projectLatitude(point[1]);
    let nearestTags: OsmTags | null = null;
    let nearestDistanceM = Infinity;

    for (const item of tree.search({ minX: x - radiusM, minY: y - radiusM, maxX: x + radiusM, maxY: y + radiusM })) {
      item.indexedLine ??= createIndexedLine(item.coordinates);

      for (const { distanceFromLineM } of findProjections(item.indexedLine, point, radiusM)) {
        if (distanceFromLineM >= nearestDistanceM) continue;
        nearestTags = item.tags;
        nearestDistanceM = distanceFromLineM;
      }
    }

    return nearestTags;
  };
}

function createTreeItem({ coordinates, tags }: TaggedLine): TreeItem {
  const { west, south, east, north } = getBounds(coordinates);

  return {
    coordinates,
    tags,
    minX: projectLongitude(west),
    minY: projectLatitude(south),
    maxX: projectLongitude(east),
    maxY: projectLatitude(north),
  };
}
