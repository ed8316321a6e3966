import { HINDI_AUXILIARIES, HINDI_CONJUNCTIONS } from '@/analysis/text/hindiLexicon';
import {
  ARTICLES,
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  INTERJECTIONS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  SUBJECT_CONTRACTIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '@/analysis/text/lexicon';
import type { Analysis } from '@/analysis/types';

import { formatPosition } from '../format';
import { findRestarts } from './disfluencies';
import {
  findPhrases,
  getRangeKey,
  indexPhrases,
  isFunctionWord,
  isKeyword,
  type WordRange,
} from './phrases';

/** An exact substring of the transcript in quotation marks, and when it was said. */
export interface Quote {
  text: string;
  momentSec: number;
}

const MIN_PHRASE_WORD_COUNT = 3;
const MAX_PHRASE_WORD_COUNT = 9;
const MAX_PHRASE_LENGTH = 50;
const MIN_WORD_COUNT_AFTER_MARKER = 2;

const CONJUNCTIONS = createWordSet(COORDINATORS, SUBORDINATORS, HINDI_CONJUNCTIONS);
export const CLAUSE_OPENERS = createWordSet(SUBJECT_PRONOUNS, SUBJECT_CONTRACTIONS, CONJUNCTIONS);
const OBJECT_OPENERS = createWordSet(OBJECT_PRONOUNS, ARTICLES, POSSESSIVES, 'this these all some');
const PHRASE_OPENERS = createWordSet(SUBJECT_PRONOUNS, SUBJECT_CONTRACTIONS, DETERMINERS);

export function quoteRange(
  { transcript, words }: Analysis,
  { startIndex, endIndex }: WordRange,
): Quote {
  const text = transcript?.slice(words[startIndex].startOffset, words[endIndex - 1].endOffset);
  return { text: `“${text}”`, momentSec: words[startIndex].startSec };
}

/** Quotes the first of `ranges`, in lower case when the transcript has that spelling anywhere. */
export function quoteRepeated(analysis: Analysis, ranges: WordRange[]): Quote {
  const { words } = analysis;
  const quote = quoteRange(analysis, ranges[0]);
  const lowerCaseText = quote.text.toLowerCase();
  const phrase = indexPhrases([getRangeKey(words, ranges[0]).split(' ')]);
  const hasLowerCaseUse = findPhrases(words, phrase).some(
    (range) => quoteRange(analysis, range).text === lowerCaseText,
  );
  return hasLowerCaseUse ? { ...quote, text: lowerCaseText } : quote;
}

function fitsPhrase({ words }: Analysis, startIndex: number, endIndex: number): boolean {
  return (
    endIndex - startIndex <= MAX_PHRASE_WORD_COUNT &&
    words[endIndex - 1].endOffset - words[startIndex].startOffset <= MAX_PHRASE_LENGTH
  );
}

/** Returns null for a range that is too short, or too disfluent, to read back to its speaker. */
function quotePhrase(analysis: Analysis, range: WordRange): Quote | null {
  const words = analysis.words.slice(range.startIndex, range.endIndex);
  const hasFiller = analysis.fillerMatches.some(
    ({ startIndex, endIndex }) => startIndex < range.endIndex && endIndex > range.startIndex,
  );
  const isReadable =
    words.length >= MIN_PHRASE_WORD_COUNT &&
    words.some(isKeyword) &&
    !hasFiller &&
    !words.some(({ normalized }) => INTERJECTIONS.has(normalized)) &&
    !words.some((word, index) => word.normalized === words[index - 1]?.normalized) &&
    findRestarts(words).length === 0;
  return isReadable ? quoteRange(analysis, range) : null;
}

/** Whether a quotation that is cut after word `index` ends on a complete phrase. */
function isPhraseEnd({ words }: Analysis, index: number): boolean {
  const [word, next] = [words[index], words[index + 1]];
  if (HINDI_AUXILIARIES.has(word.normalized)) return true;
  if (!isKeyword(word)) return false;
  if (!next || word.trailingPunctuation !== '') return true;
  return isFunctionWord(next) && !OBJECT_OPENERS.has(next.normalized);
}

/** Quotes `marker` and the words after it, up to the end of the clause or of a phrase. */
export function quoteForward(analysis: Analysis, marker: WordRange): Quote | null {
  const { words } = analysis;
  const { startIndex } = marker;
  let endIndex = startIndex;
  for (let index = marker.endIndex; index < words.length; index++) {
    if (!fitsPhrase(analysis, startIndex, index + 1)) break;
    const previousPunctuation = words[index - 1].trailingPunctuation;
    const isAfterMarkerComma =
      index === marker.endIndex &&
      previousPunctuation === ',' &&
      !ARTICLES.has(words[index - 1].normalized);
    if (previousPunctuation !== '' && !isAfterMarkerComma) break;
    if (endIndex > startIndex && CONJUNCTIONS.has(words[index].normalized)) break;
    const endsSentence = /[.?।]/.test(words[index].trailingPunctuation);
    if (endsSentence || isPhraseEnd(analysis, index)) endIndex = index + 1;
    const startsNewClause = CLAUSE_OPENERS.has(words[index + 1]?.normalized);
    if (startsNewClause && endIndex === index + 1 && endIndex - startIndex > MIN_PHRASE_WORD_COUNT)
      break;
  }
  const hasContent = endIndex - marker.endIndex >= MIN_WORD_COUNT_AFTER_MARKER;
  return hasContent ? quotePhrase(analysis, { startIndex, endIndex }) : null;
}

/** Quotes the clause that ends at `endIndex` or, when that is too long, its last phrase. */
export function quoteBackward(analysis: Analysis, endIndex: number): Quote | null {
  const { words } = analysis;
  let phraseQuote: Quote | null = null;
  for (let index = endIndex - 1; index >= 0 && fitsPhrase(analysis, index, endIndex); index--) {
    const previous = words[index - 1];
    const isClauseStart = !previous || previous.trailingPunctuation !== '';
    const startsSubject =
      COORDINATORS.has(previous?.normalized) && SUBJECT_PRONOUNS.has(words[index].normalized);
    if (isClauseStart || startsSubject) {
      const startIndex = COORDINATORS.has(words[index].normalized) ? index + 1 : index;
      return quotePhrase(analysis, { startIndex, endIndex }) ?? phraseQuote;
    }
    if (PHRASE_OPENERS.has(words[index].normalized)) {
      phraseQuote ??= quotePhrase(analysis, { startIndex: index, endIndex });
    }
  }
  return phraseQuote;
}

/** The first of `markers` that starts a readable phrase. */
export function quoteFirstReadable(analysis: Analysis, markers: WordRange[]): Quote | null {
  for (const marker of markers) {
    const quote = quoteForward(analysis, marker);
    if (quote) return quote;
  }
  return null;
}

/** The last phrase of the take, or its last words when they form no readable phrase. */
export function quoteEnding(analysis: Analysis): Quote {
  const { words } = analysis;
  const endIndex = words.length;
  let startIndex = endIndex - 1;
  while (
    endIndex - startIndex < MIN_PHRASE_WORD_COUNT &&
    words[startIndex - 1]?.trailingPunctuation === ''
  )
    startIndex--;
  return quoteBackward(analysis, endIndex) ?? quoteRange(analysis, { startIndex, endIndex });
}

/** The readable phrase that is being spoken at `timeSec`, if there is one. */
function quoteAt(analysis: Analysis, timeSec: number): Quote | null {
  const { words } = analysis;
  const wordIndex = words.findIndex(({ endSec }) => endSec > timeSec);
  if (wordIndex < 0) return null;
  const lastIndex = Math.min(words.length, wordIndex + MAX_PHRASE_WORD_COUNT) - 1;
  for (let index = wordIndex; index <= lastIndex; index++) {
    const quote = isPhraseEnd(analysis, index) ? quoteBackward(analysis, index + 1) : null;
    if (quote && quote.momentSec <= timeSec) return quote;
  }
  return null;
}

/** Names the point `timeSec` by the words around it, or else by its position in the take. */
export function describeLocation(analysis: Analysis, timeSec: number): Quote {
  const quote = quoteAt(analysis, timeSec);
  return quote
    ? { ...quote, text: `around ${quote.text}` }
    : { text: formatPosition(timeSec, analysis.durationSec), momentSec: timeSec };
}
