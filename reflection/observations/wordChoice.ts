import { createWordSet } from '@/analysis/text/lexicon';
import type { Analysis } from '@/analysis/types';

import { formatCount, formatTimes } from '../format';
import { findLargestGroup, findMaxBy } from '../statistics';
import { findHedges, findRestarts } from '../text/disfluencies';
import {
  createWordRange,
  findPhrases,
  getRangeKey,
  isSentenceStart,
  parsePhrases,
  type WordRange,
} from '../text/phrases';
import { quoteForward, quoteRange, quoteRepeated } from '../text/quotes';
import { computeWeight } from './collect';
import type { ObservationContext, PatternObservation } from './types';

const MIN_HEDGE_COUNT = 3;
const MIN_RESTART_COUNT = 3;
const MIN_INTENSIFIER_COUNT = 4;
const MIN_VAGUE_COUNT = 4;
const MIN_CHAINED_COUNT = 4;
const MIN_SENTENCE_COUNT = 5;
const MIN_LONG_SENTENCE_WORD_COUNT = 38;
const MIN_LONG_SENTENCE_COMMA_COUNT = 3;

const INTENSIFIERS = parsePhrases(`really, very, actually, just, literally, obviously, honestly,
  definitely, totally, absolutely, certainly, of course, bahut, bohot, बहुत`);
const VAGUE_WORDS = parsePhrases(
  'things, stuff, something, whatever, and so on, and all that, wagairah, वगैरह',
);
const CONNECTORS = parsePhrases('and then, and so, and, aur phir, aur, और फिर, और');
const CHAINED_SUBJECTS = createWordSet("i we it they he she you i'm we're it's we've i've that's");

function findMostRepeated({ words }: Analysis, ranges: WordRange[]): WordRange[] {
  return findLargestGroup(ranges, (range) => getRangeKey(words, range));
}

export function observeHedges({ analysis }: ObservationContext): PatternObservation | null {
  const hedges = findHedges(analysis.words);
  if (hedges.length < MIN_HEDGE_COUNT) return null;
  const repeated = findMostRepeated(analysis, hedges);
  const { text, momentSec } = quoteRepeated(analysis, repeated);
  const subject = repeated.length === hedges.length ? text : `words like ${text}`;
  const times = formatTimes(hedges.length);
  return {
    kind: 'hedges',
    topic: 'certainty',
    goal: 'fewer_hedges',
    tipQuote: text,
    weight: computeWeight(hedges.length, 2, 8),
    momentSec,
    statements: [
      `you softened a point with ${subject} ${times}`,
      `you cushioned what you said with ${subject} ${times}`,
    ],
    effects: [
      'which can sound less sure than you are',
      'so your firm views and your guesses can sound alike',
    ],
  };
}

export function observeRestarts({ analysis }: ObservationContext): PatternObservation | null {
  const restarts = findRestarts(analysis.words);
  const longest = findMaxBy(restarts, ({ startIndex, endIndex }) => endIndex - startIndex);
  if (!longest || restarts.length < MIN_RESTART_COUNT) return null;
  const { text, momentSec } = quoteRange(analysis, longest);
  return {
    kind: 'restarts',
    topic: 'fluency',
    goal: 'fewer_restarts',
    weight: computeWeight(restarts.length, 2, 9),
    momentSec,
    statements: [
      `you doubled back ${formatTimes(restarts.length)}, as in ${text}`,
      `${formatCount(restarts.length)} phrases took a second run-up, like ${text}`,
    ],
    effects: [
      'which happens when the words set off before the thought',
      'where a beat of silence would buy the same time',
    ],
  };
}

export function observeRepeatedIntensifier({
  analysis,
}: ObservationContext): PatternObservation | null {
  const uses = findMostRepeated(analysis, findPhrases(analysis.words, INTENSIFIERS));
  if (uses.length < MIN_INTENSIFIER_COUNT) return null;
  const { text, momentSec } = quoteRepeated(analysis, uses);
  const times = formatTimes(uses.length);
  return {
    kind: 'repeated_intensifier',
    topic: 'fillers',
    goal: 'varied_words',
    tipQuote: text,
    weight: computeWeight(uses.length, 3, 9),
    momentSec,
    statements: [`you leaned on ${text} ${times}`, `you came back to ${text} ${times}`],
    effects: [
      'and it does a little less each time',
      'though the words around it could carry the point alone',
    ],
  };
}

