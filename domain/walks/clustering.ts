import Flatbush from 'flatbush';

import { getMetresPerPoint } from '@/domain/geo/camera';
import { projectLatitude, projectLongitude } from '@/domain/geo/planar';
import type { Coordinate } from '@/domain/geo/types';

import { HOME_CAMERA } from './referencePoint';

/** Items regroup only when the zoom crosses a multiple of this, and not in every frame of a pinch. */
export const CLUSTERING_ZOOM_STEP = 0.25;

interface Located {
  point: Coordinate;
}

export function getClusteringZoom(zoom: number): number {
  return Math.floor(zoom / CLUSTERING_ZOOM_STEP) * CLUSTERING_ZOOM_STEP;
}

/** Any two items within radiusM of each other are in one group, so a group can be wider than radiusM. */
export function groupConnectedItems<Item extends Located>(items: readonly Item[], radiusM: number): Item[][] {
  return partitionItems(items, radiusM, { isTransitive: true });
}

/**
 * Each cluster is its first item and the later items within spacingPt of it on the screen.
 * The first items of any two clusters are therefore more than spacingPt apart.
 */
export function clusterItems<Item extends Located>(items: readonly Item[], spacingPt: number, zoom: number): Item[][] {
  // The scale is taken at one latitude, so that a pan regroups nothing.
  const radiusM = spacingPt * getMetresPerPoint({ ...HOME_CAMERA, zoom });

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
