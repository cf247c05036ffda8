/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** Draws up to `count` distinct items, each with a probability proportional to its positive integer weight. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: Random,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  const weights = items.map(getWeight);
  let totalWeight = weights.reduce((total, weight) => total + weight, 0);

  const sample: Item[] = [];
  while (sample.length < Math.min(count, items.length)) {
    let offset = random() * totalWeight;
    const index = weights.findIndex((weight) => {
      offset -= weight;
      return offset < 0;
    });
    sample.push(...items.slice(index, index + 1));
    totalWeight -= weights[index] ?? 0;
    weights[index] = 0;
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return sampleItems(items, items.length, random);
}
