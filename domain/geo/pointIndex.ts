import Flatbush from 'flatbush';

import { projectLatitude, projectLongitude } from './planar';
import type { Coordinate } from './types';

export interface PointIndex<Item> {
  /** The items within radiusM of point, nearest first. */
  findWithin(point: Coordinate, radiusM: number): Item[];
  findNearest(point: Coordinate, radiusM: number, isEligible?: (item: Item) => boolean): Item | undefined;
}

export function createPointIndex<Item extends { point: Coordinate }>(items: readonly Item[]): PointIndex<Item> {
  // Flatbush rejects an empty index.
  const tree = items.length > 0 ? new Flatbush(items.length) : null;
  items.forEach(({ point }) => tree?.add(projectLongitude(point[0]), projectLatitude(point[1])));
  tree?.finish();

  function findItems(point: Coordinate, radiusM: number, maxCount: number, isEligible?: (item: Item) => boolean) {
    const filterIndex = isEligible && ((index: number) => isEligible(items[index]));
    const [x, y] = [projectLongitude(point[0]), projectLatitude(point[1])];

    return tree?.neighbors(x, y, maxCount, radiusM, filterIndex).map((index) => items[index]) ?? [];
  }

  return {
    findWithin: (point, radiusM) => findItems(point, radiusM, Infinity),
    findNearest: (point, radiusM, isEligible) => findItems(point, radiusM, 1, isEligible).at(0),
  };
}
