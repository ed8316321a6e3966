import { estimateWordSpans } from '@/analysis/alignment/estimatedWords';
import { matchTimedWords, trimToSounds } from '@/analysis/alignment/timedWords';
import { createTimingScorer } from '@/analysis/alignment/timingEvidence';
import type { AudioFeatures } from '@/analysis/audio/features';
import { selectFilledPauses } from '@/analysis/audio/filledPauses';
import { countUntranscribedUms, findHesitationIndices } from '@/analysis/fillerCounts';
import type { Scheduler } from '@/analysis/scheduler';
import type { FrameSpan } from '@/analysis/spans';
import type { FillerMatch, TimedWord, Token } from '@/analysis/types';

interface ParsedTranscript {
  tokens: Token[];
  fillerMatches: FillerMatch[];
  timedWords: TimedWord[] | null;
}

export interface Alignment {
  /** One span per token. */
  wordSpans: FrameSpan[];
  hasWordTimings: boolean;
  filledPauses: FrameSpan[];
  /** How many of `filledPauses` have no um or uh in the transcript. */
  untranscribedUmCount: number;
}

/** Locates the words and the filled pauses together, because each is evidence for the other. */
export async function alignTranscript(
  { tokens, fillerMatches, timedWords }: ParsedTranscript,
  features: AudioFeatures,
  scheduler: Scheduler,
): Promise<Alignment> {
  const reportedSpans =
    timedWords && (await matchTimedWords(tokens, timedWords, features.frameCount, scheduler));
  const timedSpans =
    reportedSpans &&
    (await scheduler.map(reportedSpans, (span) => trimToSounds(span, features.soundMask)));

  const hesitationIndices = findHesitationIndices(fillerMatches);
  const getTimingScore = timedSpans
    ? await createTimingScorer(tokens, timedSpans, hesitationIndices, scheduler)
    : () => 0;
  const filledPauses = selectFilledPauses(features.hesitationCandidates, getTimingScore);

  const wordlessSpans = hesitationIndices.length === 0 ? filledPauses : [];
  return {
    wordSpans: timedSpans ?? (await estimateWordSpans(tokens, features, wordlessSpans, scheduler)),
    hasWordTimings: timedSpans !== null,
    filledPauses,
    untranscribedUmCount: countUntranscribedUms(filledPauses, hesitationIndices, timedSpans),
  };
}
