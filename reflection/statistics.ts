import { computeMedian } from '@/analysis/statistics';
import type { SeriesPoint, TimeSpan } from '@/analysis/types';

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
  return points.length > 0 ? computeMedian(points.map(({ value }) => value)) : undefined;
}

/** The largest group of `items` that share a key; empty when `items` is. */
export function findLargestGroup<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return findMaxBy([...groups.values()], (group) => group.length) ?? [];
}
