import { collectDeviceObservations } from './observations/deviceObservations';
import type { Observation, ObservationContext, Selection } from './observations/types';
import { findMaxBy } from './statistics';
import { findFreshTip } from './tips/selectTip';
import type { ReflectionRequest } from './types';

/** Penalty for a kind that the previous take used. It decays with each older take. */
const REPEAT_PENALTY = 0.35;
const REPEAT_DECAY = 0.7;
/** Penalty for a pattern whose own tips were all given in the past week. */
const STALE_TIP_PENALTY = 0.3;
/** Bonus for quoting the speaker, by style. */
const QUOTE_BONUS = { default: 0.05, concise: 0.2 };
/** Observations this close together are about the same words. */
const MIN_MOMENT_GAP_SEC = 1.5;

interface Ranked<Result extends Observation> {
  observation: Result;
  priority: number;
}

function hasQuote({ statements, momentSec }: Observation): boolean {
  return momentSec !== null && statements.every((statement) => statement.includes('“'));
}

function areDistinct(first: Observation, second: Observation): boolean {
  if (first.topic === second.topic) return false;
  if (first.momentSec === null || second.momentSec === null) return true;
  return Math.abs(first.momentSec - second.momentSec) >= MIN_MOMENT_GAP_SEC;
}

function rankObservations<Result extends Observation>(
  observations: Result[],
  role: keyof Selection,
  { history, styleHint }: ReflectionRequest,
): Ranked<Result>[] {
  const penalties = new Map<string, number>();
  history.forEach(({ reflection }, index) => {
    const { kind } = reflection[role];
    penalties.set(kind, (penalties.get(kind) ?? 0) + REPEAT_PENALTY * REPEAT_DECAY ** index);
  });
  return observations.map((observation) => ({
    observation,
    priority:
      observation.weight -
      (penalties.get(observation.kind) ?? 0) +
      (hasQuote(observation) ? QUOTE_BONUS[styleHint] : 0),
  }));
}

/**
 * Selects by weight of evidence and novelty. The three observations are about different facts, and
 * at least one of them quotes the speaker and points to a moment.
 */
export function selectDeviceObservations(
  context: ObservationContext,
  request: ReflectionRequest,
): Selection {
  const candidates = collectDeviceObservations(context);
  const strengths = rankObservations(candidates.strengths, 'worked', request);
  const patterns = rankObservations(candidates.patterns, 'pattern', request).map(
    ({ observation, priority }) => ({
      observation,
      priority: findFreshTip(observation, request) ? priority : priority - STALE_TIP_PENALTY,
    }),
  );
  const surprises = rankObservations(candidates.surprises, 'surprise', request);

  const pairs = strengths
    .flatMap((worked) =>
      patterns.map((pattern) => ({
        worked: worked.observation,
        pattern: pattern.observation,
        priority: worked.priority + pattern.priority,
      })),
    )
    .filter(({ worked, pattern }) => areDistinct(worked, pattern))
    .sort((first, second) => second.priority - first.priority);

  for (const { worked, pattern } of pairs) {
    const needsQuote = !hasQuote(worked) && !hasQuote(pattern);
    const eligible = surprises.filter(
      ({ observation }) =>
        areDistinct(observation, worked) &&
        areDistinct(observation, pattern) &&
        (!needsQuote || hasQuote(observation)),
    );
    const surprise = findMaxBy(eligible, ({ priority }) => priority);
    if (surprise) return { worked, pattern, surprise: surprise.observation };
  }
  // Unreachable: completed_take, the pausesPerMin pattern and final_words always exist and differ.
  throw new Error(`no distinct observations among pairCount=${pairs.length}`);
}
