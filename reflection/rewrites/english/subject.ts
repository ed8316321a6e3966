/** Finds the subject and the finite verb at the start of an English clause. */
import {
  ARTICLES,
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  INDEFINITE_PRONOUNS,
  isNumber,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  PREPOSITIONS,
  PREVERBAL_ADVERBS,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
} from '@/analysis/text/lexicon';
import { findVerb, isPastForm, NOUN_LIKE_VERBS } from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import { getWord, hasComma, isContentWord } from '@/reflection/rewrites/words';

export interface ClauseHead {
  /** Words before `subjectIndex` are a fronted adverbial, such as "last year". */
  subjectIndex: number;
  /** Equals `subjectIndex` when the verb is contracted onto the subject. */
  verbIndex: number;
  hasPronounSubject: boolean;
}

const MAX_SUBJECT_WORD_COUNT = 8;
const MAX_ADVERBIAL_WORD_COUNT = 6;
const STANDALONE_SUBJECTS = createWordSet(INDEFINITE_PRONOUNS, 'this that these those there');
const PREVERBAL_WORDS = createWordSet(PREVERBAL_ADVERBS, 'all both now then kinda sorta');
const NOUN_PHRASE_LINKS = createWordSet(
  ARTICLES,
  POSSESSIVES,
  // "main" is a function word of Hindi.
  'of in for with at on and most other this these here very main',
);
const OBJECT_STARTS = createWordSet(ARTICLES, 'most many our your me us them');
const DEGREE_WORDS = createWordSet('better best well more less faster hard harder too very');
const NOUN_MODIFIERS = createWordSet(ARTICLES, POSSESSIVES, PREPOSITIONS, 'and');
const SINGLE_WORD_ADVERBIALS = createWordSet(
  PREVERBAL_ADVERBS,
  `then now today tomorrow yesterday tonight first second third next later maybe perhaps hopefully
  obviously unfortunately luckily suddenly recently typically normally currently however overall
  instead otherwise daily nowadays earlier afterwards meanwhile initially`,
);
const ADVERBIAL_STARTS = createWordSet(
  'in on at for during after before over by with from despite last next every',
);

export function isAdverb(word: string): boolean {
  return PREVERBAL_WORDS.has(word) || (/^.{4,}ly$/.test(word) && findVerb(word) === null);
}

/** Returns the index of the first word from `startIndex` that is not an adverb. */
export function skipAdverbs(words: Word[], startIndex: number): number {
  let index = startIndex;
  for (;;) {
    const word = getWord(words, index);
    if (isAdverb(word)) index += 1;
    else if (/^(kind|sort)$/.test(word) && getWord(words, index + 1) === 'of') index += 2;
    else return index;
  }
}

