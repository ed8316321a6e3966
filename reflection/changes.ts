import { computeMedian } from '@/analysis/statistics';
import type { Language } from '@/analysis/types';

import { computeDeviation, getBand, type BandedName } from './bands';
import type { Measurements } from './measurements';
import type { Topic } from './observations/types';
import type { TipGoal } from './tips/catalog';
import type { TakeDigest } from './types';

interface Direction {
  /** Past-tense clause about one take. */
  clause: string;
  /** Clause about a run of takes; absent when the direction is never an improvement. */
  trendClause?: string;
  /** The tip goal that a change in this direction fulfils. */
  goal?: TipGoal;
}

interface TrackedMeasurement {
  name: BandedName;
  topic: Topic;
  /** Smaller differences are ordinary variation between takes. */
  minDelta: number;
  increase: Direction;
  decrease: Direction;
}

export interface Change extends Direction {
  name: BandedName;
  topic: Topic;
  /** Signed difference in multiples of the measurement's `minDelta`. */
  scaledDelta: number;
  /** True when the value moved from near or beyond a limit of its band towards the target, and not out of the other side. */
  isImprovement: boolean;
}

const MIN_IMPROVABLE_DEVIATION = 0.6;
/** Keeps a move from one edge of a band to the other from counting as an improvement. */
const MIN_DEVIATION_GAIN = 0.25;

/** Ums are left out: their detection is too uncertain to compare between takes. */
const TRACKED_MEASUREMENTS: TrackedMeasurement[] = [
  {
    name: 'wpm',
    topic: 'pace',
    minDelta: 12,
    increase: {
      clause: 'you spoke more briskly',
      trendClause: 'your pace has picked up',
      goal: 'faster_pace',
    },
    decrease: {
      clause: 'you spoke more slowly',
      trendClause: 'your pace has eased',
      goal: 'slower_pace',
    },
  },
  {
    name: 'openingPaceRatio',
    topic: 'pace',
    minDelta: 0.15,
    increase: { clause: 'your opening was quicker' },
    decrease: {
      clause: 'your opening was calmer',
      trendClause: 'your openings have slowed down',
      goal: 'calm_opening',
    },
  },
  {
    name: 'pausesPerMin',
    topic: 'pauses',
    minDelta: 2.5,
    increase: {
      clause: 'you paused more often',
      trendClause: 'you’re leaving more room for pauses',
      goal: 'more_pauses',
    },
    decrease: {
      clause: 'you stopped less often',
      trendClause: 'your thoughts run together more smoothly',
      goal: 'fewer_gaps',
    },
  },
  {
    name: 'longestPauseSec',
    topic: 'pauses',
    minDelta: 1.2,
    increase: { clause: 'your longest silence ran longer' },
    decrease: {
      clause: 'your longest silence was shorter',
      trendClause: 'your long silences have shortened',
      goal: 'fewer_gaps',
    },
  },
  {
    name: 'fillersPerMin',
    topic: 'fillers',
    minDelta: 1.5,
    increase: { clause: 'padding words came up more often' },
    decrease: {
      clause: 'you used fewer padding words',
      trendClause: 'padding words come up less',
      goal: 'fewer_fillers',
    },
  },
  {
    name: 'hedgesPerMin',
    topic: 'certainty',
    minDelta: 1.5,
    increase: { clause: 'you softened more of your points' },
    decrease: {
      clause: 'you stated your points more directly',
      trendClause: 'you state your points more directly',
      goal: 'fewer_hedges',
    },
  },
  {
    name: 'restartsPerMin',
    topic: 'fluency',
    minDelta: 1.5,
    increase: { clause: 'you restarted more phrases' },
    decrease: {
      clause: 'you restarted fewer phrases',
      trendClause: 'you restart fewer phrases',
      goal: 'fewer_restarts',
    },
  },
  {
    name: 'energyRangeDb',
    topic: 'energy',
    minDelta: 2,
    increase: {
      clause: 'your volume rose and fell more',
      trendClause: 'your voice has more light and shade',
      goal: 'varied_energy',
    },
    decrease: { clause: 'your volume was more even' },
  },
  {
    name: 'endingLevelDb',
    topic: 'energy',
    minDelta: 2.5,
    increase: {
      clause: 'your ending was stronger',
      trendClause: 'your endings have grown stronger',
      goal: 'firm_ending',
    },
    decrease: { clause: 'your ending was softer' },
  },
  {
    name: 'pitchRangeSemitones',
    topic: 'pitch',
    minDelta: 1.5,
    increase: {
      clause: 'your voice had more melody',
      trendClause: 'your voice has more melody',
      goal: 'varied_pitch',
    },
    decrease: { clause: 'your pitch stayed more level' },
  },
];

/** Returns the noticeable differences from `before` to `after`, largest first. */
export function findChanges(
  before: Measurements,
  after: Measurements,
  language: Language,
): Change[] {
  const changes = TRACKED_MEASUREMENTS.flatMap(({ name, topic, minDelta, increase, decrease }) => {
    const [beforeValue, afterValue] = [before[name], after[name]];
    if (beforeValue === undefined || afterValue === undefined) return [];
    const scaledDelta = (afterValue - beforeValue) / minDelta;
    if (Math.abs(scaledDelta) < 1) return [];
    const beforeDeviation = computeDeviation(name, beforeValue, language);
    const { min, max } = getBand(name, language);
    const hasOvershot = scaledDelta > 0 ? afterValue > max : afterValue < min;
    const isImprovement =
      !hasOvershot &&
      beforeDeviation >= MIN_IMPROVABLE_DEVIATION &&
      computeDeviation(name, afterValue, language) <= beforeDeviation - MIN_DEVIATION_GAIN;
    return { name, topic, scaledDelta, isImprovement, ...(scaledDelta > 0 ? increase : decrease) };
  });
  return changes.sort(
    (first, second) => Math.abs(second.scaledDelta) - Math.abs(first.scaledDelta),
  );
}

/** Takes in `language` that held enough speech to be measured. */
export function getComparableTakes(history: TakeDigest[], language: Language): TakeDigest[] {
  return history.filter((take) => take.language === language && 'durationSec' in take.measurements);
}

/** Median of each tracked measurement that at least `minTakeCount` of `takes` have. */
export function computeBaseline(takes: TakeDigest[], minTakeCount: number): Measurements {
  const baseline: Measurements = {};
  for (const { name } of TRACKED_MEASUREMENTS) {
    const values = takes.flatMap(({ measurements }) => measurements[name] ?? []);
    if (values.length >= minTakeCount) baseline[name] = computeMedian(values);
  }
  return baseline;
}
