import { findHindiFillerSpelling, HINDI_FILLER_RULES } from '@/analysis/text/hindiFillerUsage';
import { isFillerLike } from '@/analysis/text/likeUsage';
import { isFillerSo } from '@/analysis/text/soUsage';
import { createWordContext, type WordContext } from '@/analysis/text/wordContext';
import { isFillerYouKnow } from '@/analysis/text/youKnowUsage';
import type { FillerMatch, Language, Token } from '@/analysis/types';

/** A word that may be a filler. Without `isFiller`, every use counts. */
interface Candidate {
  filler: string;
  wordCount: number;
  isFiller?: (context: WordContext, spelling: string) => boolean;
}

const UM_PATTERN = /^(u+h*m+|erm+|उम्म?)$/;
const UH_PATTERN = /^(u+h+|er|उह)$/;
/** Hindi recognisers write English words in Devanagari. */
const YOU_KNOW_SPELLINGS = new Map([
  ['you', 'know'],
  ['यू', 'नो'],
]);
const ENGLISH_CANDIDATES = new Map<string, Candidate>([
  ['basically', { filler: 'basically', wordCount: 1 }],
  ['बेसिकली', { filler: 'basically', wordCount: 1 }],
  ['like', { filler: 'like', wordCount: 1, isFiller: isFillerLike }],
  ['so', { filler: 'so', wordCount: 1, isFiller: isFillerSo }],
]);

function findCandidate(tokens: Token[], index: number, language: Language): Candidate | null {
  const { normalized: word, trailingPunctuation } = tokens[index];
  const englishCandidate = ENGLISH_CANDIDATES.get(word);
  if (englishCandidate) return englishCandidate;
  if (UM_PATTERN.test(word)) return { filler: 'um', wordCount: 1 };
  // "the ER" is a noun.
  if (UH_PATTERN.test(word) && !(word === 'er' && tokens[index - 1]?.normalized === 'the')) {
    return { filler: 'uh', wordCount: 1 };
  }
  const nextWord = tokens[index + 1]?.normalized ?? '';
  if (trailingPunctuation === '' && YOU_KNOW_SPELLINGS.get(word) === nextWord) {
    return { filler: 'you know', wordCount: 2, isFiller: isFillerYouKnow };
  }
  const hindiFiller = language === 'hinglish' ? findHindiFillerSpelling(word) : null;
  return (
    hindiFiller && { filler: hindiFiller, wordCount: 1, isFiller: HINDI_FILLER_RULES[hindiFiller] }
  );
}

/** Returns the uses of fillers in `tokens`, in order and without overlap. */
export function detectFillers(tokens: Token[], language: Language): FillerMatch[] {
  const matches: FillerMatch[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    const candidate = findCandidate(tokens, startIndex, language);
    if (!candidate) continue;
    const { filler, wordCount, isFiller } = candidate;
    const endIndex = startIndex + wordCount;
    const spelling = tokens[startIndex].normalized;
    if (!isFiller || isFiller(createWordContext(tokens, startIndex, endIndex), spelling)) {
      matches.push({ filler, startIndex, endIndex });
    }
  }
  return matches;
}
