import { computeDeviation, getBand } from '../bands';
import { insertQuote } from '../format';
import { countUms } from '../measurements';
import { findMaxBy, getDurationSec } from '../statistics';
import { quoteTopFiller } from './fillers';
import { METRIC_WORDINGS, type MetricWording, type PatternWording } from './metricWording';
import type { Observation, ObservationContext, PatternObservation } from './types';

interface MeasuredMetric extends MetricWording {
  deviation: number;
  isLow: boolean;
}

/** A metric with a larger deviation is near the limit of its band, and is worded accordingly. */
const NEAR_LIMIT_DEVIATION = 0.6;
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
function listMeasuredMetrics({
  measurements,
  analysis: { language },
}: ObservationContext): MeasuredMetric[] {
  return METRIC_WORDINGS.flatMap((wording) => {
    const value = measurements[wording.name];
    if (value === undefined) return [];
    const deviation = computeDeviation(wording.name, value, language);
    return { ...wording, deviation, isLow: value < getBand(wording.name, language).target };
  }).sort((first, second) => first.deviation - second.deviation);
}

/** One strength for each metric in its band, best first, then one that needs no metric. */
export function observeMetricStrengths(context: ObservationContext): Observation[] {
  const metrics = listMeasuredMetrics(context);
  const outOfBandTopics = metrics
    .filter(({ deviation }) => deviation > 1)
    .map(({ topic }) => topic);
  const umCount = countUms(context.analysis);
  const strengths = metrics.flatMap(({ topic, deviation, inBand, nearLimit }) => {
    if (!inBand || outOfBandTopics.includes(topic)) return [];
    if (topic === 'fillers' && umCount > MAX_UMS_WITH_FILLER_PRAISE) return [];
    const statements = (deviation > NEAR_LIMIT_DEVIATION && nearLimit) || inBand.statements;
    return { ...inBand, statements, topic, weight: 0.45 - 0.2 * deviation, momentSec: null };
  });
  return [...strengths, COMPLETED_TAKE];
}

function findMomentSec({ name }: MeasuredMetric, { analysis }: ObservationContext): number | null {
  if (name === 'umsPerMin')
    return findMaxBy(analysis.filledPauses, getDurationSec)?.startSec ?? null;
  if (name === 'longestPauseSec')
    return findMaxBy(analysis.pauses, getDurationSec)?.startSec ?? null;
  return null;
}

/** Words a metric that is inside its band as a slight tendency. */
function createTendencyWording(
  { kind, tendency: { statement, effect } }: PatternWording,
  deviation: number,
): Pick<Observation, 'kind' | 'statements' | 'effects'> {
  const isNearLimit = deviation > NEAR_LIMIT_DEVIATION;
  const prefixes = [
    isNearLimit ? '' : 'it’s a small thing, but ',
    'on a close listen, ',
    'if anything, ',
  ];
  return {
    kind: `slightly_${kind}`,
    statements: prefixes.map((prefix) => prefix + statement),
    effects: isNearLimit ? [effect, 'though not enough to get in your way'] : [],
  };
}

/** One pattern for each metric, worst first. */
export function observeMetricPatterns(context: ObservationContext): PatternObservation[] {
  return listMeasuredMetrics(context)
    .reverse()
    .flatMap((metric) => {
      const { topic, deviation } = metric;
      const wording = metric.isLow ? metric.low : metric.high;
      // A deviation of 0 supports no tendency. Pauses are exempt so that one pattern always exists.
      if (!wording || (deviation === 0 && metric.name !== 'pausesPerMin')) return [];
      const isInBand = deviation <= 1;
      const { kind, statements, effects } = isInBand
        ? createTendencyWording(wording, deviation)
        : wording;
      const tipQuote =
        wording.goal === 'fewer_fillers' ? quoteTopFiller(context.analysis) : undefined;
      return {
        kind,
        topic,
        goal: wording.goal,
        tipQuote,
        isTendency: isInBand,
        weight: isInBand ? 0.3 * deviation : Math.min(0.7, 0.3 + 0.2 * deviation),
        momentSec: findMomentSec(metric, context),
        statements: statements.map((statement) => insertQuote(statement, tipQuote)),
        effects,
      };
    });
}
