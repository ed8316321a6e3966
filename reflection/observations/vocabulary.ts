import { formatTimes } from '../format';
import { findLargestGroup, findMaxBy } from '../statistics';
import {
  createWordRange,
  findKeywordIndexes,
  findPhrases,
  getRangeKey,
  isKeyword,
  parsePhrases,
} from '../text/phrases';
import { quoteEnding, quoteRange, quoteRepeated } from '../text/quotes';
import { computeWeight } from './collect';
import type { Observation, ObservationContext } from './types';

const MIN_FAVOURITE_COUNT = 3;
const REFRAIN_WORD_COUNT = 3;
const BOOKEND_WORD_COUNT = 15;
const LONG_WORD_PATTERN = /^[a-z]{12,20}$/;
const MIN_PRONOUN_COUNT = 7;
const MIN_PRONOUN_RATIO = 4;

const SINGULAR_PRONOUNS = parsePhrases("i, i'm, i've, i'll, i'd");
const PLURAL_PRONOUNS = parsePhrases("we, we're, we've, we'll, we'd");

export function observeFavouriteWord({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const indexes = findLargestGroup(findKeywordIndexes(words), (index) => words[index].normalized);
  if (indexes.length < MIN_FAVOURITE_COUNT) return null;
  const { text, momentSec } = quoteRepeated(analysis, indexes.map(createWordRange));
  const times = formatTimes(indexes.length);
  return {
    kind: 'favourite_word',
    topic: 'vocabulary',
    weight: computeWeight(indexes.length, 4, 9),
    momentSec,
    statements: [
      `one word kept drawing you back: you said ${text} ${times}`,
      `the word ${text} was clearly on your mind, coming up ${times}`,
      `if this take had a title, it might be ${text}: you said it ${times}`,
    ],
    effects: [],
  };
}

/** A three-word phrase, ending on a keyword, that returns later in the take. */
export function observeRefrain({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const ranges = findKeywordIndexes(words)
    .map((index) => ({ startIndex: index + 1 - REFRAIN_WORD_COUNT, endIndex: index + 1 }))
    .filter(
      ({ startIndex }) =>
        startIndex >= 0 &&
        words[startIndex].trailingPunctuation + words[startIndex + 1].trailingPunctuation === '',
    )
    .filter(({ startIndex }) => isKeyword(words[startIndex]) || isKeyword(words[startIndex + 1]));
  const uses = findLargestGroup(ranges, (range) => getRangeKey(words, range));
  // Repeats that lie close together are a restart, not a refrain.
  if (uses.length < 2 || uses[1].startIndex - uses[0].endIndex < BOOKEND_WORD_COUNT) return null;
  const { text, momentSec } = quoteRepeated(analysis, uses);
  const times = formatTimes(uses.length);
  return {
    kind: 'refrain',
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
export function observeBookend({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  if (words.length < 4 * BOOKEND_WORD_COUNT) return null;
  const normalizedWords = words.map(({ normalized }) => normalized);
  const [closingIndex] = words
    .slice(0, BOOKEND_WORD_COUNT)
    .filter(isKeyword)
    .map(({ normalized }) => normalizedWords.indexOf(normalized, BOOKEND_WORD_COUNT))
    .filter((index) => index >= words.length - BOOKEND_WORD_COUNT);
  if (closingIndex === undefined) return null;
  const { text, momentSec } = quoteRange(analysis, createWordRange(closingIndex));
  return {
    kind: 'bookend',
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
      `of all the places this could have ended, you arrived at ${text}`,
      `the words you left in the air were ${text}`,
    ],
    effects: [],
  };
}
