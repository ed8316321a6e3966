import { FRAMES_PER_SEC } from '@/analysis/constants';
import type { FrameSpan } from '@/analysis/spans';
import { clamp, computeSum } from '@/analysis/statistics';
import type { SeriesPoint } from '@/analysis/types';

const STEP_SEC = 2;
const WINDOW_SEC = 10;

/**
 * Words per minute in a window that slides over `speechExtent`. The window stays inside the
 * extent, so that leading and trailing silence does not read as a slow opening or ending.
 */
export function computePaceSeries(wordSpans: FrameSpan[], speechExtent: FrameSpan): SeriesPoint[] {
  const extentFrames = speechExtent.end - speechExtent.start;
  if (wordSpans.length === 0 || extentFrames < FRAMES_PER_SEC) return [];

  const wordsPerFrame = new Float32Array(speechExtent.end);
  for (const { start, end } of wordSpans) {
    const length = Math.max(1, end - start);
    for (let frame = start; frame < Math.min(start + length, speechExtent.end); frame++) {
      wordsPerFrame[frame] += 1 / length;
    }
  }

  const windowFrames = Math.min(extentFrames, WINDOW_SEC * FRAMES_PER_SEC);
  const series: SeriesPoint[] = [];
  for (
    let center = speechExtent.start;
    center <= speechExtent.end;
    center += STEP_SEC * FRAMES_PER_SEC
  ) {
    const start = clamp(
      center - Math.round(windowFrames / 2),
      speechExtent.start,
      speechExtent.end - windowFrames,
    );
    const wordCount = computeSum(wordsPerFrame, start, start + windowFrames);
    series.push({
      timeSec: center / FRAMES_PER_SEC,
      value: Math.round((wordCount * 60 * FRAMES_PER_SEC) / windowFrames),
    });
  }
  return series;
}
