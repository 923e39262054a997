/** Puts each item in the group of every one of its keys, keeping the order of items. */
export function groupByKeys<Item, Key>(items: readonly Item[], getKeys: (item: Item) => Key[]): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();

  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }

  return groups;
}
