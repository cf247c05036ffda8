/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** Draws up to `count` distinct items, each with a probability proportional to its weight. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: Random,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  const remainingItems = [...items];
  let totalWeight = remainingItems.reduce((total, item) => total + getWeight(item), 0);

  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    let offset = random() * totalWeight;
    const index = remainingItems.findIndex((item) => {
      offset -= getWeight(item);
      return offset < 0;
    });
    for (const item of remainingItems.splice(index, 1)) {
      sample.push(item);
      totalWeight -= getWeight(item);
    }
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return sampleItems(items, items.length, random);
}
