export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) {
    sum += getValue(item);
  }
  return sum;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Converts a ratio to a whole percentage from 0 to 100. The ratio 0 / 0 gives 0. */
export function toPercent(ratio: number): number {
  return Number.isNaN(ratio) ? 0 : Math.round(clamp(ratio, 0, 1) * 100);
}
