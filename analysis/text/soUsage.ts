/** Tells the sentence-opening filler "so" from the intensifier and the connective. */
import {
  BE_CONTRACTIONS,
  BE_FORMS,
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  INTERJECTIONS,
  PREVERBAL_ADVERBS,
  QUESTION_WORDS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '@/analysis/text/lexicon';
import type { WordContext } from '@/analysis/text/wordContext';

const IDIOM_CONTINUATIONS = createWordSet('far much many long often few little forth called');
const INTENSIFIER_PRECEDERS = createWordSet(
  BE_FORMS,
  BE_CONTRACTIONS,
  PREVERBAL_ADVERBS,
  'not think hope guess suppose believe say if or',
);
const TURN_MARKERS = createWordSet(
  INTERJECTIONS,
  'right anyways exactly sure thanks everyone guys',
);
const TOPIC_OPENERS = createWordSet(
  QUESTION_WORDS,
  FINITE_AUXILIARIES,
  DETERMINERS,
  SUBORDINATORS,
  `let's let today now first anyway anyways basically hopefully here here's that's there's what's
  tell imagine you for in`,
);
const OPINION_VERBS = createWordSet('mean guess think');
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

/** True when the next word can open a clause, unlike the adjective of "so tired". */
function precedesClause({ next }: WordContext): boolean {
  return SUBJECT_PRONOUNS.has(next) || SUBJECT_CONTRACTIONS.has(next);
}

/**
 * Decides without punctuation. A result clause usually has a personal subject ("it rained so we
 * left"), whereas a new sentence follows a turn marker, opens a topic or repeats an earlier "so".
 */
function impliesSentenceStart(context: WordContext): boolean {
  const { previous, next, secondNext, precedingWords } = context;
  if (INTENSIFIER_PRECEDERS.has(previous) && !precedesClause(context)) return false;
  if (TURN_MARKERS.has(previous) || TOPIC_OPENERS.has(next)) return true;
  if (!precedesClause(context)) return false;
  return precedingWords.includes('so') || (next === 'i' && OPINION_VERBS.has(secondNext));
}

export function isFillerSo(context: WordContext): boolean {
  if (startsIdiom(context) || followsConjunction(context)) return false;
  if (context.isSentenceInitial) return true;
  return context.isUnpunctuated && impliesSentenceStart(context);
}
