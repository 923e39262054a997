/** Groups consecutive items, and starts a new run between each pair for which isBreak returns true. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];

  items.forEach((item, index) => {
    if (index === 0 || isBreak(items[index - 1], item)) runs.push([]);
    runs[runs.length - 1].push(item);
  });

  return runs;
}
