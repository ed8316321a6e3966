/** Signs that an unpunctuated English clause runs into another sentence or ends too early. */
import {
  ARTICLES,
  createWordSet,
  DETERMINERS,
  isNumber,
  OBJECT_PRONOUNS,
  POSSESSIVES,
} from '@/analysis/text/lexicon';
import { findClauseHead, isFrontedAdverbial } from '@/reflection/rewrites/english/subject';
import { isTimePhrase } from '@/reflection/rewrites/english/timePhrases';
import {
  CAUSATIVE_VERBS,
  findVerb,
  isPastForm,
  NOUN_LIKE_VERBS,
} from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import { getLastWord, getWord, isContentWord } from '@/reflection/rewrites/words';

const NOUN_PHRASE_STARTS = createWordSet(ARTICLES, 'my our your their');
const SENTENCE_ADVERBS = createWordSet(
  'now then first otherwise instead honestly actually maybe plus right see',
);
/** Words that take a noun phrase directly, as a preposition does. */
const NOUN_PHRASE_PRECEDERS = createWordSet('half twice worth past times');
const REPEAT_DISTANCES = [1, 2];
const RELATIVE_HEAD_WORD_COUNT = 5;

/** A verb form is a noun after a determiner or a possessive: "the order", "tomorrow's order". */
export function isNounAt(words: Word[], index: number): boolean {
  const [previous, word] = [getWord(words, index - 1), getWord(words, index)];
  if (!isContentWord(word) || word.endsWith('ly')) return false;
  const followsDeterminer =
    ARTICLES.has(previous) || POSSESSIVES.has(previous) || /^.{4,}'s$/.test(previous);
  return followsDeterminer || !(findVerb(word) || isPastForm(word) || word.endsWith('ing'));
}

/** "... good coffee try it", "... the order the chef": a new predicate or subject after a noun. */
function mayStartSentence(words: Word[], index: number): boolean {
  const [previous, word, next] = [-1, 0, 1].map((offset) => getWord(words, index + offset));
  if (!isNounAt(words, index - 1) && !/^(it|them|me)$/.test(previous)) return false;
  if (SENTENCE_ADVERBS.has(word)) return next !== '';
  if (NOUN_PHRASE_STARTS.has(word)) {
    // In "ten minutes a day", the article means "per".
    const isRate = word === 'a' && /^(day|night|week|month|year|lot|bit|little)$/.test(next);
    return !isRate && !OBJECT_PRONOUNS.has(previous) && !NOUN_PHRASE_PRECEDERS.has(previous);
  }
  if (word === 'this' || word === 'that')
    return isNounAt(words, index + 1) && !isTimePhrase(`${word} ${next}`);
  // In "it helps me relax", the pronoun is the subject of a bare infinitive.
  if (CAUSATIVE_VERBS.has(findVerb(getWord(words, index - 2))?.base ?? '')) return false;
  const verb = findVerb(word);
  if (!verb || verb.form === 'gerund' || verb.form === 'participle') return false;
  const hasObject = DETERMINERS.has(next) || OBJECT_PRONOUNS.has(next) || isNumber(next);
  return hasObject || !NOUN_LIKE_VERBS.has(verb.base);
}

/** "brilliant genuinely brilliant": the speaker restated a word. */
function isRestated(words: Word[], index: number): boolean {
  const word = getWord(words, index);
  return (
    isContentWord(word) &&
    REPEAT_DISTANCES.some((distance) => getWord(words, index - distance) === word)
  );
}

/** Counts the positions after the verb of `words` where a boundary may have been missed. */
export function countPossibleBoundaries(words: Word[]): number {
  const verbIndex = findClauseHead(words)?.verbIndex ?? 0;
  return words.filter(
    (_, index) =>
      index > verbIndex + 1 && (mayStartSentence(words, index) || isRestated(words, index)),
  ).length;
}

/**
 * True when the end of `words` may belong to the next clause, as an adverbial ("... last year | I
 * quit") or as the head of a relative clause ("... the range | we provided").
 */
export function hasAmbiguousEnding(words: Word[]): boolean {
  const endsInAdverbial = words.some((_, index) => isFrontedAdverbial(words, index, words.length));
  const endsInDefiniteNoun =
    isContentWord(getLastWord(words)) &&
    words
      .slice(-RELATIVE_HEAD_WORD_COUNT)
      .some(({ normalized }) => /^(the|every|all|any)$/.test(normalized));
  return endsInAdverbial || endsInDefiniteNoun;
}
