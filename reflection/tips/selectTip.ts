import { insertQuote, QUOTE_PLACEHOLDER } from '../format';
import type { PatternObservation } from '../observations/types';
import { findMaxBy } from '../statistics';
import type { ReflectionPart, ReflectionRequest, TakeDigest } from '../types';
import { TIPS, type TipGoal } from './catalog';

/** A week and half a day, so that the same weekday counts even at a later hour. */
const MIN_REPEAT_INTERVAL_MS = 7.5 * 24 * 60 * 60 * 1000;
const KIND_SEPARATOR = ':';

/** Matches a quotation that is capitalised only because it opened a sentence. */
const SENTENCE_CASE_PATTERN = /^“(?!I\b)[A-Z]/;
/** Tells the reader that a general tip is not about the pattern above it. */
const GENERAL_TIP_PREFIX = 'For a change, ';

/** Goals whose tips also help with a goal, closest first. */
const RELATED_GOALS: Partial<Record<TipGoal, TipGoal[]>> = {
  slower_pace: ['more_pauses', 'calm_opening', 'shorter_sentences'],
  faster_pace: ['fewer_gaps'],
  calm_opening: ['slower_pace'],
  more_pauses: ['shorter_sentences', 'slower_pace'],
  fewer_gaps: ['faster_pace'],
  fewer_fillers: ['shorter_sentences', 'more_pauses'],
  fewer_ums: ['fewer_gaps', 'more_pauses'],
  varied_energy: ['varied_pitch'],
  varied_pitch: ['varied_energy'],
  shorter_sentences: ['more_pauses'],
};

type TipSubject = Pick<PatternObservation, 'goal' | 'tipQuote'>;

function listTips({ goal, tipQuote }: TipSubject): ReflectionPart[] {
  const canQuote = tipQuote !== undefined && !SENTENCE_CASE_PATTERN.test(tipQuote);
  return TIPS[goal].flatMap((template, index) => {
    if (!canQuote && template.includes(QUOTE_PLACEHOLDER)) return [];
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
    lastUse &&
    Date.parse(request.createdAt) - Date.parse(lastUse.createdAt) < MIN_REPEAT_INTERVAL_MS;
  return isRecent ? null : tip;
}

/** A fresh tip for the subject's goal or a related one, or else the oldest general tip. */
export function selectTip(subject: TipSubject, request: ReflectionRequest): ReflectionPart {
  const relatedSubjects = (RELATED_GOALS[subject.goal] ?? []).map((goal) => ({ goal }));
  for (const candidate of [subject, ...relatedSubjects]) {
    const tip = findFreshTip(candidate, request);
    if (tip) return tip;
  }
  const { tip } = findLeastRecentTip({ goal: 'general' }, request);
  return {
    ...tip,
    text: GENERAL_TIP_PREFIX + tip.text.charAt(0).toLowerCase() + tip.text.slice(1),
  };
}
