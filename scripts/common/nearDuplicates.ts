import { createPointIndex } from '@/domain/geo/pointIndex';
import type { Coordinate } from '@/domain/geo/types';

/** Drops each item that is within radiusM of an earlier, retained item with the same key. */
export function removeNearDuplicates<Item extends { point: Coordinate }>(
  items: readonly Item[],
  radiusM: number,
  getKey: (item: Item) => unknown,
): Item[] {
  const itemIndex = createPointIndex(items);
  const retainedItems = new Set<Item>();

  for (const item of items) {
    const isOriginal = (other: Item) => retainedItems.has(other) && getKey(other) === getKey(item);
    if (!itemIndex.findNearest(item.point, radiusM, isOriginal)) retainedItems.add(item);
  }

  return [...retainedItems];
}
