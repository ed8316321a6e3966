/** Counts the clauses inside an English clause, and detects run-ons while doing so. */
import {
  ARTICLES,
  BE_FORMS,
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  INDEFINITE_PRONOUNS,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '@/analysis/text/lexicon';
import { findSubjectAt, isAdverb, skipAdverbs } from '@/reflection/rewrites/english/subject';
import {
  CAUSATIVE_VERBS,
  findVerb,
  isPastForm,
  takesClause,
} from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import { getWord } from '@/reflection/rewrites/words';

const REQUIRED_CLAUSE_MARKERS = createWordSet(
  QUESTION_WORDS,
  'because if unless although whether whereas',
);
/** Words that a clause may follow directly: "the way we work", "faster than I thought". */
export const OPTIONAL_CLAUSE_MARKERS = createWordSet(
  SUBORDINATORS,
  INDEFINITE_PRONOUNS,
  'that than as like before after sure glad thing things way reason all else whatever',
);
/** Forms that are neither nouns nor participles. */
const FINITE_ONLY_VERBS = createWordSet(`
  went came took gave saw knew grew became began seems makes gives takes gets goes comes says feels
  helps means keeps wants happens becomes likes`);
/** The verbs before a stranded "like", as in "what it would be like". */
const COMPARISON_ENDINGS = createWordSet('be been');
const OBJECT_ONLY_VERBS = createWordSet('pay buy get take use try need want like love keep');
const INFINITIVE_MARKERS = createWordSet(
  FINITE_AUXILIARIES,
  SUBJECT_CONTRACTIONS,
  'to gonna wanna gotta',
);

function findVerbOfPronoun(words: Word[], index: number): number | null {
  const head = findSubjectAt(words, index);
  if (!/^(you|it)$/.test(getWord(words, index))) return head?.verbIndex ?? index;
  // In "it lets you see", "you" is an object.
  const isObject = CAUSATIVE_VERBS.has(findVerb(getWord(words, index - 1))?.base ?? '');
  const isFinite = head && (!isObject || FINITE_AUXILIARIES.has(getWord(words, head.verbIndex)));
  return isFinite ? head.verbIndex : null;
}

/** "to have", "will not do", "has always had". */
function continuesVerbGroup(words: Word[], index: number): boolean {
  let previousIndex = index - 1;
  while (isAdverb(getWord(words, previousIndex)) || getWord(words, previousIndex) === 'not')
    previousIndex--;
  return (
    /^(have|had|do)$/.test(getWord(words, index)) &&
    INFINITIVE_MARKERS.has(getWord(words, previousIndex))
  );
}

/** Returns the index of the finite verb of a clause that first shows at `index`, or null. */
function findFiniteVerb(words: Word[], index: number): number | null {
  const word = getWord(words, index);
  if (SUBJECT_PRONOUNS.has(word) || SUBJECT_CONTRACTIONS.has(word) || word === "let's")
    return findVerbOfPronoun(words, index);
  if (FINITE_ONLY_VERBS.has(word) || (word === 'let' && getWord(words, index + 1) === 'me'))
    return index;
  if (FINITE_AUXILIARIES.has(word)) return continuesVerbGroup(words, index) ? null : index;
  const followsClauseTakingVerb =
    takesClause(getWord(words, index - 1)) || getWord(words, index - 1) === 'that';
  const head =
    followsClauseTakingVerb ||
    (DETERMINERS.has(word) && word !== 'that' && SUBORDINATORS.has(getWord(words, index - 1)))
      ? findSubjectAt(words, index)
      : null;
  return head?.verbIndex ?? null;
}

/** "how" and "what" open an object, so after a noun they start a separate question. */
function startsSeparateQuestion(words: Word[], index: number): boolean {
  const previous = getWord(words, index - 1);
  const takesObject =
    findVerb(previous) !== null ||
    BE_FORMS.has(previous) ||
    PREPOSITIONS.has(previous) ||
    SUBJECT_CONTRACTIONS.has(previous) ||
    /^(me|you|them|us|and|or|sure|idea|exactly|just)$/.test(previous);
  return /^(how|what)$/.test(getWord(words, index)) && !takesObject;
}

/** True when the marker at `index` needs no subject: "how to", "because of", "who cares". */
function isMarkerResolved(words: Word[], index: number): boolean {
  const next = getWord(words, skipAdverbs(words, index + 1));
  if (FINITE_ONLY_VERBS.has(next)) return false;
  return next === 'to' || next === 'of' || findVerb(next) !== null || isPastForm(next);
}

/** "like that", "doing that", "a while": the marker at `index` ends a phrase. */
export function isNounUse(words: Word[], index: number): boolean {
  const [previous, word] = [getWord(words, index - 1), getWord(words, index)];
  if (word === 'while') return previous === 'a';
  if (word === 'like') return COMPARISON_ENDINGS.has(previous);
  const isObject =
    (PREPOSITIONS.has(previous) && previous !== 'despite') ||
    /^(do|did|doing|done)$/.test(previous) ||
    OBJECT_ONLY_VERBS.has(findVerb(previous)?.base ?? '');
  return word === 'that' && isObject;
}

function allowsClauseAfter(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (isNounUse(words, index)) return false;
  if (!takesClause(word) && !OPTIONAL_CLAUSE_MARKERS.has(word)) return false;
  return (
    findSubjectAt(words, index + 1) !== null ||
    (word === 'that' && findFiniteVerb(words, index + 1) !== null)
  );
}

/**
 * Counts the finite verbs after `verbIndex`. Returns null when one has no word that introduces it
 * (a run-on) or when a word such as "which" has no verb (an abandoned clause).
 */
export function countEmbeddedClauses(words: Word[], verbIndex: number): number | null {
  let clauseCount = 0;
  let isClauseAllowed = takesClause(getWord(words, verbIndex));
  let isClauseRequired = false;
  for (let index = verbIndex + 1; index < words.length; index++) {
    const finiteVerbIndex = findFiniteVerb(words, index);
    if (finiteVerbIndex !== null) {
      const isCoordinated = /^(and|but|or)$/.test(getWord(words, index - 1));
      if (!isClauseAllowed && !isCoordinated) return null;
      clauseCount++;
      index = finiteVerbIndex;
      isClauseAllowed = takesClause(getWord(words, index));
      isClauseRequired = false;
    } else if (REQUIRED_CLAUSE_MARKERS.has(getWord(words, index))) {
      if (isClauseRequired || startsSeparateQuestion(words, index)) return null;
      isClauseRequired = !isMarkerResolved(words, index);
      isClauseAllowed = isClauseRequired;
    } else {
      isClauseAllowed ||= allowsClauseAfter(words, index);
      isClauseRequired ||=
        getWord(words, index) === 'that' && ARTICLES.has(getWord(words, index + 1));
    }
  }
  return isClauseRequired ? null : clauseCount;
}
