/** Accepts only English clauses that are complete, and free of restarts and run-ons. */
import { HINDI_FUNCTION_WORDS } from '@/analysis/text/hindiLexicon';
import {
  ARTICLES,
  BE_FORMS,
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  ENGLISH_FUNCTION_WORDS,
  FINITE_AUXILIARIES,
  FINITE_BE_FORMS,
  INDEFINITE_PRONOUNS,
  INTERJECTIONS,
  MODALS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '@/analysis/text/lexicon';
import {
  findClauseHead,
  findSubjectAt,
  isAdverb,
  skipAdverbs,
} from '@/reflection/rewrites/english/subject';
import {
  findVerb,
  INTRANSITIVE_VERBS,
  isPastForm,
  takesClause,
} from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import { getWord, hasComma, isContentWord } from '@/reflection/rewrites/words';

const MAX_EMBEDDED_CLAUSE_COUNT = 2;
const MAX_LIST_ITEM_WORD_COUNT = 4;
const HINDI_HOMOGRAPHS = createWordSet('main use log sab ham par hum me');
const CLAUSE_FINAL_WORDS = createWordSet(
  OBJECT_PRONOUNS,
  INDEFINITE_PRONOUNS,
  `this that these those here there now too again more less much well out up off down around outside
  inside yet else myself yourself himself herself itself ourselves themselves mine yours okay`,
);
const PRENOMINAL_ADJECTIVE_PATTERN =
  /^(big|small|little|good|great|bad|new|old|nice|long|short|real|whole|same|only|first|last|next|best|main|different|certain|high|low|\w+(ous|ful|ical|able|est))$/;
const REQUIRED_CLAUSE_MARKERS = createWordSet(
  QUESTION_WORDS,
  'because if unless although whether whereas while',
);
const OPTIONAL_CLAUSE_MARKERS = createWordSet(
  SUBORDINATORS,
  INDEFINITE_PRONOUNS,
  'that than as like before after sure glad thing things way reason all whatever',
);
const NOUN_MARKERS = createWordSet(ARTICLES, 'my your our their its');
const INVALID_AFTER_NOUN_MARKER = createWordSet(
  NOUN_MARKERS,
  POSSESSIVES,
  SUBJECT_PRONOUNS,
  SUBJECT_CONTRACTIONS,
  FINITE_AUXILIARIES,
  COORDINATORS,
  QUESTION_WORDS,
  'of to in for with at on from that this these those there some',
);
const STRICT_PREPOSITIONS = createWordSet('of for with from at into');
const INVALID_AFTER_PREPOSITION = createWordSet(
  STRICT_PREPOSITIONS,
  COORDINATORS,
  SUBJECT_CONTRACTIONS,
  'i we he she they to in',
);
const FINITE_ONLY_VERBS = createWordSet(`
  went came took gave saw knew grew became began seems makes gives takes gets goes comes says
  feels helps means keeps wants happens`);
const COMMA_FOLLOWERS = createWordSet('especially particularly including even not');

function isForeignWord(word: string): boolean {
  return HINDI_FUNCTION_WORDS.has(word) && !HINDI_HOMOGRAPHS.has(word);
}

function isStrayInterjection(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  if (word === 'well' || word === 'okay')
    return !/^(as|very|really|pretty|is|was|it's|are|did|went)$/.test(getWord(words, index - 1));
  const isDiscourseYouKnow = word === 'you' && getWord(words, index + 1) === 'know';
  return INTERJECTIONS.has(word) || isDiscourseYouKnow || word === 'cause' || word === 'yknow';
}

/** Detects the join of a restart, such as "the a", "of we" or "is was". */
function isInvalidPair(word: string, next: string): boolean {
  if (word === next) return word !== 'very' && word !== 'had';
  if (NOUN_MARKERS.has(word)) return INVALID_AFTER_NOUN_MARKER.has(next);
  if (STRICT_PREPOSITIONS.has(word)) return INVALID_AFTER_PREPOSITION.has(next);
  if (COORDINATORS.has(word)) return COORDINATORS.has(next);
  const isVerb = FINITE_AUXILIARIES.has(word) || SUBJECT_CONTRACTIONS.has(word);
  const isRestart =
    FINITE_BE_FORMS.has(next) ||
    MODALS.has(next) ||
    SUBJECT_CONTRACTIONS.has(next) ||
    /^(i|we|he|she|they|and|or|but)$/.test(next);
  return (isVerb || word === 'to') && isRestart;
}

/** A comma is expected only after a fronted adverbial, in a list, or before "especially". */
function isExpectedComma(words: Word[], index: number): boolean {
  if (!isContentWord(getWord(words, index))) return false;
  if (COMMA_FOLLOWERS.has(getWord(words, index + 1))) return true;
  const item = words.slice(index + 1, index + 2 + MAX_LIST_ITEM_WORD_COUNT);
  const conjunctionIndex = item.findIndex(({ normalized }) => /^(and|or)$/.test(normalized));
  return (
    conjunctionIndex >= 0 &&
    item
      .slice(0, conjunctionIndex)
      .every(({ normalized }) => isContentWord(normalized) || DETERMINERS.has(normalized))
  );
}

function hasCompleteEnding(words: Word[]): boolean {
  const lastIndex = words.length - 1;
  const last = getWord(words, lastIndex);
  const previous = getWord(words, lastIndex - 1);
  if (ENGLISH_FUNCTION_WORDS.has(last) || last.endsWith("n't")) {
    const endsInComplementizer =
      last === 'that' && !PREPOSITIONS.has(previous) && !/^(do|did|doing)$/.test(previous);
    return CLAUSE_FINAL_WORDS.has(last) && !endsInComplementizer;
  }
  if (DETERMINERS.has(previous))
    return !PRENOMINAL_ADJECTIVE_PATTERN.test(last) && !isPastForm(last);
  if (previous === 'i' && /^(think|guess)$/.test(last)) return words.length > 4;
  const verb = findVerb(last);
  if (!verb || INTRANSITIVE_VERBS.has(verb.base)) return !/^(pretty|kind|sort|able)$/.test(last);
  const isPassive = BE_FORMS.has(previous) && isPastForm(last);
  const isCompoundNoun =
    isContentWord(previous) && /^(base|thirdPerson)$/.test(verb.form) && !takesClause(last);
  return isPassive || isCompoundNoun;
}

/** Returns the index of the finite verb of a clause that begins, or is first visible, at `index`. */
function findLaterFiniteVerb(words: Word[], index: number): number | null {
  const word = getWord(words, index);
  if (SUBJECT_PRONOUNS.has(word) || SUBJECT_CONTRACTIONS.has(word) || word === "let's") {
    const head = findSubjectAt(words, index);
    const isObject =
      /^(you|it)$/.test(word) &&
      findVerb(getWord(words, head?.verbIndex ?? -1))?.form === 'base' &&
      /^(let|make|help)$/.test(findVerb(getWord(words, index - 1))?.base ?? '');
    if (head) return isObject ? null : head.verbIndex;
    return /^(you|it)$/.test(word) ? null : index;
  }
  if (FINITE_ONLY_VERBS.has(word)) return index;
  if (!FINITE_AUXILIARIES.has(word)) return null;
  let previousIndex = index - 1;
  while (isAdverb(getWord(words, previousIndex)) || getWord(words, previousIndex) === 'not')
    previousIndex--;
  const previous = getWord(words, previousIndex);
  const continuesVerbGroup =
    /^(to|gonna|wanna|gotta)$/.test(previous) ||
    FINITE_AUXILIARIES.has(previous) ||
    SUBJECT_CONTRACTIONS.has(previous);
  return continuesVerbGroup && /^(have|had|do)$/.test(word) ? null : index;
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
    const word = getWord(words, index);
    const laterVerbIndex = findLaterFiniteVerb(words, index);
    if (laterVerbIndex !== null) {
      const sharesSubject = /^(and|but|or)$/.test(getWord(words, index - 1));
      if (!isClauseAllowed && !sharesSubject) return null;
      clauseCount++;
      index = laterVerbIndex;
      isClauseAllowed = takesClause(getWord(words, index));
      isClauseRequired = false;
    } else if (REQUIRED_CLAUSE_MARKERS.has(word)) {
      if (isClauseRequired) return null;
      const nextIndex = skipAdverbs(words, index + 1);
      const next = getWord(words, nextIndex);
      const isResolved =
        next === 'to' || next === 'of' || findVerb(next) !== null || isPastForm(next);
      isClauseRequired = !isResolved;
      isClauseAllowed = !isResolved || FINITE_ONLY_VERBS.has(next);
    } else if (takesClause(word) || OPTIONAL_CLAUSE_MARKERS.has(word)) {
      const next = getWord(words, index + 1);
      isClauseAllowed ||=
        findSubjectAt(words, index + 1) !== null ||
        (word === 'that' && findLaterFiniteVerb(words, index + 1) !== null && next !== '');
    }
  }
  return isClauseRequired ? null : clauseCount;
}

export function isCompleteClause(words: Word[]): boolean {
  const head = findClauseHead(words);
  if (!head || !hasCompleteEnding(words)) return false;
  const hasDefect = words.some((word, index) => {
    if (isForeignWord(word.normalized) || isStrayInterjection(words, index)) return true;
    if (index === words.length - 1) return false;
    if (isInvalidPair(word.normalized, getWord(words, index + 1))) return true;
    return hasComma(word) && index !== head.subjectIndex - 1 && !isExpectedComma(words, index);
  });
  if (hasDefect) return false;
  return (countEmbeddedClauses(words, head.verbIndex) ?? Infinity) <= MAX_EMBEDDED_CLAUSE_COUNT;
}
