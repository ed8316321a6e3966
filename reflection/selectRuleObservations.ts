import { collectObservations } from './observations/collect';
import { observeMetricPatterns, observeMetricStrengths } from './observations/metrics';
import { observeSpeakingTime, OUTLIER_OBSERVERS } from './observations/outliers';
import type { ObservationContext, Selection } from './observations/types';
import { findMaxBy } from './statistics';

/** Selects the best metric, the worst metric and the most extreme outlier, on different topics. */
export function selectRuleObservations(context: ObservationContext): Selection {
  const [pattern] = observeMetricPatterns(context);
  const [worked] = observeMetricStrengths(context).filter(({ topic }) => topic !== pattern.topic);
  const outliers = collectObservations(OUTLIER_OBSERVERS, context).filter(
    ({ topic }) => topic !== pattern.topic && topic !== worked.topic,
  );
  const surprise = findMaxBy(outliers, ({ weight }) => weight) ?? observeSpeakingTime(context);
  return { worked, pattern, surprise };
}
