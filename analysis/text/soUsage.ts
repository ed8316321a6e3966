/** Tells the sentence-opening filler "so" from the intensifier and the connective. */
import {
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  INTERJECTIONS,
  QUESTION_WORDS,
} from '@/analysis/text/lexicon';
import type { WordContext } from '@/analysis/text/wordContext';

const IDIOM_CONTINUATIONS = createWordSet('far much many long often few little forth called');
const PRO_FORM_VERBS = createWordSet(
  'think hope guess suppose believe do did doing say said if or',
);
const TURN_MARKERS = createWordSet('yeah yes yep okay ok alright right well anyway anyways');
const TOPIC_OPENERS = createWordSet(
  QUESTION_WORDS,
  FINITE_AUXILIARIES,
  "let's let today first anyway anyways basically here here's this tell imagine what's",
);
const CONJUNCTIONS = createWordSet('and but');

/** "so far", "so many people", "so that we can". */
function startsIdiom({ next, secondNext, hasPunctuationAfter }: WordContext): boolean {
  if (hasPunctuationAfter) return false;
  const startsPurposeClause =
    next === 'that' &&
    (DETERMINERS.has(secondNext) || /^(i|you|he|she|it|we|they|people)$/.test(secondNext));
  return IDIOM_CONTINUATIONS.has(next) || startsPurposeClause;
}

/** "and so", "and, um, so": the "so" belongs to a connective. */
function followsConjunction({ precedingWords }: WordContext): boolean {
  return CONJUNCTIONS.has(precedingWords.find((word) => !/^(um|uh|so)$/.test(word)) ?? '');
}

/** Without punctuation, a marker before "so" or a new topic after it implies a sentence start. */
function impliesSentenceStart({ previous, next }: WordContext): boolean {
  if (PRO_FORM_VERBS.has(previous)) return false;
  return TURN_MARKERS.has(previous) || INTERJECTIONS.has(previous) || TOPIC_OPENERS.has(next);
}

export function isFillerSo(context: WordContext): boolean {
  if (startsIdiom(context) || followsConjunction(context)) return false;
  if (context.isSentenceInitial) return true;
  return context.isUnpunctuated && impliesSentenceStart(context);
}
