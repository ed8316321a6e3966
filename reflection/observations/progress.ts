import { computeBaseline, findChanges, getComparableTakes, type Change } from '../changes';
import type { TipGoal } from '../tips/catalog';
import { getTipGoal } from '../tips/selectTip';
import type { TakeDigest } from '../types';
import { computeWeight } from './collect';
import type { Observation, ObservationContext, PatternObservation, Topic } from './types';

const RECENT_TAKE_COUNT = 5;
const MIN_RECENT_TAKE_COUNT = 3;
/** A weaker pattern is not clear enough evidence that the last tip still applies. */
const MIN_OPEN_TIP_WEIGHT = 0.5;

/** On other topics, a change that is no improvement is a setback and makes a poor surprise. */
const NEUTRAL_TOPICS: Topic[] = ['pace', 'pauses', 'energy', 'pitch'];

/** Completes "your last tip was about …". Goals without an entry are not followed up. */
const GOAL_SUBJECTS: Partial<Record<TipGoal, string>> = {
  slower_pace: 'slowing down',
  faster_pace: 'keeping things moving',
  calm_opening: 'a calmer start',
  more_pauses: 'leaving room',
  fewer_gaps: 'keeping the thread',
  fewer_fillers: 'fillers',
  fewer_hedges: 'sounding sure',
  fewer_restarts: 'finishing your phrases',
  varied_energy: 'emphasis',
  varied_pitch: 'letting your voice move',
  firm_ending: 'finishing firmly',
  clear_opening: 'your opening',
  clear_closing: 'your ending',
  concrete_example: 'detail',
  stated_reason: 'giving reasons',
  direct_address: 'your listener',
};

/** Strengths that fulfil a goal which no measurement tracks. */
const FULFILLING_KINDS: Partial<Record<TipGoal, string[]>> = {
  clear_opening: ['direct_opening'],
  clear_closing: ['clear_closing'],
  concrete_example: ['example', 'number', 'image'],
  stated_reason: ['reason'],
  direct_address: ['direct_address', 'question'],
};

/** The tip of the latest take in this language that held enough speech. */
function findLastTip({
  history,
  analysis,
}: ObservationContext): { take: TakeDigest; goal: TipGoal } | null {
  const [take] = getComparableTakes(history, analysis.language);
  const goal = take && getTipGoal(take.reflection.tryNext);
  return goal ? { take, goal } : null;
}

function findChangeTowards(
  goal: TipGoal,
  take: TakeDigest,
  { measurements, analysis }: ObservationContext,
): Change | undefined {
  return findChanges(take.measurements, measurements, analysis.language).find(
    (change) => change.goal === goal && change.isImprovement,
  );
}

/** `strengths` are the take's other strengths, one of which may be the evidence. */
export function observeFollowedTip(
  context: ObservationContext,
  strengths: Observation[],
): Observation | null {
  const lastTip = findLastTip(context);
  const subject = lastTip && GOAL_SUBJECTS[lastTip.goal];
  if (!lastTip || !subject) return null;
  const change = !context.isRetry && findChangeTowards(lastTip.goal, lastTip.take, context);
  const strength = strengths.find(({ kind }) => FULFILLING_KINDS[lastTip.goal]?.includes(kind));
  const evidence = change
    ? { topic: change.topic, momentSec: null, statements: [change.clause] }
    : strength;
  if (!evidence) return null;
  const [clause] = evidence.statements;
  return {
    kind: 'followed_tip',
    topic: evidence.topic,
    weight: 1,
    momentSec: evidence.momentSec,
    statements: [
      `your last tip was about ${subject}, and this time ${clause}`,
      `after last time’s tip about ${subject}, ${clause}`,
    ],
    effects: [],
  };
}

/** The last tip's subject is still among the take's `patterns`. Never twice in a row. */
export function observeOpenTip(
  context: ObservationContext,
  patterns: PatternObservation[],
): PatternObservation | null {
  const lastTip = findLastTip(context);
  if (!lastTip || lastTip.take.reflection.pattern.kind === 'open_tip') return null;
  const pattern = patterns.find(
    ({ goal, weight }) => goal === lastTip.goal && weight >= MIN_OPEN_TIP_WEIGHT,
  );
  if (!pattern || findChangeTowards(lastTip.goal, lastTip.take, context)) return null;
  return {
    ...pattern,
    kind: 'open_tip',
    statements: pattern.statements.map((statement) => `your last tip still applies: ${statement}`),
    effects: [],
  };
}

function findRecentChanges({
  history,
  measurements,
  analysis: { language },
  isRetry,
}: ObservationContext): Change[] {
  if (isRetry) return [];
  const recentTakes = getComparableTakes(history, language).slice(0, RECENT_TAKE_COUNT);
  return findChanges(computeBaseline(recentTakes, MIN_RECENT_TAKE_COUNT), measurements, language);
}

export function observeRecentImprovement(context: ObservationContext): Observation | null {
  const change = findRecentChanges(context).find(({ isImprovement }) => isImprovement);
  if (!change) return null;
  return {
    kind: 'recent_improvement',
    topic: change.topic,
    weight: computeWeight(Math.abs(change.scaledDelta), 0, 3),
    momentSec: null,
    statements: [
      `compared with your recent takes, ${change.clause}`,
      `${change.clause} than in your last few takes`,
    ],
    effects: ['and that is worth keeping', 'which makes you easier to follow'],
  };
}

/** A difference from the speaker's own habit, stated without judgement. */
export function observeRecentChange(context: ObservationContext): Observation | null {
  const change = findRecentChanges(context).find(
    ({ isImprovement, topic }) => !isImprovement && NEUTRAL_TOPICS.includes(topic),
  );
  if (!change) return null;
  return {
    kind: 'recent_change',
    topic: change.topic,
    weight: computeWeight(Math.abs(change.scaledDelta), 1, 4),
    momentSec: null,
    statements: [
      `${change.clause} than in your recent takes`,
      `this one was different from your last few: ${change.clause}`,
    ],
    effects: [],
  };
}
