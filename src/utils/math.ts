export interface Interval {
  readonly min: number;
  readonly max: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Includes both ends of the interval. */
export function isWithin(value: number, { min, max }: Interval): boolean {
  return value >= min && value <= max;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return computeMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export function computeExtent(values: readonly number[]): Interval {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

/** Returns the item with the lowest score, the first one on a tie. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

/** Returns the smallest 1, 2 or 5 times a power of ten that is at least `minimumStep`. */
export function getRoundStep(minimumStep: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(minimumStep));
  return ([1, 2, 5].find((factor) => factor * powerOfTen >= minimumStep) ?? 10) * powerOfTen;
}
