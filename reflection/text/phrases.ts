import { FUNCTION_WORDS } from '@/analysis/text/hindiLexicon';
import { createWordSet, isNumber } from '@/analysis/text/lexicon';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { Token } from '@/analysis/types';

/** Words `startIndex` (inclusive) to `endIndex` (exclusive). */
export interface WordRange {
  startIndex: number;
  endIndex: number;
}

/** Phrases as word sequences, indexed by their first word. */
export type PhraseIndex = ReadonlyMap<string, readonly (readonly string[])[]>;

const MIN_KEYWORD_LENGTH = 4;

/** Open-class words that are too general to say anything about a take. */
const GENERAL_WORDS = createWordSet(`
  know think mean guess want need like make made makes take took going gone come came comes said say
  says tell told look looks feel feels give gave gets getting doing done have having thing things
  stuff kind sort lots little good great right sure part time times back first second third next last
  terms able seen used using people thank thanks obviously course pretty different however year years`);

export function indexPhrases(phrases: readonly (readonly string[])[]): PhraseIndex {
  const index = new Map<string, (readonly string[])[]>();
  for (const phrase of phrases) index.set(phrase[0], [...(index.get(phrase[0]) ?? []), phrase]);
  return index;
}

/** Indexes comma-separated phrases. Of two that match at one word, the earlier one wins. */
export function parsePhrases(source: string): PhraseIndex {
  return indexPhrases(source.split(',').map((phrase) => phrase.trim().split(/\s+/)));
}

function matchesAt(words: Token[], startIndex: number, phrase: readonly string[]): boolean {
  return phrase.every((expected, offset) => {
    const word = words[startIndex + offset];
    return word?.normalized === expected && (offset === phrase.length - 1 || !isSentenceEnd(word));
  });
}

/** Non-overlapping occurrences of `phrases`, in transcript order. */
export function findPhrases(words: Token[], phrases: PhraseIndex): WordRange[] {
  const ranges: WordRange[] = [];
  for (let index = 0; index < words.length; index++) {
    const candidates = phrases.get(words[index].normalized);
    if (!candidates) continue;
    const startIndex = index;
    const phrase = candidates.find((candidate) => matchesAt(words, startIndex, candidate));
    if (!phrase) continue;
    ranges.push({ startIndex, endIndex: startIndex + phrase.length });
    index += phrase.length - 1;
  }
  return ranges;
}

export function createWordRange(index: number): WordRange {
  return { startIndex: index, endIndex: index + 1 };
}

/** The normalised words of `range`, for comparing ranges. */
export function getRangeKey(words: Token[], { startIndex, endIndex }: WordRange): string {
  return words
    .slice(startIndex, endIndex)
    .map(({ normalized }) => normalized)
    .join(' ');
}

export function isSentenceStart(words: Token[], index: number): boolean {
  return index === 0 || isSentenceEnd(words[index - 1]);
}

export function isFunctionWord({ normalized }: Token): boolean {
  return FUNCTION_WORDS.has(normalized);
}

/** Whether `word` carries enough meaning to be quoted on its own. */
export function isKeyword(word: Token): boolean {
  const { normalized } = word;
  return (
    normalized.length >= MIN_KEYWORD_LENGTH &&
    !isFunctionWord(word) &&
    !GENERAL_WORDS.has(normalized) &&
    !isNumber(normalized)
  );
}

export function findKeywordIndices(words: Token[]): number[] {
  return words.map((_, index) => index).filter((index) => isKeyword(words[index]));
}
