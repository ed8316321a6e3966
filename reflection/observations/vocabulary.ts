import { formatTimes } from '../format';
import { isCutOff } from '../measurements';
import { findLargestGroup, findMaxBy } from '../statistics';
import {
  createWordRange,
  findKeywordIndices,
  findPhrases,
  getRangeKey,
  isKeyword,
  parsePhrases,
} from '../text/phrases';
import { quoteEnding, quoteRange, quoteRepeated } from '../text/quotes';
import { computeWeight } from './collect';
import type { Observation, ObservationContext } from './types';

const MIN_REPEATED_WORD_COUNT = 3;
const REPEATED_PHRASE_WORD_COUNT = 3;
const EDGE_WORD_COUNT = 15;
const LONG_WORD_PATTERN = /^[a-z]{12,20}$/;
const MIN_PRONOUN_COUNT = 7;
const MIN_PRONOUN_RATIO = 4;

const SINGULAR_PRONOUNS = parsePhrases("i, i'm, i've, i'll, i'd");
const PLURAL_PRONOUNS = parsePhrases("we, we're, we've, we'll, we'd");

export function observeRepeatedWord({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const indices = findLargestGroup(findKeywordIndices(words), (index) => words[index].normalized);
  if (indices.length < MIN_REPEATED_WORD_COUNT) return null;
  const { text, momentSec } = quoteRepeated(analysis, indices.map(createWordRange));
  const times = formatTimes(indices.length);
  return {
    kind: 'repeated_word',
    topic: 'vocabulary',
    weight: computeWeight(indices.length, 4, 9),
    momentSec,
    statements: [
      `one word ran through this take: you said ${text} ${times}`,
      `the word ${text} was on your mind, coming up ${times}`,
      `if this take had a title, it might be ${text}: you said it ${times}`,
    ],
    effects: [],
  };
}

/** A three-word phrase, ending on a keyword, that returns later in the take. */
export function observeRepeatedPhrase({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const ranges = findKeywordIndices(words)
    .map((index) => ({ startIndex: index + 1 - REPEATED_PHRASE_WORD_COUNT, endIndex: index + 1 }))
    .filter(
      ({ startIndex }) =>
        startIndex >= 0 &&
        words[startIndex].trailingPunctuation + words[startIndex + 1].trailingPunctuation === '',
    )
    .filter(({ startIndex }) => isKeyword(words[startIndex]) || isKeyword(words[startIndex + 1]));
  const uses = findLargestGroup(ranges, (range) => getRangeKey(words, range));
  // Repeats that lie close together are a restart.
  if (uses.length < 2 || uses[1].startIndex - uses[0].endIndex < EDGE_WORD_COUNT) return null;
  const { text, momentSec } = quoteRepeated(analysis, uses);
  const times = formatTimes(uses.length);
  return {
    kind: 'repeated_phrase',
    topic: 'vocabulary',
    weight: computeWeight(uses.length, 1.5, 4),
    momentSec,
    statements: [
      `you said ${text} ${times}, almost like a refrain`,
      `the same three words, ${text}, came round ${times}`,
    ],
    effects: [],
  };
}

/** A keyword that appears in the opening and the closing, and nowhere between. */
export function observeRepeatedOpeningWord({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  if (words.length < 4 * EDGE_WORD_COUNT || isCutOff(analysis)) return null;
  const normalizedWords = words.map(({ normalized }) => normalized);
  const [closingIndex] = words
    .slice(0, EDGE_WORD_COUNT)
    .filter(isKeyword)
    .map(({ normalized }) => normalizedWords.indexOf(normalized, EDGE_WORD_COUNT))
    .filter((index) => index >= words.length - EDGE_WORD_COUNT);
  if (closingIndex === undefined) return null;
  const { text, momentSec } = quoteRange(analysis, createWordRange(closingIndex));
  return {
    kind: 'repeated_opening_word',
    topic: 'vocabulary',
    weight: 0.75,
    momentSec,
    statements: [
      `you came full circle: ${text} is in both your opening and your close`,
      `the word ${text} from your opening came back just before the end`,
    ],
    effects: [],
  };
}

export function observeLongestWord({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const word = findMaxBy(words, ({ normalized }) =>
    /[-&.]/.test(normalized) ? 0 : normalized.length,
  );
  if (!word || !LONG_WORD_PATTERN.test(word.normalized)) return null;
  const { text, momentSec } = quoteRange(analysis, createWordRange(words.indexOf(word)));
  return {
    kind: 'longest_word',
    topic: 'vocabulary',
    weight: 0.35,
    momentSec,
    statements: [
      `you worked in the word ${text}, all ${word.normalized.length} letters of it`,
      `no word in this take was longer than ${text}`,
    ],
    effects: [],
  };
}

export function observePointOfView({ analysis }: ObservationContext): Observation | null {
  const singular = findPhrases(analysis.words, SINGULAR_PRONOUNS);
  const plural = findPhrases(analysis.words, PLURAL_PRONOUNS);
  if (plural.length < MIN_PRONOUN_COUNT || plural.length < MIN_PRONOUN_RATIO * singular.length)
    return null;
  const barePronouns = plural.filter((range) => getRangeKey(analysis.words, range) === 'we');
  const { text, momentSec } = quoteRepeated(
    analysis,
    barePronouns.length > 0 ? barePronouns : plural,
  );
  const times = formatTimes(plural.length);
  return {
    kind: 'point_of_view',
    topic: 'audience',
    weight: computeWeight(plural.length, MIN_PRONOUN_COUNT, 25),
    momentSec,
    statements: [
      `you told this as a team story, speaking as ${text} ${times}`,
      `you spoke as ${text} ${times}, and hardly ever just for yourself`,
    ],
    effects: [],
  };
}

/** Applies to every transcript, so that a device reflection can always quote its speaker. */
export function observeFinalWords({ analysis }: ObservationContext): Observation {
  const { text, momentSec } = quoteEnding(analysis);
  return {
    kind: 'final_words',
    topic: 'closing',
    weight: 0.1,
    momentSec,
    statements: [
      `the last words on the recording are ${text}`,
      `one prompt led you all the way to ${text}`,
    ],
    effects: [],
  };
}
