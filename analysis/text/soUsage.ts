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
  'not think guess believe if',
);
const TURN_MARKERS = createWordSet(
  INTERJECTIONS,
  'right anyways exactly sure thanks everyone guys',
);
const COMMON_IMPERATIVES = createWordSet('go try take make keep tell say imagine remember please');
const TOPIC_OPENERS = createWordSet(
  QUESTION_WORDS,
  FINITE_AUXILIARIES,
  DETERMINERS,
  SUBORDINATORS,
  `let's let today now first anyway anyways basically hopefully here here's that's there's what's
  yeah yes okay overall maybe eventually finally next sometimes like you for in`,
  COMMON_IMPERATIVES,
);
const OPINION_VERBS = createWordSet('mean guess think feel believe say');
/** Words between "I" and a verb of opinion: "I really think", "I would say". */
const OPINION_MODIFIERS = createWordSet(PREVERBAL_ADVERBS, "would wouldn't do don't");
/** Words that show "that" to be a pronoun or a determiner: "so that was it", "so that day". */
const DEMONSTRATIVE_FOLLOWERS = createWordSet(
  FINITE_AUXILIARIES,
  PREVERBAL_ADVERBS,
  'means makes made brings sounds kind sort day night year time way one',
);
/** Words that "so" completes: "I hope so", "an hour or so". */
const PRO_FORM_PRECEDERS = createWordSet('hope suppose say said or');
const MAX_FRAGMENT_WORD_COUNT = 4;
const CLAUSE_MARKERS = createWordSet(SUBJECT_PRONOUNS, SUBJECT_CONTRACTIONS, FINITE_AUXILIARIES);
const CONJUNCTIONS = createWordSet('and but');

/** "so far", "so many people", "so that we can". */
function startsIdiom({ next, secondNext, hasPunctuationAfter }: WordContext): boolean {
  if (hasPunctuationAfter) return false;
  const startsPurposeClause = next === 'that' && !DEMONSTRATIVE_FOLLOWERS.has(secondNext);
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

/** "spoilers so I ...": the few words before "so" hold no clause that could have a result. */
function followsFragment({ precedingWords }: WordContext): boolean {
  return (
    precedingWords.length <= MAX_FRAGMENT_WORD_COUNT &&
    !precedingWords.some((word) => CLAUSE_MARKERS.has(word))
  );
}

/** "so I think", "so I really feel", "so I'd say". */
function precedesOpinion({ next, followingWords }: WordContext): boolean {
  const verb = followingWords.slice(1).find((word) => !OPINION_MODIFIERS.has(word)) ?? '';
  return (next === 'i' || next === "i'd") && OPINION_VERBS.has(verb);
}

/**
 * Decides without punctuation. A result clause usually has a personal subject ("it rained so we
 * left"), whereas a new sentence follows a turn marker, opens a topic or repeats an earlier "so".
 */
function impliesSentenceStart(context: WordContext): boolean {
  const { previous, next, precedingWords } = context;
  if (PRO_FORM_PRECEDERS.has(previous)) return false;
  if (INTENSIFIER_PRECEDERS.has(previous) && !precedesClause(context)) return false;
  if (TURN_MARKERS.has(previous) || TOPIC_OPENERS.has(next)) return true;
  if (!precedesClause(context)) return false;
  if (followsFragment(context)) return true;
  return precedingWords.includes('so') || precedesOpinion(context);
}

export function isFillerSo(context: WordContext): boolean {
  if (startsIdiom(context) || followsConjunction(context)) return false;
  if (context.isSentenceInitial) return true;
  return context.isUnpunctuated && impliesSentenceStart(context);
}
