/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** Draws up to `count` distinct items, each with a probability proportional to its positive weight. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: Random,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  const maxWeight = items.reduce((weight, item) => Math.max(weight, getWeight(item)), 0);
  const remainingItems = [...items];

  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    // Rejection sampling: a draw then costs no scan of the weights.
    const index = Math.floor(random() * remainingItems.length);
    const item = remainingItems[index] as Item;
    if (random() * maxWeight < getWeight(item)) {
      sample.push(item);
      remainingItems.splice(index, 1);
    }
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return sampleItems(items, items.length, random);
}
