/** Returns the first of the items with the highest score. */
export function findMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** Returns the first of the items with the lowest cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  return findMaximum(items, (item) => -getCost(item));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. `fraction` is 0.5 for the median. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.max(0, Math.ceil(sortedValues.length * fraction) - 1)] ?? 0;
}
