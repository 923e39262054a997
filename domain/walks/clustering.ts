import Flatbush from 'flatbush';

import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

interface Located {
  point: Coordinate;
}

/** Any two items within radiusM of each other are in one group, so a group can be wider than radiusM. */
export function groupConnectedItems<Item extends Located>(items: readonly Item[], radiusM: number): Item[][] {
  return partitionItems(items, radiusM, { isTransitive: true });
}

/**
 * Each cluster is its first item and the later items within radiusM of it.
 * The first items of any two clusters are therefore more than radiusM apart.
 */
export function clusterItems<Item extends Located>(items: readonly Item[], radiusM: number): Item[][] {
  return partitionItems(items, radiusM, { isTransitive: false });
}

function partitionItems<Item extends Located>(
  items: readonly Item[],
  radiusM: number,
  { isTransitive }: { isTransitive: boolean },
): Item[][] {
  if (items.length === 0) return [];

  const xs = items.map(({ point }) => projectLongitude(point[0]));
  const ys = items.map(({ point }) => projectLatitude(point[1]));
  const tree = new Flatbush(items.length);
  xs.forEach((x, index) => tree.add(x, ys[index]));
  tree.finish();

  const isAssigned = items.map(() => false);

  function assignNeighbours(centerIndex: number): number[] {
    const x = xs[centerIndex];
    const y = ys[centerIndex];
    const neighbourIndexes = tree.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM, (index) => {
      return !isAssigned[index] && Math.hypot(xs[index] - x, ys[index] - y) <= radiusM;
    });
    for (const index of neighbourIndexes) isAssigned[index] = true;

    return neighbourIndexes;
  }

  const groups: Item[][] = [];

  for (let seedIndex = 0; seedIndex < items.length; seedIndex++) {
    if (isAssigned[seedIndex]) continue;

    const memberIndexes = assignNeighbours(seedIndex);
    if (isTransitive) {
      // A breadth-first search: the loop also visits the indexes that it appends.
      for (const memberIndex of memberIndexes) memberIndexes.push(...assignNeighbours(memberIndex));
    }
    groups.push(memberIndexes.sort((first, second) => first - second).map((index) => items[index]));
  }

  return groups;
}