export function observeVagueWords({ analysis }: ObservationContext): PatternObservation | null {
  const uses = findPhrases(analysis.words, VAGUE_WORDS);
  if (uses.length < MIN_VAGUE_COUNT) return null;
  const { text, momentSec } = quoteRepeated(analysis, findMostRepeated(analysis, uses));
  const times = formatTimes(uses.length);
  return {
    kind: 'vague_words',
    topic: 'detail',
    goal: 'concrete_example',
    weight: computeWeight(uses.length, MIN_VAGUE_COUNT, 10),
    momentSec,
    statements: [
      `general words like ${text} came up ${times}`,
      `you used a catch-all such as ${text} ${times}`,
    ],
    effects: [
      'and each is a spot where a real detail could go',
      'which leaves a listener with less to picture',
    ],
  };
}

/** Counts "and" only where it joins clauses, not where it joins the items of a list. */
export function observeChainedClauses({ analysis }: ObservationContext): PatternObservation | null {
  const { words } = analysis;
  const links = findPhrases(words, CONNECTORS).filter(
    ({ startIndex, endIndex }) =>
      endIndex - startIndex > 1 ||
      isSentenceStart(words, startIndex) ||
      CHAINED_SUBJECTS.has(words[endIndex]?.normalized),
  );
  const linksPerMin = links.length / (analysis.durationSec / 60);
  if (links.length < MIN_CHAINED_COUNT || linksPerMin < MIN_CHAINED_COUNT) return null;
  const firstWords = links.map(({ startIndex }) => ({ startIndex, endIndex: startIndex + 1 }));
  const uses = findMostRepeated(analysis, firstWords);
  const { text, momentSec } = quoteRepeated(analysis, uses);
  return {
    kind: 'chained_clauses',
    topic: 'structure',
    goal: 'shorter_sentences',
    weight: computeWeight(linksPerMin, MIN_CHAINED_COUNT, 11),
    momentSec,
    statements: [
      `you hooked one thought to the next with ${text} ${formatTimes(uses.length)}`,
      `${formatCount(uses.length)} of your thoughts were joined on with ${text}`,
    ],
    effects: [
      'so separate points can sound like one long one',
      'where a full stop would let each one land',
    ],
  };
}

/** Applies only to a transcript that is punctuated throughout. */
export function observeLongSentence({ analysis }: ObservationContext): PatternObservation | null {
  const { words } = analysis;
  const startIndices = words
    .map((_, index) => index)
    .filter((index) => isSentenceStart(words, index));
  const sentences = startIndices.map((startIndex, index) => ({
    startIndex,
    wordCount: (startIndices[index + 1] ?? words.length) - startIndex,
  }));
  const longest = findMaxBy(sentences, ({ wordCount }) => wordCount);
  if (
    !longest ||
    sentences.length < MIN_SENTENCE_COUNT ||
    longest.wordCount < MIN_LONG_SENTENCE_WORD_COUNT
  )
    return null;
  // Without commas, the recogniser has more likely missed a full stop.
  const commaCount = words
    .slice(longest.startIndex, longest.startIndex + longest.wordCount)
    .filter((word) => word.trailingPunctuation === ',').length;
  if (commaCount < MIN_LONG_SENTENCE_COMMA_COUNT) return null;
  const quote = quoteForward(analysis, createWordRange(longest.startIndex));
  if (!quote) return null;
  return {
    kind: 'long_sentence',
    topic: 'structure',
    goal: 'shorter_sentences',
    weight: 0.45,
    momentSec: quote.momentSec,
    statements: [
      `the sentence starting ${quote.text} ran to ${longest.wordCount} words`,
      `one sentence, from ${quote.text}, went on for ${longest.wordCount} words`,
    ],
    effects: ['which is a lot to hold in mind', 'and it could easily be two'],
  };
}
