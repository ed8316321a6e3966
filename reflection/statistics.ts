import type { SeriesPoint, TimeSpan } from '@/analysis/types';

export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMedian(values: number[]): number | undefined {
  if (values.length === 0) return undefined;
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Returns the first item with the largest key, or undefined when `items` is empty. */
export function findMaxBy<Item>(items: Item[], getKey: (item: Item) => number): Item | undefined {
  let maxItem: Item | undefined;
  let maxKey = -Infinity;
  for (const item of items) {
    const key = getKey(item);
    if (key > maxKey) {
      maxItem = item;
      maxKey = key;
    }
  }
  return maxItem;
}

export function getDurationSec(span: TimeSpan): number {
  return span.endSec - span.startSec;
}

/** Median of the points from `startSec` (inclusive) to `endSec` (exclusive). */
export function computeMedianBetween(
  series: SeriesPoint[],
  startSec: number,
  endSec: number,
): number | undefined {
  const points = series.filter(({ timeSec }) => timeSec >= startSec && timeSec < endSec);
  return computeMedian(points.map(({ value }) => value));
}
