import { PACE_BANDS } from '@/analysis/constants';
import { isFilledPause } from '@/analysis/fillerCounts';
import { roundTo } from '@/analysis/statistics';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { Analysis, FillerMatch, TimeSpan } from '@/analysis/types';

import { computeMedianBetween, getDurationSec } from './statistics';
import { findHedges, findRestarts } from './text/disfluencies';

export type MeasurementName =
  | 'durationSec'
  | 'wpm'
  | 'openingPaceRatio'
  | 'pausesPerMin'
  | 'longestPauseSec'
  | 'fillersPerMin'
  | 'umsPerMin'
  | 'hedgesPerMin'
  | 'restartsPerMin'
  | 'energyRangeDb'
  | 'endingLevelDb'
  | 'pitchRangeSemitones';

/** A key is absent when the take does not support that measurement. */
export type Measurements = Partial<Record<MeasurementName, number>>;

const OPENING_DURATION_SEC = 15;
export const ENDING_DURATION_SEC = 8;
/** A lower rate means that recognition missed most of the speech. */
const MIN_PLAUSIBLE_WPM = 40;
/** With less of the take spoken, the whole-take rate understates the speaking pace. */
const MIN_SPOKEN_FRACTION = 0.9;
/** Speech this close to the end of the recording was still going on when it stopped. */
export const CUTOFF_MARGIN_SEC = 0.25;
/** A wider range comes from a second voice, music or tracking errors. */
const MAX_PLAUSIBLE_PITCH_RANGE_SEMITONES = 18;
/** The um detector has false positives, so a lower count or rate is weak evidence. */
const MIN_UM_COUNT = 6;
const MIN_UMS_PER_MIN = 5;

/** Filler uses other than um and uh. */
export function getWordFillers(analysis: Analysis): FillerMatch[] {
  return analysis.fillerMatches.filter(({ filler }) => !isFilledPause(filler));
}

/** The take without its leading and trailing silence. */
export function getSpeechSpan({ speechRuns, durationSec }: Analysis): TimeSpan {
  return {
    startSec: speechRuns[0]?.startSec ?? 0,
    endSec: speechRuns[speechRuns.length - 1]?.endSec ?? durationSec,
  };
}

/** Whether the recording stopped in the middle of a sentence. */
export function isCutOff(analysis: Analysis): boolean {
  const lastWord = analysis.words[analysis.words.length - 1];
  const trailingSilenceSec = analysis.durationSec - getSpeechSpan(analysis).endSec;
  return trailingSilenceSec < CUTOFF_MARGIN_SEC && !(lastWord && isSentenceEnd(lastWord));
}

export function countUms({ metrics: { fillers } }: Analysis): number {
  return (fillers.um ?? 0) + (fillers.uh ?? 0);
}

function measureUmsPerMin(analysis: Analysis): number | undefined {
  const umCount = countUms(analysis);
  const umsPerMin = umCount / (analysis.durationSec / 60);
  return umCount >= MIN_UM_COUNT && umsPerMin >= MIN_UMS_PER_MIN ? umsPerMin : undefined;
}

function measurePitchRange({ pitchRangeSemitones: range }: Analysis): number | undefined {
  return range !== null && range <= MAX_PLAUSIBLE_PITCH_RANGE_SEMITONES ? range : undefined;
}

/** Level of the last seconds of speech relative to the speech before them. */
function measureEndingLevelDb(analysis: Analysis): number | undefined {
  const span = getSpeechSpan(analysis);
  if (getDurationSec(span) < 3 * ENDING_DURATION_SEC) return undefined;
  const boundarySec = span.endSec - ENDING_DURATION_SEC;
  const endingDb = computeMedianBetween(analysis.energySeries, boundarySec, span.endSec);
  const earlierDb = computeMedianBetween(analysis.energySeries, span.startSec, boundarySec);
  return endingDb === undefined || earlierDb === undefined ? undefined : endingDb - earlierDb;
}

/** Word rate of the opening divided by the word rate after it. Needs real word timings. */
function measureOpeningPaceRatio(analysis: Analysis): number | undefined {
  const span = getSpeechSpan(analysis);
  const remainderSec = getDurationSec(span) - OPENING_DURATION_SEC;
  if (!analysis.hasWordTimings || remainderSec < 2 * OPENING_DURATION_SEC) return undefined;
  const boundarySec = span.startSec + OPENING_DURATION_SEC;
  const openingCount = analysis.words.filter(({ startSec }) => startSec < boundarySec).length;
  const remainderCount = analysis.words.length - openingCount;
  return openingCount / OPENING_DURATION_SEC / (remainderCount / remainderSec);
}

/** `wpm` as the metrics show it; undefined when leading or trailing silence makes it look slow. */
function measurePace(analysis: Analysis, wpm: number): number | undefined {
  const spokenFraction = getDurationSec(getSpeechSpan(analysis)) / analysis.durationSec;
  const { minWpm } = PACE_BANDS[analysis.language];
  const isUnderstated =
    spokenFraction < MIN_SPOKEN_FRACTION && wpm < minWpm && wpm / spokenFraction >= minWpm;
  return isUnderstated ? undefined : Math.round(wpm);
}

function measureTranscript(analysis: Analysis): Measurements {
  const { wpm } = analysis.metrics;
  if (wpm === null || wpm < MIN_PLAUSIBLE_WPM) return {};
  const durationMin = analysis.durationSec / 60;
  return {
    wpm: measurePace(analysis, wpm),
    openingPaceRatio: measureOpeningPaceRatio(analysis),
    fillersPerMin: getWordFillers(analysis).length / durationMin,
    hedgesPerMin: findHedges(analysis.words).length / durationMin,
    restartsPerMin: findRestarts(analysis.words).length / durationMin,
  };
}

/** Returns the finite measurements of a take; none when it holds too little speech. */
export function measureTake(analysis: Analysis): Record<string, number> {
  if (!analysis.hasEnoughSpeech) return {};
  const measurements: Measurements = {
    durationSec: analysis.durationSec,
    pausesPerMin: analysis.metrics.pauseCount / (getDurationSec(getSpeechSpan(analysis)) / 60),
    longestPauseSec: analysis.metrics.longestPauseSec,
    umsPerMin: measureUmsPerMin(analysis),
    energyRangeDb: analysis.energyRangeDb,
    endingLevelDb: measureEndingLevelDb(analysis),
    pitchRangeSemitones: measurePitchRange(analysis),
    ...measureTranscript(analysis),
  };
  return Object.fromEntries(
    Object.entries(measurements)
      .filter(([, value]) => Number.isFinite(value))
      .map(([name, value]) => [name, roundTo(value, 2)]),
  );
}
