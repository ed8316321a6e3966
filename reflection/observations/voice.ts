import { computeMean, computeMedian } from '@/analysis/statistics';
import type { Analysis, AnalyzedWord, SeriesPoint } from '@/analysis/types';

import { computeDeviation } from '../bands';
import { formatPosition } from '../format';
import { CUTOFF_MARGIN_SEC, ENDING_DURATION_SEC, getSpeechSpan, isCutOff } from '../measurements';
import { findMaxBy } from '../statistics';
import { createWordRange, isKeyword } from '../text/phrases';
import { describeLocation, quoteEnding, quoteRange, type Quote } from '../text/quotes';
import { computeWeight } from './collect';
import { MAX_PITCH_PEAK_SEMITONES } from './outliers';
import type { Observation, ObservationContext, PatternObservation } from './types';

const MIN_FIRM_ENDING_DB = 0.75;
const MIN_PITCH_LIFT_SEMITONES = 3;
const MIN_EMPHASIS_DB = 5;
const QUIET_STRETCH_SEC = 5;
const MIN_QUIET_DROP_DB = 4;
const MONOTONE_STRETCH_SEC = 10;
const MAX_MONOTONE_RANGE_SEMITONES = 2.5;

export function observeFadingEnding({
  analysis,
  measurements: { endingLevelDb },
}: ObservationContext): PatternObservation | null {
  if (endingLevelDb === undefined) return null;
  const deviation = computeDeviation('endingLevelDb', endingLevelDb, analysis.language);
  if (deviation <= 1 || isCutOff(analysis)) return null;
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
    effects: ['so the ending is easier to miss', 'and last words are the ones that stay'],
  };
}

export function observeFirmEnding({
  analysis,
  measurements: { endingLevelDb },
}: ObservationContext): Observation | null {
  if (endingLevelDb === undefined || endingLevelDb < MIN_FIRM_ENDING_DB || isCutOff(analysis))
    return null;
  const { text } = quoteEnding(analysis);
  return {
    kind: 'firm_ending',
    topic: 'energy',
    weight: computeWeight(endingLevelDb, MIN_FIRM_ENDING_DB, 6),
    momentSec: getSpeechSpan(analysis).endSec - ENDING_DURATION_SEC,
    statements: [
      `your voice stayed strong right through to ${text}`,
      `you still had plenty of voice as you closed on ${text}`,
    ],
    effects: ['where it’s easy to fade', 'so your last lines carried'],
  };
}

/** Every run of `length` consecutive seconds in `series`. */
function listWindows(
  series: SeriesPoint[],
  length: number,
): { timeSec: number; values: number[] }[] {
  return series.flatMap((first, index) => {
    const points = series.slice(index, index + length);
    const isUnbroken = points[length - 1]?.timeSec - first.timeSec < length;
    return isUnbroken ? { timeSec: first.timeSec, values: points.map(({ value }) => value) } : [];
  });
}

/** A dip in level before the ending, which `observeFadingEnding` covers. */
export function observeQuietStretch({ analysis }: ObservationContext): PatternObservation | null {
  const endingStartSec = getSpeechSpan(analysis).endSec - ENDING_DURATION_SEC;
  const windows = listWindows(analysis.energySeries, QUIET_STRETCH_SEC)
    .filter(({ timeSec }) => timeSec + QUIET_STRETCH_SEC <= endingStartSec)
    .map(({ timeSec, values }) => ({ timeSec, dropDb: -computeMean(values) }));
  const quietest = findMaxBy(windows, ({ dropDb }) => dropDb);
  if (!quietest || quietest.dropDb < MIN_QUIET_DROP_DB) return null;
  const { text, momentSec } = describeLocation(analysis, quietest.timeSec + 1);
  return {
    kind: 'quiet_stretch',
    topic: 'energy',
    goal: 'steady_volume',
    weight: computeWeight(quietest.dropDb, 6, 14),
    momentSec,
    statements: [
      `your voice dropped for a few seconds ${text}`,
      `you went noticeably quieter ${text}`,
    ],
    effects: ['so that part is easier to miss', 'which can make a point sound like an aside'],
  };
}

/** Ten seconds on one pitch. A take that is level throughout gets the metric's pattern instead. */
export function observeMonotoneStretch({
  analysis,
  measurements: { pitchRangeSemitones },
}: ObservationContext): PatternObservation | null {
  if (pitchRangeSemitones === undefined) return null;
  if (computeDeviation('pitchRangeSemitones', pitchRangeSemitones, analysis.language) > 1)
    return null;
  const measureRange = (values: number[]): number => Math.max(...values) - Math.min(...values);
  const windows = listWindows(analysis.pitchSeries, MONOTONE_STRETCH_SEC).map(
    ({ timeSec, values }) => ({ timeSec, range: measureRange(values) }),
  );
  const flattest = findMaxBy(windows, ({ range }) => -range);
  if (!flattest || flattest.range > MAX_MONOTONE_RANGE_SEMITONES) return null;
  if (2 * flattest.range >= computeMedian(windows.map(({ range }) => range))) return null;
  const position = formatPosition(flattest.timeSec, analysis.durationSec);
  return {
    kind: 'monotone_stretch',
    topic: 'pitch',
    goal: 'varied_pitch',
    weight: 0.35,
    momentSec: flattest.timeSec,
    statements: [
      `your pitch levelled out for about ten seconds ${position}`,
      `${position}, your voice had less melody than in the rest`,
    ],
    effects: ['so that part can sound recited', 'and attention drifts most easily there'],
  };
}

/**
 * The keyword with the largest value, and its excess over the median keyword. Null when word times
 * are only estimates. Adverbs, and a word that the end of the recording cut short, are left out.
 */
function findPeakKeyword(
  analysis: Analysis,
  getValue: (word: AnalyzedWord) => number,
): (Quote & { value: number }) | null {
  const keywords = analysis.words.filter(
    (word) =>
      isKeyword(word) &&
      !word.normalized.endsWith('ly') &&
      word.endSec < analysis.durationSec - CUTOFF_MARGIN_SEC,
  );
  const word = findMaxBy(keywords, getValue);
  if (!analysis.hasWordTimings || !word) return null;
  return {
    ...quoteRange(analysis, createWordRange(analysis.words.indexOf(word))),
    value: getValue(word) - computeMedian(keywords.map(getValue)),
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
      `the word ${peak.text} came out stronger than most`,
    ],
    effects: [],
  };
}
