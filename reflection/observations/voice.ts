import type { Analysis, AnalyzedWord } from '@/analysis/types';

import { computeDeviation } from '../bands';
import { ENDING_DURATION_SEC, getSpeechSpan } from '../measurements';
import { findMaxBy } from '../statistics';
import { createWordRange, isKeyword } from '../text/phrases';
import { quoteEnding, quoteRange, type Quote } from '../text/quotes';
import { computeWeight } from './collect';
import { MAX_PITCH_PEAK_SEMITONES } from './outliers';
import type { Observation, ObservationContext, PatternObservation } from './types';

const MIN_FIRM_ENDING_DB = 0.75;
const MIN_PITCH_LIFT_SEMITONES = 3;
const MIN_EMPHASIS_DB = 4;

export function observeFadingEnding({
  analysis,
  measurements: { endingLevelDb },
}: ObservationContext): PatternObservation | null {
  if (endingLevelDb === undefined) return null;
  const deviation = computeDeviation('endingLevelDb', endingLevelDb, analysis.language);
  if (deviation <= 1) return null;
  const { text } = quoteEnding(analysis);
  return {
    kind: 'fading_ending',
    topic: 'energy',
    goal: 'firm_ending',
    weight: computeWeight(deviation, 0.6, 2.5),
    momentSec: getSpeechSpan(analysis).endSec - ENDING_DURATION_SEC,
    statements: [
      `your voice grew softer on the way to ${text}`,
      `your volume dipped in the closing lines, up to ${text}`,
    ],
    effects: ['so the ending was easy to miss', 'and last words are the ones that stay'],
  };
}

export function observeFirmEnding({
  analysis,
  measurements: { endingLevelDb },
}: ObservationContext): Observation | null {
  if (endingLevelDb === undefined || endingLevelDb < MIN_FIRM_ENDING_DB) return null;
  const { text } = quoteEnding(analysis);
  return {
    kind: 'firm_ending',
    topic: 'energy',
    weight: computeWeight(endingLevelDb, MIN_FIRM_ENDING_DB, 6),
    momentSec: getSpeechSpan(analysis).endSec - ENDING_DURATION_SEC,
    statements: [
      `your voice stayed strong to the finish at ${text}`,
      `you still had plenty of voice as you closed on ${text}`,
    ],
    effects: ['where it’s easy to fade', 'so your last lines carried'],
  };
}

/** The keyword with the largest value. Null when word times are only estimates. */
function findPeakKeyword(
  analysis: Analysis,
  getValue: (word: AnalyzedWord) => number,
): (Quote & { value: number }) | null {
  const word = analysis.hasWordTimings
    ? findMaxBy(analysis.words.filter(isKeyword), getValue)
    : undefined;
  if (!word) return null;
  return {
    ...quoteRange(analysis, createWordRange(analysis.words.indexOf(word))),
    value: getValue(word),
  };
}

export function observePitchLift({ analysis }: ObservationContext): Observation | null {
  const peak = findPeakKeyword(analysis, ({ pitchSemitones }) =>
    pitchSemitones === null || pitchSemitones > MAX_PITCH_PEAK_SEMITONES ? 0 : pitchSemitones,
  );
  if (!peak || peak.value < MIN_PITCH_LIFT_SEMITONES) return null;
  return {
    kind: 'pitch_lift',
    topic: 'pitch',
    weight: computeWeight(peak.value, 1, MAX_PITCH_PEAK_SEMITONES),
    momentSec: peak.momentSec,
    statements: [
      `your voice lifted on the word ${peak.text}`,
      `something about ${peak.text} sent your voice up`,
      `your pitch jumped when you reached ${peak.text}`,
    ],
    effects: [],
  };
}

export function observeEmphasisedWord({ analysis }: ObservationContext): Observation | null {
  const peak = findPeakKeyword(analysis, ({ relativeLevelDb }) => relativeLevelDb);
  if (!peak || peak.value < MIN_EMPHASIS_DB) return null;
  return {
    kind: 'emphasised_word',
    topic: 'energy',
    weight: computeWeight(peak.value, MIN_EMPHASIS_DB, 14),
    momentSec: peak.momentSec,
    statements: [
      `you put extra weight on the word ${peak.text}`,
      `your voice swelled on ${peak.text}`,
      `the word ${peak.text} came out with real force`,
    ],
    effects: [],
  };
}
