import { createWordSet, INTERJECTIONS } from '@/analysis/text/lexicon';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { Token } from '@/analysis/types';

/** The neighbours of a filler candidate. A word in another sentence is the empty string. */
export interface WordContext {
  previous: string;
  secondPrevious: string;
  next: string;
  secondNext: string;
  /** Up to `LOOKBEHIND_WORD_COUNT` earlier words of the sentence, nearest first. */
  precedingWords: string[];
  /** Up to `LOOKAHEAD_WORD_COUNT` later words of the sentence, nearest first. */
  followingWords: string[];
  hasPunctuationBefore: boolean;
  hasPunctuationAfter: boolean;
  /** True when only interjections and fillers precede the candidate in its sentence. */
  isSentenceInitial: boolean;
  /** True when no word near the candidate has punctuation, so its absence is no evidence. */
  isUnpunctuated: boolean;
}

const LOOKBEHIND_WORD_COUNT = 16;
const LOOKAHEAD_WORD_COUNT = 4;
const PUNCTUATION_WINDOW_WORD_COUNT = 40;
const SENTENCE_OPENERS = createWordSet(
  INTERJECTIONS,
  'so like right anyways hi hello hey basically arre arey अरे',
);

function collectPrecedingWords(tokens: Token[], startIndex: number): string[] {
  const words: string[] = [];
  const firstIndex = Math.max(0, startIndex - LOOKBEHIND_WORD_COUNT);
  for (let index = startIndex - 1; index >= firstIndex && !isSentenceEnd(tokens[index]); index--) {
    words.push(tokens[index].normalized);
  }
  return words;
}

function collectFollowingWords(tokens: Token[], endIndex: number): string[] {
  const words: string[] = [];
  const stopIndex = Math.min(tokens.length, endIndex + LOOKAHEAD_WORD_COUNT);
  for (let index = endIndex; index < stopIndex && !isSentenceEnd(tokens[index - 1]); index++) {
    words.push(tokens[index].normalized);
  }
  return words;
}

function hasPunctuationNear(tokens: Token[], index: number): boolean {
  const firstIndex = Math.max(0, index - PUNCTUATION_WINDOW_WORD_COUNT);
  return tokens
    .slice(firstIndex, index + PUNCTUATION_WINDOW_WORD_COUNT)
    .some((token) => token.trailingPunctuation !== '' && token.trailingPunctuation !== '-');
}

/** Describes the surroundings of tokens `startIndex` (inclusive) to `endIndex` (exclusive). */
export function createWordContext(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
): WordContext {
  const precedingWords = collectPrecedingWords(tokens, startIndex);
  const followingWords = collectFollowingWords(tokens, endIndex);
  return {
    previous: precedingWords[0] ?? '',
    secondPrevious: precedingWords[1] ?? '',
    next: followingWords[0] ?? '',
    secondNext: followingWords[1] ?? '',
    precedingWords,
    followingWords,
    hasPunctuationBefore: startIndex > 0 && tokens[startIndex - 1].trailingPunctuation !== '',
    hasPunctuationAfter: tokens[endIndex - 1].trailingPunctuation !== '',
    isSentenceInitial: precedingWords.every((word) => SENTENCE_OPENERS.has(word)),
    isUnpunctuated: !hasPunctuationNear(tokens, startIndex),
  };
}

export function isSetOffByCommas(context: WordContext): boolean {
  return context.hasPunctuationBefore && context.hasPunctuationAfter;
}
