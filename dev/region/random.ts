import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FLOAT_STEP_COUNT = 2 ** 30;

export type Random = ReturnType<typeof createRandom>;

/** The item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}

/** The same `seed` gives the same sequence in Node and in the browser. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Consecutive seeds start with similar values until the state is advanced.
  generator.unsafeJump?.();

  const nextInteger = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  const nextFloat = (min = 0, max = 1) =>
    min + ((max - min) * nextInteger(0, FLOAT_STEP_COUNT - 1)) / FLOAT_STEP_COUNT;

  return {
    nextInteger,
    nextFloat,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    pickItem: <Item>(items: readonly Item[]) => getCyclicItem(items, nextInteger(0, items.length - 1)),
    shuffleItems: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, sortKey: nextFloat() }))
        .sort((a, b) => a.sortKey - b.sortKey)
        .map(({ item }) => item),
  };
}
