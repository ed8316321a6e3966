/** Removes fillers, cut-off words and repeats, and normalises the case of what remains. */
import { detectFillers } from '@/analysis/text/fillers';
import { FUNCTION_WORDS, HINDI_AUXILIARIES } from '@/analysis/text/hindiLexicon';
import {
  BE_CONTRACTIONS,
  BE_FORMS,
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  FINITE_AUXILIARIES,
  isNumber,
  PREPOSITIONS,
} from '@/analysis/text/lexicon';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { Language, Token } from '@/analysis/types';
import { findVerb } from '@/reflection/rewrites/english/verbs';
import type { Word } from '@/reflection/rewrites/types';
import { followsDisfluency, getWord, hasComma, isContentWord } from '@/reflection/rewrites/words';

const MAX_REPEAT_WORD_COUNT = 4;
const LITERAL_I_MEAN_PRECEDERS = createWordSet('what do if that');
const LITERAL_I_MEAN_FOLLOWERS = createWordSet('to by business what no');
/** Words whose doubling is grammatical: "had had", "very very", Hindi "apna apna". */
const DOUBLING_WORDS = createWordSet(
  'had that very many apna apni apne kya kuch saath अपना अपनी अपने क्या कुछ साथ',
);
const PHRASE_CONTINUATIONS = createWordSet(PREPOSITIONS, FINITE_AUXILIARIES, COORDINATORS, 'that');
const PHRASE_ENDINGS = createWordSet('it me him them us there here now too again');
const COMMON_SENTENCE_STARTS = createWordSet(`
  people last next first second third today tomorrow yesterday tonight one two three four five
  however overall later good things life time money kids children public social
  kal aaj roz har wahan yahan subah shaam raat pichhle pichle agle bachpan ghar sabse bas`);
const COMMON_NOUN_PATTERN = /^.{3,}(ing|ies|ers|ents|ions?|ness|ment|ity|ally|tly|ely)$/;
const APPROXIMATOR = { text: 'about', normalized: 'about', trailingPunctuation: '' };
const FULL_FORMS = new Map([
  ['gonna', 'going to'],
  ['wanna', 'want to'],
  ['cuz', 'because'],
]);

function isParentheticalIMean(tokens: Token[], index: number): boolean {
  if (getWord(tokens, index) !== 'i' || getWord(tokens, index + 1) !== 'mean') return false;
  if (LITERAL_I_MEAN_PRECEDERS.has(getWord(tokens, index - 1))) return false;
  const meanToken = tokens[index + 1];
  const next = getWord(tokens, index + 2);
  const isLiteral = LITERAL_I_MEAN_FOLLOWERS.has(next) || next === 'it' || next === 'that';
  return hasComma(meanToken) || (!isSentenceEnd(meanToken) && !isLiteral);
}

/** "I mean", "frankly speaking". */
function startsTwoWordAside(tokens: Token[], index: number): boolean {
  const isStanceMarker =
    getWord(tokens, index + 1) === 'speaking' &&
    /^(frankly|honestly)$/.test(getWord(tokens, index));
  return isStanceMarker || isParentheticalIMean(tokens, index);
}

/** "ex- exist": a hyphenated start of the next word. */
function isCutOffWord(tokens: Token[], index: number): boolean {
  const { trailingPunctuation, normalized } = tokens[index];
  return trailingPunctuation.startsWith('-') && getWord(tokens, index + 1).startsWith(normalized);
}

/** In "like ten minutes", the filler means "about". */
function isApproximation(tokens: Token[], index: number): boolean {
  const previous = getWord(tokens, index - 1);
  if (getWord(tokens, index) !== 'like' || /^(about|around|an?|the|this|these)$/.test(previous))
    return false;
  const numberIndex = getWord(tokens, index + 1) === 'a' ? index + 2 : index + 1;
  return isNumber(getWord(tokens, numberIndex));
}

/** Removing "like" from "it is like the sun" or "teams like ours" would change the claim. */
function mayBeComparison(tokens: Token[], index: number): boolean {
  if (index === 0 || tokens[index - 1].trailingPunctuation !== '' || hasComma(tokens[index]))
    return false;
  const [previous, next] = [getWord(tokens, index - 1), getWord(tokens, index + 1)];
  if (BE_FORMS.has(previous) || BE_CONTRACTIONS.has(previous))
    return DETERMINERS.has(next) && !isApproximation(tokens, index);
  return isContentWord(previous) && previous.endsWith('s') && findVerb(previous) === null;
}

function findFillerIndexes(tokens: Token[], language: Language): Set<number> {
  const indexes = new Set<number>();
  for (const { filler, startIndex, endIndex } of detectFillers(tokens, language)) {
    if (filler !== 'like' || !mayBeComparison(tokens, startIndex))
      indexes.add(startIndex).add(endIndex - 1);
  }
  tokens.forEach((_, index) => {
    if (startsTwoWordAside(tokens, index)) indexes.add(index).add(index + 1);
    else if (isCutOffWord(tokens, index)) indexes.add(index);
  });
  return indexes;
}

/** True when a comma between the two words can only have set off a removed filler. */
function isPhraseInterior(previous: string, next: string): boolean {
  if (PHRASE_CONTINUATIONS.has(next)) return true;
  if (PHRASE_ENDINGS.has(previous) || HINDI_AUXILIARIES.has(previous)) return false;
  return FUNCTION_WORDS.has(previous) || findVerb(previous) !== null;
}

