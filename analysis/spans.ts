import { FRAMES_PER_SEC } from '@/analysis/constants';
import type { TimeSpan } from '@/analysis/types';

/** Frames `start` (inclusive) to `end` (exclusive). */
export interface FrameSpan {
  start: number;
  end: number;
}

export function convertToFrames(durationSec: number): number {
  return Math.round(durationSec * FRAMES_PER_SEC);
}

export function convertToTimeSpan({ start, end }: FrameSpan): TimeSpan {
  return { startSec: start / FRAMES_PER_SEC, endSec: end / FRAMES_PER_SEC };
}

export function countFrames({ start, end }: FrameSpan): number {
  return end - start;
}

/** The maximal runs of frames inside `range` that satisfy `predicate`. */
export function findRuns(range: FrameSpan, predicate: (frame: number) => boolean): FrameSpan[] {
  const runs: FrameSpan[] = [];
  let runStart = -1;
  for (let frame = range.start; frame <= range.end; frame++) {
    const isInRun = frame < range.end && predicate(frame);
    if (isInRun && runStart < 0) {
      runStart = frame;
    } else if (!isInRun && runStart >= 0) {
      runs.push({ start: runStart, end: frame });
      runStart = -1;
    }
  }
  return runs;
}

/** Joins ordered `spans` that are separated by fewer than `minGapFrames`. */
export function mergeSpans(spans: FrameSpan[], minGapFrames: number): FrameSpan[] {
  const merged: FrameSpan[] = [];
  for (const span of spans) {
    const previous = merged[merged.length - 1];
    if (previous && span.start - previous.end < minGapFrames) previous.end = span.end;
    else merged.push({ start: span.start, end: span.end });
  }
  return merged;
}

/** Divides a span into `count` equal parts. */
export function divideSpan({ start, end }: FrameSpan, count: number): FrameSpan[] {
  const getBoundary = (index: number): number =>
    Math.round(start + ((end - start) * index) / count);
  return Array.from({ length: count }, (_, index) => ({
    start: getBoundary(index),
    end: getBoundary(index + 1),
  }));
}

/** The gaps between ordered `spans`. */
export function findGaps(spans: FrameSpan[]): FrameSpan[] {
  return spans.slice(1).map((span, index) => ({ start: spans[index].end, end: span.start }));
}

/** One flag per frame: 1 inside any of `spans`, otherwise 0. */
export function createFrameMask(spans: FrameSpan[], frameCount: number): Uint8Array {
  const mask = new Uint8Array(frameCount);
  for (const { start, end } of spans) mask.fill(1, start, end);
  return mask;
}
