import type { Analysis, SeriesPoint } from '@/analysis/types';

import { formatPosition, formatSeconds, formatTimes } from '../format';
import { getSpeechSpan } from '../measurements';
import { findMaxBy, getDurationSec } from '../statistics';
import { describeLocation } from '../text/quotes';
import { computeWeight } from './collect';
import type { Observation, ObservationContext, Observer } from './types';

/** Shorter runs, and smaller peaks, are not noticeable. */
const MIN_RUN_SEC = 6;
const MIN_LEVEL_PEAK_DB = 2;
const MIN_PITCH_PEAK_SEMITONES = 2;
/** A higher peak is more likely an octave error than speech. */
export const MAX_PITCH_PEAK_SEMITONES = 10;
/** The last second may hold half a word, or the tap on Stop. */
const IGNORED_ENDING_SEC = 1;

/** The highest point of `series` in a voiced second, so that a cough or a knock is never one. */
function findVoicedPeak(
  { pitchSeries, durationSec }: Analysis,
  series: SeriesPoint[],
): SeriesPoint | undefined {
  const voicedTimesSec = new Set(pitchSeries.map(({ timeSec }) => timeSec));
  const points = series.filter(
    ({ timeSec }) => voicedTimesSec.has(timeSec) && timeSec < durationSec - IGNORED_ENDING_SEC,
  );
  return findMaxBy(points, ({ value }) => value);
}

export function observeLongestPause({ analysis }: ObservationContext): Observation | null {
  const pause = findMaxBy(analysis.pauses, getDurationSec);
  if (!pause) return null;
  const length = formatSeconds(getDurationSec(pause));
  const position = formatPosition(pause.startSec, analysis.durationSec);
  const subject = analysis.pauses.length === 1 ? 'your one full pause' : 'your longest silence';
  return {
    kind: 'longest_pause',
    topic: 'pauses',
    weight: computeWeight(getDurationSec(pause), 2, 5),
    momentSec: pause.startSec,
    statements: [
      `${subject} came ${position} and lasted ${length}`,
      `${position} came ${subject}, at ${length}`,
      `however it felt from the inside, ${subject} lasted ${length}`,
    ],
    effects: [],
  };
}

export function observeLongestRun({ analysis }: ObservationContext): Observation | null {
  const run = findMaxBy(analysis.speechRuns, getDurationSec);
  if (!run || getDurationSec(run) < MIN_RUN_SEC) return null;
  const length = formatSeconds(Math.round(getDurationSec(run)));
  return {
    kind: 'longest_run',
    topic: 'pauses',
    weight: computeWeight(getDurationSec(run), 25, 70),
    momentSec: run.startSec,
    statements: [
      `you spoke for ${length} straight without a full pause`,
      `your longest unbroken stretch ran for ${length}`,
      `one run of thought carried you for ${length} without a real stop`,
    ],
    effects: [],
  };
}

export function observeLoudestMoment({ analysis }: ObservationContext): Observation | null {
  const peak = findVoicedPeak(analysis, analysis.energySeries);
  if (!peak || peak.value < MIN_LEVEL_PEAK_DB) return null;
  const { text: position, momentSec } = describeLocation(analysis, peak.timeSec);
  return {
    kind: 'loudest_moment',
    topic: 'energy',
    weight: computeWeight(peak.value, 7, 16),
    momentSec,
    statements: [
      `your voice was at its strongest ${position}`,
      `${position}, something brought out your fullest voice`,
      `your biggest burst of energy came ${position}`,
    ],
    effects: [],
  };
}

export function observeHighestPitch({ analysis }: ObservationContext): Observation | null {
  const peak = findVoicedPeak(analysis, analysis.pitchSeries);
  if (!peak || peak.value < MIN_PITCH_PEAK_SEMITONES || peak.value > MAX_PITCH_PEAK_SEMITONES)
    return null;
  const { text: position, momentSec } = describeLocation(analysis, peak.timeSec);
  return {
    kind: 'highest_pitch',
    topic: 'pitch',
    weight: computeWeight(peak.value, 7, 16),
    momentSec,
    statements: [
      `your voice climbed to its highest notes ${position}`,
      `${position}, something lifted your pitch above the rest of the take`,
      `the high point of your melody came ${position}`,
    ],
    effects: [],
  };
}

export function observeUnevenPauses({ analysis }: ObservationContext): Observation | null {
  const { pauses } = analysis;
  const { startSec, endSec } = getSpeechSpan(analysis);
  const earlyCount = pauses.filter((pause) => pause.startSec < (startSec + endSec) / 2).length;
  const [count, otherCount] = [earlyCount, pauses.length - earlyCount].sort(
    (first, second) => second - first,
  );
  if (count < 4 || count < 3 * otherCount) return null;
  const [half, otherHalf] = count === earlyCount ? ['first', 'second'] : ['second', 'first'];
  const otherTimes = otherCount === 0 ? 'not once' : `only ${formatTimes(otherCount)}`;
  return {
    kind: 'uneven_pauses',
    topic: 'pauses',
    weight: computeWeight(count - otherCount, 4, 10),
    momentSec: null,
    statements: [
      `you paused ${formatTimes(count)} in the ${half} half, and ${otherTimes} in the ${otherHalf}`,
      `your pauses gathered in the ${half} half, while the ${otherHalf} mostly flowed`,
    ],
    effects: [],
  };
}

/** Applies to every take, so that a surprise exists when no outlier does. */
export function observeSpeakingTime({ analysis }: ObservationContext): Observation {
  const length = formatSeconds(Math.round(analysis.speechSec));
  return {
    kind: 'speaking_time',
    topic: 'duration',
    weight: 0,
    momentSec: null,
    statements: [
      `with the pauses taken out, you spoke for about ${length}`,
      `your voice filled about ${length} of this take`,
      `one prompt drew about ${length} of speech out of you`,
    ],
    effects: [],
  };
}

/** Extreme events that need no transcript. */
export const OUTLIER_OBSERVERS: Observer[] = [
  observeLongestPause,
  observeLongestRun,
  observeLoudestMoment,
  observeHighestPitch,
  observeUnevenPauses,
];