function createWord(token: Token, tokenIndex: number, leadInIndex: number | null): Word {
  return { ...token, tokenIndex, leadInIndex: leadInIndex ?? tokenIndex };
}

function removeFillers(tokens: Token[], language: Language): Word[] {
  const fillerIndexes = findFillerIndexes(tokens, language);
  const words: Word[] = [];
  let leadInIndex: number | null = null;
  tokens.forEach((token, index) => {
    const previous = words.length > 0 ? words[words.length - 1] : null;
    if (!fillerIndexes.has(index)) {
      const followsFiller = leadInIndex !== null;
      if (
        followsFiller &&
        previous &&
        hasComma(previous) &&
        isPhraseInterior(previous.normalized, token.normalized)
      ) {
        previous.trailingPunctuation = '';
      }
      words.push(createWord(token, index, leadInIndex));
      leadInIndex = null;
    } else if (isApproximation(tokens, index)) {
      words.push(createWord({ ...token, ...APPROXIMATOR }, index, leadInIndex));
      if (previous && hasComma(previous)) previous.trailingPunctuation = '';
      leadInIndex = null;
    } else if (isSentenceEnd(token)) {
      if (previous && !isSentenceEnd(previous)) previous.trailingPunctuation = '.';
      leadInIndex = null;
    } else {
      // The fillers "so" and "toh" open a sentence, also where the transcript has no punctuation.
      if (/^(so|toh|तो)$/.test(token.normalized) && previous?.trailingPunctuation === '')
        previous.trailingPunctuation = '.';
      // A dash after a filler marks a restart, which the next stage must still see.
      if (
        previous &&
        /[–—-]/.test(token.trailingPunctuation) &&
        !isCutOffWord(tokens, index) &&
        !isSentenceEnd(previous)
      )
        previous.trailingPunctuation = '—';
      leadInIndex ??= index;
    }
  });
  return words;
}

/** A single content word or number is repeated on purpose: "dheere dheere", "fifty fifty". */
function isRepeat(words: Word[], startIndex: number, wordCount: number): boolean {
  for (let index = startIndex; index < startIndex + wordCount; index++) {
    const word = words[index];
    if (word.normalized !== getWord(words, index + wordCount)) return false;
    if (isSentenceEnd(word) || isNumber(word.normalized)) return false;
  }
  const firstWord = words[startIndex].normalized;
  if (wordCount > 1) return true;
  // "what it is is a tool" has two verbs.
  if (firstWord === 'is' && getWord(words, startIndex - 2) === 'what') return false;
  if (DOUBLING_WORDS.has(firstWord)) {
    const isInterrupted = hasComma(words[startIndex]) || followsDisfluency(words[startIndex + 1]);
    return firstWord === 'that' && isInterrupted;
  }
  return FUNCTION_WORDS.has(firstWord) || firstWord.includes("'");
}

function findRepeatWordCount(words: Word[], startIndex: number): number {
  for (let wordCount = 1; wordCount <= MAX_REPEAT_WORD_COUNT; wordCount++) {
    if (isRepeat(words, startIndex, wordCount)) return wordCount;
  }
  return 0;
}

/** Keeps the last copy of each repeated phrase. */
function removeRepeats(words: Word[]): Word[] {
  const keptWords: Word[] = [];
  let index = 0;
  while (index < words.length) {
    const repeatWordCount = findRepeatWordCount(words, index);
    if (repeatWordCount === 0) keptWords.push(words[index]);
    else words[index + repeatWordCount].leadInIndex = words[index].leadInIndex;
    index += Math.max(1, repeatWordCount);
  }
  return keptWords;
}

/** Returns the spelling that `word` has in the middle of a sentence. */
function getMedialSpelling(
  word: Word,
  lowerCaseWords: Set<string>,
  isSentenceStart: boolean,
): string {
  const { text, normalized } = word;
  if (/^i('|$)/.test(normalized)) return `I${normalized.slice(1)}`;
  if (lowerCaseWords.size === 0) return normalized;
  const isAcronym = text.length > 1 && text === text.toUpperCase();
  if (isAcronym) return text;
  if (FUNCTION_WORDS.has(normalized) && (isSentenceStart || normalized !== 'may')) {
    return FULL_FORMS.get(normalized) ?? normalized;
  }
  const isCommonWord =
    lowerCaseWords.has(normalized) ||
    COMMON_SENTENCE_STARTS.has(normalized) ||
    COMMON_NOUN_PATTERN.test(normalized) ||
    findVerb(normalized) !== null;
  return isSentenceStart && isCommonWord ? normalized : text;
}

/** Returns the fluent words of `tokens`, each spelled as it would be inside a sentence. */
export function removeDisfluencies(tokens: Token[], language: Language): Word[] {
  const lowerCaseWords = new Set(
    tokens.filter(({ text }) => /^[a-z]/.test(text)).map(({ normalized }) => normalized),
  );
  const words = removeRepeats(removeFillers(tokens, language));
  words.forEach((word, index) => {
    word.text = getMedialSpelling(
      word,
      lowerCaseWords,
      index === 0 || isSentenceEnd(words[index - 1]),
    );
    // These acronyms must not match the pronouns.
    if (word.text === 'IT' || word.text === 'US') word.normalized = word.text;
  });
  return words;
}
