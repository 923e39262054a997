import { yieldToInterface } from '@/services/yieldToInterface';

/** Like Array.map, but when items exceed one batch, it yields to the interface before and after each. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  if (items.length <= batchSize) return items.map(mapItem);

  const results: Result[] = [];
  for (const item of items) {
    if (results.length % batchSize === 0) await yieldToInterface();
    results.push(mapItem(item));
  }

  await yieldToInterface();
  return results;
}
