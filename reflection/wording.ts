import { capitalizeText } from './format';
import type { Observation, Selection } from './observations/types';
import type { Reflection, ReflectionPart, ReflectionRequest } from './types';

/** A sentence drops its effect clause rather than exceed this length. */
export const MAX_TEXT_LENGTH = 130;

type ObservedRole = keyof Selection;
type ObservedParts = Pick<Reflection, ObservedRole>;

/** Every statement and effect pair, ordered so that consecutive sentences differ in statement. */
function listSentences({ statements, effects }: Observation, isConcise: boolean): string[] {
  const usedEffects = isConcise ? [] : effects;
  const sentences = new Set<string>();
  for (let offset = 0; offset < Math.max(1, usedEffects.length); offset++) {
    statements.forEach((statement, index) => {
      const effect = usedEffects[(index + offset) % usedEffects.length];
      const sentence = `${statement}, ${effect}.`;
      const hasRoom = effect !== undefined && sentence.length <= MAX_TEXT_LENGTH;
      sentences.add(capitalizeText(hasRoom ? sentence : `${statement}.`));
    });
  }
  return [...sentences];
}

/** The wordings of one part, least recently used first. */
function listParts(
  observation: Observation,
  role: ObservedRole,
  request: ReflectionRequest,
): ReflectionPart[] {
  const { kind, momentSec } = observation;
  const earlierParts = request.history.map(({ reflection }) => reflection[role]);
  const getAge = (text: string): number => {
    const index = earlierParts.findIndex((part) => part.text === text);
    return index < 0 ? earlierParts.length : index;
  };
  // The rotation varies the template when the quotations differ and every text is therefore new.
  const sentences = listSentences(observation, request.styleHint === 'concise');
  const rotation = earlierParts.filter((part) => part.kind === kind).length % sentences.length;
  return [...sentences.slice(rotation), ...sentences.slice(0, rotation)]
    .map((text, index) => ({ text, index, age: getAge(text) }))
    .sort((first, second) => second.age - first.age || first.index - second.index)
    .map(({ text }) => ({ kind, text, momentSec }));
}

function joinTexts({ worked, pattern, surprise }: ObservedParts): string {
  return [worked.text, pattern.text, surprise.text].join('\n');
}

/** Words the three observed parts so that, with `tip`, they repeat no reflection in the history. */
export function renderSelection(
  selection: Selection,
  tip: ReflectionPart,
  request: ReflectionRequest,
): ObservedParts {
  const usedCombinations = new Set(
    request.history
      .filter(({ reflection }) => reflection.tryNext.text === tip.text)
      .map(({ reflection }) => joinTexts(reflection)),
  );
  const workedParts = listParts(selection.worked, 'worked', request);
  const patternParts = listParts(selection.pattern, 'pattern', request);
  const surpriseParts = listParts(selection.surprise, 'surprise', request);
  for (const pattern of patternParts) {
    for (const worked of workedParts) {
      for (const surprise of surpriseParts) {
        const parts = { worked, pattern, surprise };
        if (!usedCombinations.has(joinTexts(parts))) return parts;
      }
    }
  }
  return { worked: workedParts[0], pattern: patternParts[0], surprise: surpriseParts[0] };
}
