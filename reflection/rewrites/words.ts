/** Queries and rendering for sequences of words. */
import { FUNCTION_WORDS } from '@/analysis/text/hindiLexicon';
import { isNegation } from '@/analysis/text/lexicon';
import type { Token } from '@/analysis/types';
import type { Word } from '@/reflection/rewrites/types';

/** Returns the normalised word at `index`, or the empty string outside `words`. */
export function getWord(words: Token[], index: number): string {
  return index >= 0 && index < words.length ? words[index].normalized : '';
}

export function getLastWord(words: Token[]): string {
  return getWord(words, words.length - 1);
}

export function hasComma(word: Token | undefined): boolean {
  return word?.trailingPunctuation === ',';
}

export function followsDisfluency({ leadInIndex, tokenIndex }: Word): boolean {
  return leadInIndex < tokenIndex;
}

export function containsWord(words: Token[], wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word.normalized));
}

export function containsNegation(words: Token[]): boolean {
  return words.some((word) => isNegation(word.normalized));
}

export function isContentWord(word: string): boolean {
  return word !== '' && !FUNCTION_WORDS.has(word);
}

export function countContentWords(words: Token[]): number {
  return words.filter(({ normalized }) => isContentWord(normalized)).length;
}

/** Returns whether `phrase` occurs in `words` at `startIndex`. */
export function matchesPhrase(
  words: Token[],
  startIndex: number,
  phrase: readonly string[],
): boolean {
  return phrase.every((word, offset) => getWord(words, startIndex + offset) === word);
}

/** Splits each comma-separated phrase of `phraseList` into its words. */
export function createPhrases(phraseList: string): string[][] {
  return phraseList.split(',').map((phrase) => phrase.trim().split(/\s+/));
}

/** Joins `words` with their inner commas and without final punctuation. */
export function renderWords(words: Token[]): string {
  return words
    .map((word, index) =>
      hasComma(word) && index < words.length - 1 ? `${word.text},` : word.text,
    )
    .join(' ');
}

/** Upper-cases the first letter, unless the first word has inner capitals, as "iPhone" has. */
export function capitalizeSentence(text: string): string {
  return /^[a-z]+[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

export function quotePhrase(text: string): string {
  return `“${text}”`;
}

/** Quotes up to three distinct phrases as a list: “a”, “b” and “c”. */
export function quotePhrases(phrases: string[]): string {
  const quoted = [...new Set(phrases)].slice(0, 3).map(quotePhrase);
  const last = quoted.pop() ?? '';
  return quoted.length === 0 ? last : `${quoted.join(', ')} and ${last}`;
}
