import { computeDeviation, getBand } from '../bands';
import { insertQuote } from '../format';
import { countUms } from '../measurements';
import { findMaxBy, getDurationSec } from '../statistics';
import { quoteTopFiller } from './fillers';
import { METRIC_WORDINGS, type MetricWording, type PatternWording } from './metricWording';
import type { Observation, ObservationContext, PatternObservation } from './types';

interface MetricReading extends MetricWording {
  deviation: number;
  isLow: boolean;
}

/** A metric with a one-sided band is praised only when it is well inside that band. */
const MAX_PRAISED_DEVIATION = 0.6;
/** With more ums than this, praise for having few filler words would ring false. */
const MAX_UMS_WITH_FILLER_PRAISE = 3;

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
  const umCount = countUms(context.analysis);
  const strengths = readings.flatMap(({ topic, deviation, inBand, low, high }) => {
    if (!inBand || outOfBandTopics.includes(topic)) return [];
    if (!(low && high) && deviation > MAX_PRAISED_DEVIATION) return [];
    if (topic === 'fillers' && umCount > MAX_UMS_WITH_FILLER_PRAISE) return [];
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

/** Words a metric that is inside its band as a slight tendency. */
function softenPattern({
  kind,
  tendency,
}: PatternWording): Pick<Observation, 'kind' | 'statements' | 'effects'> {
  return {
    kind: `slightly_${kind}`,
    statements: [`if anything, ${tendency}`, `on a close listen, ${tendency}`, tendency],
    effects: [
      'though the take was still easy to listen to',
      'though not enough to get in your way',
    ],
  };
}

/** One pattern for each metric, worst first. */
export function observeMetricPatterns(context: ObservationContext): PatternObservation[] {
  return readMetrics(context)
    .reverse()
    .flatMap((reading) => {
      const { topic, deviation } = reading;
      const wording = reading.isLow ? reading.low : reading.high;
      // A deviation of 0 supports no tendency. Pauses are exempt so that one pattern always exists.
      if (!wording || (deviation === 0 && reading.name !== 'pausesPerMin')) return [];
      const isInBand = deviation <= 1;
      const { kind, statements, effects } = isInBand ? softenPattern(wording) : wording;
      const tipQuote =
        wording.goal === 'fewer_fillers' ? quoteTopFiller(context.analysis) : undefined;
      return {
        kind,
        topic,
        goal: wording.goal,
        tipQuote,
        weight: isInBand ? 0.3 * deviation : Math.min(0.7, 0.3 + 0.2 * deviation),
        momentSec: findMomentSec(reading, context),
        statements: statements.map((statement) => insertQuote(statement, tipQuote)),
        effects,
      };
    });
}
