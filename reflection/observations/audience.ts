import { FINITE_AUXILIARIES, QUESTION_WORDS } from '@/analysis/text/lexicon';
import type { Analysis } from '@/analysis/types';

import { findPhrases, isSentenceStart, parsePhrases, type WordRange } from '../text/phrases';
import { quoteFirstReadable, quoteRange } from '../text/quotes';
import { computeWeight } from './collect';
import { MIN_WORD_COUNT_FOR_ABSENCE } from './content';
import type { Observation, ObservationContext, PatternObservation } from './types';

const QUESTION_MARKERS = parsePhrases(`have you ever, did you know, what if, what would you,
  when did you last, why not, kya aapne, kya tumne, क्या आपने`);
const LISTENER_WORDS = parsePhrases(`you, your, you'll, you're, you've, you'd, aap, aapko, aapka,
  tum, tumhe, tumhara, आप, आपको, तुम`);

const MIN_ADDRESS_COUNT = 5;
const MAX_QUESTION_WORD_COUNT = 10;

/** A short sentence that opens as a question and ends in a question mark; not a tag like "right?". */
function findPunctuatedQuestion({ words }: Analysis): WordRange | null {
  let startIndex = 0;
  for (let index = 0; index < words.length; index++) {
    if (isSentenceStart(words, index)) startIndex = index;
    if (!words[index].trailingPunctuation.includes('?')) continue;
    const wordCount = index + 1 - startIndex;
    const opener = words[startIndex].normalized;
    const opensQuestion = QUESTION_WORDS.has(opener) || FINITE_AUXILIARIES.has(opener);
    if (opensQuestion && wordCount >= 3 && wordCount <= MAX_QUESTION_WORD_COUNT)
      return { startIndex, endIndex: index + 1 };
  }
  return null;
}

export function observeQuestion({ analysis }: ObservationContext): Observation | null {
  const range = findPunctuatedQuestion(analysis);
  const quote = range
    ? quoteRange(analysis, range)
    : quoteFirstReadable(analysis, findPhrases(analysis.words, QUESTION_MARKERS));
  if (!quote) return null;
  return {
    kind: 'question',
    topic: 'audience',
    weight: 0.76,
    momentSec: quote.momentSec,
    statements: [`you asked ${quote.text}`, `you raised a question with ${quote.text}`],
    effects: [
      'which gets a listener thinking along with you',
      'and a question makes people lean in',
    ],
  };
}

/** Second-person words outside "you know" and "thank you". */
function findListenerWords({ words }: Analysis): WordRange[] {
  return findPhrases(words, LISTENER_WORDS).filter(
    ({ startIndex }) =>
      words[startIndex + 1]?.normalized !== 'know' && words[startIndex - 1]?.normalized !== 'thank',
  );
}

export function observeDirectAddress({ analysis }: ObservationContext): Observation | null {
  const uses = findListenerWords(analysis);
  if (uses.length < MIN_ADDRESS_COUNT) return null;
  // An object, as in "for you to decide", does not start a phrase that reads well alone.
  const phraseStarts = uses.filter(({ startIndex }) => {
    const [word, next] = analysis.words.slice(startIndex, startIndex + 2);
    return (
      word.normalized !== 'you' ||
      isSentenceStart(analysis.words, startIndex) ||
      FINITE_AUXILIARIES.has(next?.normalized)
    );
  });
  const quote = quoteFirstReadable(analysis, phraseStarts);
  if (!quote) return null;
  return {
    kind: 'direct_address',
    topic: 'audience',
    weight: computeWeight(uses.length, MIN_ADDRESS_COUNT, 20),
    momentSec: quote.momentSec,
    statements: [
      `you spoke straight to your listener, as in ${quote.text}`,
      `you kept addressing your listener, with lines like ${quote.text}`,
    ],
    effects: ['which makes it a conversation', 'so it felt meant for them'],
  };
}

export function observeMissingAddress({
  analysis,
  prompt,
}: ObservationContext): PatternObservation | null {
  if (prompt?.kind !== 'persuade' || analysis.words.length < MIN_WORD_COUNT_FOR_ABSENCE)
    return null;
  if (findListenerWords(analysis).length > 0) return null;
  return {
    kind: 'missing_address',
    topic: 'audience',
    goal: 'direct_address',
    weight: 0.6,
    momentSec: null,
    statements: [
      'you made your case without speaking to your listener directly',
      'we didn’t hear you address the person you were persuading',
    ],
    effects: [
      'so they have to work out what’s in it for them',
      'and people move more readily when it’s about them',
    ],
  };
}
