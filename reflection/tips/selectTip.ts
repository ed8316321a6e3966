import { insertQuote, QUOTE_PLACEHOLDER } from '../format';
import type { PatternObservation } from '../observations/types';
import { findMaxBy } from '../statistics';
import type { ReflectionPart, ReflectionRequest, TakeDigest } from '../types';
import { TIPS, type TipGoal } from './catalog';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const KIND_SEPARATOR = ':';

type TipSubject = Pick<PatternObservation, 'goal' | 'tipQuote'>;

function listTips({ goal, tipQuote }: TipSubject): ReflectionPart[] {
  return TIPS[goal].flatMap((template, index) => {
    if (tipQuote === undefined && template.includes(QUOTE_PLACEHOLDER)) return [];
    const text = insertQuote(template, tipQuote);
    return { kind: `${goal}${KIND_SEPARATOR}${index}`, text, momentSec: null };
  });
}

/** The least recently given tip. Of several never given, the concise style takes the shortest. */
function findLeastRecentTip(
  subject: TipSubject,
  { history, styleHint }: ReflectionRequest,
): { tip: ReflectionPart; lastUse?: TakeDigest } {
  const tips = listTips(subject);
  if (styleHint === 'concise') tips.sort((first, second) => first.text.length - second.text.length);
  const givenKinds = history.map(({ reflection }) => reflection.tryNext.kind);
  const unusedTip = tips.find(({ kind }) => !givenKinds.includes(kind));
  if (unusedTip) return { tip: unusedTip };
  const tip = findMaxBy(tips, ({ kind }) => givenKinds.indexOf(kind)) ?? tips[0];
  return { tip, lastUse: history[givenKinds.indexOf(tip.kind)] };
}

/** The goal of a stored tip, or null when the tip did not come from the catalog. */
export function getTipGoal(tip: ReflectionPart): TipGoal | null {
  const [goal] = tip.kind.split(KIND_SEPARATOR);
  return goal in TIPS ? (goal as TipGoal) : null;
}

/** A tip for the subject's goal that was not given in the past week, if one is left. */
export function findFreshTip(
  subject: TipSubject,
  request: ReflectionRequest,
): ReflectionPart | null {
  const { tip, lastUse } = findLeastRecentTip(subject, request);
  const isRecent =
    lastUse && Date.parse(request.createdAt) - Date.parse(lastUse.createdAt) <= WEEK_MS;
  return isRecent ? null : tip;
}

/** A fresh tip for the subject's goal, or else the least recently given general tip. */
export function selectTip(subject: TipSubject, request: ReflectionRequest): ReflectionPart {
  return findFreshTip(subject, request) ?? findLeastRecentTip({ goal: 'general' }, request).tip;
}
