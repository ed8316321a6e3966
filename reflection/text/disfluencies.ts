import {
  createWordSet,
  DETERMINERS,
  ENGLISH_FUNCTION_WORDS,
  HEDGE_PHRASES,
  INTERJECTIONS,
} from '@/analysis/text/lexicon';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { Token } from '@/analysis/types';

import { findPhrases, indexPhrases, isFunctionWord, type WordRange } from './phrases';

const HEDGES = indexPhrases(HEDGE_PHRASES);
/** After these, "kind of" and "sort of" mean "type of". */
const TYPE_MODIFIERS = createWordSet(
  DETERMINERS,
  'what which same different one right wrong best new',
);
/** Doubling these is grammatical or deliberate. */
const DOUBLED_WORDS = createWordSet(
  INTERJECTIONS,
  'that had is do very really so no never many much more you it her',
);
const MAX_RESTART_WORD_COUNT = 3;

export function findHedges(words: Token[]): WordRange[] {
  return findPhrases(words, HEDGES).filter(({ startIndex }) => {
    const isTypeNoun = ['kind', 'sort'].includes(words[startIndex].normalized);
    return !(isTypeNoun && TYPE_MODIFIERS.has(words[startIndex - 1]?.normalized));
  });
}

function isRestartAt(words: Token[], startIndex: number, wordCount: number): boolean {
  for (let index = startIndex; index < startIndex + wordCount; index++) {
    if (words[index].normalized !== words[index + wordCount]?.normalized) return false;
    if (isSentenceEnd(words[index])) return false;
  }
  const first = words[startIndex];
  // Hindi doubles single words for meaning ("kya kya"), so only English ones count.
  if (wordCount > 1)
    return isFunctionWord(first) && first.normalized !== words[startIndex + 1].normalized;
  return ENGLISH_FUNCTION_WORDS.has(first.normalized) && !DOUBLED_WORDS.has(first.normalized);
}

/** Immediate repetitions such as "we we" and "for the for the", each spanning every repeat. */
export function findRestarts(words: Token[]): WordRange[] {
  const restarts: WordRange[] = [];
  for (let index = 0; index < words.length; index++) {
    for (let wordCount = 1; wordCount <= MAX_RESTART_WORD_COUNT; wordCount++) {
      if (words[index].normalized !== words[index + wordCount]?.normalized) continue;
      let lastRepeatIndex = index;
      while (isRestartAt(words, lastRepeatIndex, wordCount)) lastRepeatIndex += wordCount;
      if (lastRepeatIndex === index) continue;
      restarts.push({ startIndex: index, endIndex: lastRepeatIndex + wordCount });
      index = lastRepeatIndex + wordCount - 1;
      break;
    }
  }
  return restarts;
}
