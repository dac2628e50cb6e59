/** Returns a number in [0, 1). */
export type Random = () => number;

export function pickRandom<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

/** Yields `items` in random order, drawing a number only for each item that is consumed. */
export function* iterateRandomly<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const remaining = [...items];
  while (remaining.length > 0) {
    yield* remaining.splice(Math.floor(random() * remaining.length), 1);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return [...iterateRandomly(items, random)];
}

/** Returns up to `count` of `items`, without replacement. */
export function sampleItems<Item>(items: readonly Item[], count: number, random: Random): Item[] {
  const iterator = iterateRandomly(items, random);
  return Array.from({ length: Math.min(count, items.length) }, (): Item => iterator.next().value);
}
