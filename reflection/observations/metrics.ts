import { computeDeviation, getBand } from '../bands';
import { findMaxBy, getDurationSec } from '../statistics';
import { findTopFiller } from './fillers';
import { METRIC_WORDINGS, type MetricWording } from './metricWording';
import type { Observation, ObservationContext, PatternObservation } from './types';

interface MetricReading extends MetricWording {
  deviation: number;
  isLow: boolean;
}

/** A take has to be this close to zero fillers, relative to the band, to be praised for it. */
const MAX_PRAISED_FILLER_DEVIATION = 0.6;

/** Praises no metric, so it is true of any take with enough speech. */
const COMPLETED_TAKE: Observation = {
  kind: 'completed_take',
  topic: 'completion',
  weight: 0,
  momentSec: null,
  statements: [
    'you took a prompt and thought it through out loud',
    'you put your answer into words',
    'you said it aloud instead of just thinking it',
  ],
  effects: [
    'and that is the part that builds ease',
    'which is how speaking starts to feel familiar',
  ],
};

/** Metrics of the take, closest to the target first. */
function readMetrics({
  measurements,
  analysis: { language },
}: ObservationContext): MetricReading[] {
  return METRIC_WORDINGS.flatMap((wording) => {
    const value = measurements[wording.name];
    if (value === undefined) return [];
    const deviation = computeDeviation(wording.name, value, language);
    return { ...wording, deviation, isLow: value < getBand(wording.name, language).target };
  }).sort((first, second) => first.deviation - second.deviation);
}

/** One strength for each metric in its band, best first, then one that needs no metric. */
export function observeMetricStrengths(context: ObservationContext): Observation[] {
  const readings = readMetrics(context);
  const outOfBandTopics = readings
    .filter(({ deviation }) => deviation > 1)
    .map(({ topic }) => topic);
  const strengths = readings.flatMap(({ name, topic, deviation, inBand }) => {
    if (!inBand || outOfBandTopics.includes(topic)) return [];
    if (name === 'fillersPerMin' && deviation > MAX_PRAISED_FILLER_DEVIATION) return [];
    return { ...inBand, topic, weight: 0.45 - 0.2 * deviation, momentSec: null };
  });
  return [...strengths, COMPLETED_TAKE];
}

function findMomentSec({ name }: MetricReading, { analysis }: ObservationContext): number | null {
  if (name === 'umsPerMin')
    return findMaxBy(analysis.filledPauses, getDurationSec)?.startSec ?? null;
  if (name === 'longestPauseSec')
    return findMaxBy(analysis.pauses, getDurationSec)?.startSec ?? null;
  return null;
}

/** One pattern for each metric, worst first. A metric in its band is worded as a tendency. */
export function observeMetricPatterns(context: ObservationContext): PatternObservation[] {
  return readMetrics(context)
    .reverse()
    .flatMap((reading) => {
      const { topic, deviation } = reading;
      const wording = reading.isLow ? reading.low : reading.high;
      // A deviation of 0 supports no tendency. Pauses are exempt so that one pattern always exists.
      if (!wording || (deviation === 0 && reading.name !== 'pausesPerMin')) return [];
      const { tendency, ...pattern } = wording;
      const evidence = {
        topic,
        momentSec: findMomentSec(reading, context),
        tipQuote:
          pattern.goal === 'fewer_fillers' ? findTopFiller(context.analysis)?.quote : undefined,
      };
      if (deviation > 1)
        return { ...pattern, ...evidence, weight: Math.min(0.85, 0.25 + 0.25 * deviation) };
      return {
        ...evidence,
        kind: `slightly_${pattern.kind}`,
        goal: pattern.goal,
        weight: 0.3 * deviation,
        statements: [
          `if anything, ${tendency}`,
          `it’s a small thing, but ${tendency}`,
          `listening closely, ${tendency}`,
        ],
        effects: [
          'though well within what’s comfortable to hear',
          'though not enough to get in your way',
        ],
      };
    });
}
