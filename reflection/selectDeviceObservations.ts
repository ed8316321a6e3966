import { collectDeviceObservations } from './observations/deviceObservations';
import type {
  Observation,
  ObservationContext,
  PatternObservation,
  Selection,
} from './observations/types';
import { findMaxBy } from './statistics';
import { findFreshTip, getTipGoal } from './tips/selectTip';
import type { ReflectionRequest } from './types';

/** Penalties for a kind, and a tip goal, that the previous take used. Older uses decay. */
const KIND_PENALTY = 0.35;
const GOAL_PENALTY = 0.2;
const REPEAT_DECAY = 0.7;
/** A pattern whose own tips were all given in the past week ranks below nearly every other. */
const STALE_TIP_PENALTY = 1;
/** A tendency wins only when every specific pattern was used in the last few takes. */
const TENDENCY_PENALTY = 0.25;
/** For a tendency when a specific pattern of the take has the same goal. */
const REDUNDANT_TENDENCY_PENALTY = 1.5;
/** Bonus for quoting the speaker, by style. */
const QUOTE_BONUS = { default: 0.05, concise: 0.2 };
/** Observations this close together are about the same words. */
const MIN_MOMENT_GAP_SEC = 1.5;

/** Kinds that read alike, so that using one counts as using them all. */
const VOICE_PEAK_KINDS = ['pitch_lift', 'emphasised_word', 'highest_pitch', 'loudest_moment'];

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

/** Sums the decayed uses of `key` in `usedKeys` (newest first); the newest use counts 1. */
function computeRecentUse(usedKeys: (string | null)[], key: string): number {
  return usedKeys.reduce(
    (sum, usedKey, index) => (usedKey === key ? sum + REPEAT_DECAY ** index : sum),
    0,
  );
}

function getNoveltyKey(kind: string): string {
  return VOICE_PEAK_KINDS.includes(kind) ? 'voice_peak' : kind;
}

function rankObservations<Result extends Observation>(
  observations: Result[],
  role: keyof Selection,
  { history, styleHint }: ReflectionRequest,
): Ranked<Result>[] {
  const usedKinds = history.map(({ reflection }) => getNoveltyKey(reflection[role].kind));
  return observations.map((observation) => {
    const penalty = KIND_PENALTY * computeRecentUse(usedKinds, getNoveltyKey(observation.kind));
    const bonus = hasQuote(observation) ? QUOTE_BONUS[styleHint] : 0;
    return { observation, priority: observation.weight - penalty + bonus };
  });
}

function getTendencyPenalty(pattern: PatternObservation, patterns: PatternObservation[]): number {
  if (!pattern.isTendency) return 0;
  const isRedundant = patterns.some(({ goal, isTendency }) => goal === pattern.goal && !isTendency);
  return isRedundant ? REDUNDANT_TENDENCY_PENALTY : TENDENCY_PENALTY;
}

/** Several kinds share one goal, so a penalty by goal keeps one habit from taking every turn. */
function rankPatterns(
  patterns: PatternObservation[],
  request: ReflectionRequest,
): Ranked<PatternObservation>[] {
  const usedGoals = request.history.map(({ reflection }) => getTipGoal(reflection.tryNext));
  return rankObservations(patterns, 'pattern', request).map(({ observation, priority }) => {
    const goalPenalty = GOAL_PENALTY * computeRecentUse(usedGoals, observation.goal);
    const tipPenalty = findFreshTip(observation, request) ? 0 : STALE_TIP_PENALTY;
    const tendencyPenalty = getTendencyPenalty(observation, patterns);
    return { observation, priority: priority - goalPenalty - tipPenalty - tendencyPenalty };
  });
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
  const patterns = rankPatterns(candidates.patterns, request);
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