function isPluralNoun(word: string): boolean {
  return /[^su']s$/.test(word) || /^(people|children|men|women|these|those)$/.test(word);
}

/** Returns whether `word` is a finite verb that agrees with a subject of the given number. */
function isFiniteVerb(word: string, isSingular: boolean): boolean {
  if (FINITE_AUXILIARIES.has(word)) return true;
  const form = findVerb(word)?.form;
  if (form === undefined) return isPastForm(word);
  return form === 'past' || form === (isSingular ? 'thirdPerson' : 'base');
}

function findVerbAfterPronoun(words: Word[], subjectIndex: number): number | null {
  const subject = getWord(words, subjectIndex);
  const verbIndex = skipAdverbs(words, subjectIndex + 1);
  const verb = getWord(words, verbIndex);
  // In "these insulated bags", the participle modifies a noun.
  const isListed = FINITE_AUXILIARIES.has(verb) || findVerb(verb) !== null;
  if (DETERMINERS.has(subject) && !isListed) return null;
  if (isFiniteVerb(verb, !/^(i|you|we|they|these|those)$/.test(subject))) return verbIndex;
  // These pronouns are never objects, so the next content word is their verb.
  const isUnlistedVerb = isContentWord(verb) && findVerb(verb) === null && !verb.endsWith('ing');
  return /^(i|we|they|he|she)$/.test(subject) && isUnlistedVerb ? verbIndex : null;
}

/** An unlisted -s form between a singular noun and an object: "the rider possesses the will". */
function isUnlistedThirdPersonVerb(words: Word[], verbIndex: number, noun: string): boolean {
  const verb = getWord(words, verbIndex);
  const hasVerbShape = isContentWord(verb) && isPluralNoun(verb) && !isPluralNoun(noun);
  const precedesObject = OBJECT_STARTS.has(getWord(words, verbIndex + 1));
  return hasVerbShape && precedesObject && findSubjectAt(words, verbIndex + 1) === null;
}

/** Many verb forms are also nouns ("meal plans"), so the words around them must confirm a verb. */
function isVerbAfterNoun(words: Word[], verbIndex: number, noun: string): boolean {
  const [word, next] = [getWord(words, verbIndex), getWord(words, verbIndex + 1)];
  if (FINITE_AUXILIARIES.has(word)) return true;
  const verb = findVerb(word);
  if (!verb && isUnlistedThirdPersonVerb(words, verbIndex, noun)) return true;
  if (word === 'like' || !isFiniteVerb(word, !isPluralNoun(noun))) return false;
  if (FINITE_AUXILIARIES.has(next) || /^(of|by|and)$/.test(next)) return false;
  const hasComplement =
    DETERMINERS.has(next) || OBJECT_PRONOUNS.has(next) || isNumber(next) || DEGREE_WORDS.has(next);
  return (
    hasComplement || (verb !== null && (verb.form === 'past' || !NOUN_LIKE_VERBS.has(verb.base)))
  );
}

function findVerbAfterNounPhrase(words: Word[], subjectIndex: number): number | null {
  const first = getWord(words, subjectIndex);
  const second = getWord(words, subjectIndex + 1);
  // In "sleep is" and "practice makes", the second word shows that the first is a noun.
  const isNoun =
    findVerb(first)?.form === 'gerund' ||
    /^(is|are|was|can|will|should|makes|takes|helps|matters)$/.test(second);
  const isVerb = findVerb(first) !== null && !isNoun;
  if (!DETERMINERS.has(first) && (!isContentWord(first) || isVerb || isAdverb(first))) return null;
  for (let index = subjectIndex; index < subjectIndex + MAX_SUBJECT_WORD_COUNT; index++) {
    const word = getWord(words, index);
    if (word === '' || words[index].trailingPunctuation !== '') return null;
    if (index > subjectIndex && !isContentWord(word) && !NOUN_PHRASE_LINKS.has(word)) return null;
    // In "the first year the roof leaked", the second article starts another phrase.
    if (
      index > subjectIndex &&
      ARTICLES.has(word) &&
      isContentWord(getWord(words, index - 1)) &&
      !getWord(words, index - 1).endsWith('ing')
    )
      return null;
    if (NOUN_MODIFIERS.has(word) || DETERMINERS.has(word) || isNumber(word) || isAdverb(word))
      continue;
    const verbIndex = skipAdverbs(words, index + 1);
    if (isVerbAfterNoun(words, verbIndex, word)) return verbIndex;
  }
  return null;
}

/** Returns the clause head whose subject starts exactly at `subjectIndex`. */
export function findSubjectAt(words: Word[], subjectIndex: number): ClauseHead | null {
  const subject = getWord(words, subjectIndex);
  // In "that the plan works", "that" is a conjunction.
  if (subject === 'that' && DETERMINERS.has(getWord(words, subjectIndex + 1))) return null;
  if (SUBJECT_CONTRACTIONS.has(subject) || subject === "let's") {
    const isQuestion = subject.startsWith('wh');
    return isQuestion ? null : { subjectIndex, verbIndex: subjectIndex, hasPronounSubject: true };
  }
  if (SUBJECT_PRONOUNS.has(subject) || STANDALONE_SUBJECTS.has(subject)) {
    const verbIndex = findVerbAfterPronoun(words, subjectIndex);
    if (verbIndex !== null) return { subjectIndex, verbIndex, hasPronounSubject: true };
  }
  const verbIndex = findVerbAfterNounPhrase(words, subjectIndex);
  return verbIndex === null ? null : { subjectIndex, verbIndex, hasPronounSubject: false };
}

/** Returns whether words `startIndex` to `endIndex` are an adverbial such as "in my first job". */
export function isFrontedAdverbial(words: Word[], startIndex: number, endIndex: number): boolean {
  const phrase = words.slice(startIndex, endIndex).map(({ normalized }) => normalized);
  if (phrase.length === 0 || phrase.length > MAX_ADVERBIAL_WORD_COUNT) return false;
  if (phrase.length === 1) return SINGLE_WORD_ADVERBIALS.has(phrase[0]);
  const text = phrase.join(' ');
  if (
    /^(right now|of course|these days|one day|a lot of (the )?times?|most of the time|this \w+|(\S+ ){2,4}ago)$/.test(
      text,
    )
  )
    return true;
  const isNominal = (word: string): boolean => isContentWord(word) || NOUN_PHRASE_LINKS.has(word);
  return (
    ADVERBIAL_STARTS.has(phrase[0]) &&
    phrase.slice(1).every(isNominal) &&
    isContentWord(phrase[phrase.length - 1])
  );
}

/** Returns the head of a clause that starts at `startIndex`, after any fronted adverbial. */
export function findClauseHead(words: Word[], startIndex = 0): ClauseHead | null {
  const first = getWord(words, startIndex);
  const mayBeAdverbial =
    SINGLE_WORD_ADVERBIALS.has(first) ||
    ADVERBIAL_STARTS.has(first) ||
    isNumber(first) ||
    /^(right|of|these|this|a)$/.test(first);
  const lastSubjectIndex = mayBeAdverbial ? startIndex + MAX_ADVERBIAL_WORD_COUNT : startIndex;
  for (let index = startIndex + 1; index <= lastSubjectIndex; index++) {
    if (!isFrontedAdverbial(words, startIndex, index)) continue;
    const head = findSubjectAt(words, index);
    const isDelimited = hasComma(words[index - 1]) || index === startIndex + 1;
    if (head && (head.hasPronounSubject || isDelimited)) return head;
  }
  return findSubjectAt(words, startIndex);
}
