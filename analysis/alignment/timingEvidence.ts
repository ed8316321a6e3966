import { estimateWordWeight } from '@/analysis/alignment/wordWeight';
import type { Scheduler } from '@/analysis/scheduler';
import {
  convertToFrames,
  countFrames,
  createFrameMask,
  mergeSpans,
  type FrameSpan,
} from '@/analysis/spans';
import { computeMedian, computeSum } from '@/analysis/statistics';
import type { Token } from '@/analysis/types';

const UNCOVERED_SCORE = 1;
const INSIDE_WORD_SCORE = -2;
const MAX_UNCOVERED_OVERLAP = 0.2;
const MIN_INSIDE_OVERLAP = 0.5;
/** A shorter gap between two words is timing error: it has no room for an um. */
const MIN_WORD_GAP_FRAMES = convertToFrames(0.15);
/** A word this many times its usual length may have been stretched over an um next to it. */
const MIN_STRETCH_RATIO = 2;

/**
 * What word timings say about a held vowel: for an um when no word covers it, against when it is
 * part of a word of ordinary length, and nothing otherwise. Transcribed ums cover nothing.
 */
export async function createTimingScorer(
  tokens: Token[],
  wordSpans: FrameSpan[],
  hesitationIndices: number[],
  scheduler: Scheduler,
): Promise<(vowel: FrameSpan) => number> {
  const allWords = await scheduler.map(wordSpans, (span, index) => ({
    ...span,
    framesPerWeight: countFrames(span) / estimateWordWeight(tokens[index].normalized),
  }));
  const words = allWords.filter((_, index) => !hesitationIndices.includes(index));
  const maxFramesPerWeight =
    MIN_STRETCH_RATIO * computeMedian(words.map((word) => word.framesPerWeight));
  const frameCount = words[words.length - 1]?.end ?? 0;
  const createWordMask = (spans: FrameSpan[]): Uint8Array =>
    createFrameMask(mergeSpans(spans, MIN_WORD_GAP_FRAMES), frameCount);
  const wordMask = createWordMask(words);
  const ordinaryWordMask = createWordMask(
    words.filter((word) => word.framesPerWeight < maxFramesPerWeight),
  );

  return (vowel) => {
    const measureOverlap = (mask: Uint8Array): number =>
      computeSum(mask.subarray(vowel.start, vowel.end)) / countFrames(vowel);
    if (measureOverlap(wordMask) <= MAX_UNCOVERED_OVERLAP) return UNCOVERED_SCORE;
    return measureOverlap(ordinaryWordMask) >= MIN_INSIDE_OVERLAP ? INSIDE_WORD_SCORE : 0;
  };
}
