import type { PatternObservation } from '../observations/types';
import { findMaxBy } from '../statistics';
import type { ReflectionPart, ReflectionRequest } from '../types';
import { QUOTE_PLACEHOLDER, TIPS, type TipGoal } from './catalog';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const KIND_SEPARATOR = ':';

function listTips(goal: TipGoal, quote: string | undefined): ReflectionPart[] {
  return TIPS[goal].flatMap((template, index) => {
    if (quote === undefined && template.includes(QUOTE_PLACEHOLDER)) return [];
    const text = template.split(QUOTE_PLACEHOLDER).join(quote);
    return { kind: `${goal}${KIND_SEPARATOR}${index}`, text, momentSec: null };
  });
}

/** The goal of a stored tip, or null when the tip did not come from the catalog. */
export function getTipGoal(tip: ReflectionPart): TipGoal | null {
  const [goal] = tip.kind.split(KIND_SEPARATOR);
  return goal in TIPS ? (goal as TipGoal) : null;
}

/**
 * Returns the least recently given tip for the pattern's goal. When all of those were given in
 * the past week, returns the least recently given general tip.
 */
export function selectTip(
  { goal, tipQuote }: PatternObservation,
  { history, createdAt, styleHint }: ReflectionRequest,
): ReflectionPart {
  const findUseIndex = (tip: ReflectionPart): number =>
    history.findIndex(({ reflection }) => reflection.tryNext.kind === tip.kind);

  const findLeastRecent = (tips: ReflectionPart[]): ReflectionPart => {
    if (styleHint === 'concise')
      tips.sort((first, second) => first.text.length - second.text.length);
    return tips.find((tip) => findUseIndex(tip) < 0) ?? findMaxBy(tips, findUseIndex) ?? tips[0];
  };

  const tip = findLeastRecent(listTips(goal, tipQuote));
  const lastUse = history[findUseIndex(tip)];
  const isRepeat = lastUse && Date.parse(createdAt) - Date.parse(lastUse.createdAt) <= WEEK_MS;
  return isRepeat ? findLeastRecent(listTips('general', undefined)) : tip;
}
