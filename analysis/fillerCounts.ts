import { convertToFrames, type FrameSpan } from '@/analysis/spans';
import type { FillerMatch, Metrics } from '@/analysis/types';

/** How far a recogniser's timing of an um may lie from the sound. */
const TIMING_TOLERANCE_FRAMES = convertToFrames(0.3);

export function isFilledPause(filler: string): boolean {
  return filler === 'um' || filler === 'uh';
}

/** The token indices of the ums and uhs that the recogniser wrote down. */
export function findHesitationIndices(matches: FillerMatch[]): number[] {
  return matches.filter(({ filler }) => isFilledPause(filler)).map(({ startIndex }) => startIndex);
}

/**
 * How many of `filledPauses` the transcript lacks. Without `timedSpans` the two cannot be paired
 * in time, so each transcribed hesitation is taken to be one of those heard.
 */
export function countUntranscribedUms(
  filledPauses: FrameSpan[],
  hesitationIndices: number[],
  timedSpans: FrameSpan[] | null,
): number {
  if (timedSpans === null) return Math.max(0, filledPauses.length - hesitationIndices.length);
  const unpaired = [...filledPauses];
  for (const tokenIndex of hesitationIndices) {
    const word = timedSpans[tokenIndex];
    const pairIndex = unpaired.findIndex(
      ({ start, end }) =>
        start < word.end + TIMING_TOLERANCE_FRAMES && end > word.start - TIMING_TOLERANCE_FRAMES,
    );
    if (pairIndex >= 0) unpaired.splice(pairIndex, 1);
  }
  return unpaired.length;
}

/** Counts by canonical spelling, with `untranscribedUmCount` added to "um". */
export function countFillers(
  matches: FillerMatch[],
  untranscribedUmCount: number,
): Metrics['fillers'] {
  const fillers: Metrics['fillers'] = {};
  for (const { filler } of matches) fillers[filler] = (fillers[filler] ?? 0) + 1;
  if (untranscribedUmCount > 0) fillers.um = (fillers.um ?? 0) + untranscribedUmCount;
  return fillers;
}
