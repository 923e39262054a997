import { yieldToInterface } from '@/services/yieldToInterface';

/** Like Array.map, but yields to the interface between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];

  for (const item of items) {
    if (results.length > 0 && results.length % batchSize === 0) await yieldToInterface();
    results.push(mapItem(item));
  }

  return results;
}
