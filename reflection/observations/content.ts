import { createWordSet, FINITE_AUXILIARIES, isNumber } from '@/analysis/text/lexicon';

import { findPhrases, getRangeKey, isSentenceStart, parsePhrases } from '../text/phrases';
import { quoteFirstReadable, quoteRange } from '../text/quotes';
import type { Observation, ObservationContext, PatternObservation } from './types';

const EXAMPLE_MARKERS = parsePhrases(`for example, for instance, an example, a great example,
  a good example, one time, i remember, last week, last weekend, last month, last summer, yesterday,
  the other day, jaise ki, ek baar, pichhle hafte, pichle hafte, जैसे कि, एक बार`);
const REASON_MARKERS = parsePhrases(`because, the reason, that's why, that is why, which is why,
  which means, as a result, kyunki, kyonki, kyuki, isliye, क्योंकि, इसलिए`);
const CONTRAST_MARKERS = parsePhrases(`on the other hand, instead of, rather than, even though,
  whereas, however, you might think, some people say, jabki, जबकि`);
const IMAGE_MARKERS = parsePhrases(`imagine, picture this, think of it, it's like a, it is like a,
  it was like a, maan lo, maan lijiye, socho, मान लो, सोचो`);
const SIGNPOSTS = parsePhrases(`first of all, firstly, secondly, thirdly, lastly, the first is,
  the second is, the third is, first thing, second thing, third thing, first reason, second reason,
  third reason, first step, next step, last step, sabse pehle, pehli baat, doosri baat, dusri baat,
  सबसे पहले, पहली बात, दूसरी बात`);
/** These are signposts only at the start of a sentence: not in "the first half". */
const ORDINALS = parsePhrases('first, second, third, next, finally');
const UNITS = createWordSet(`seconds minutes hours days weeks months years percent people
  rupees dollars kilometres kilometers miles cups steps din saal ghante mahine rupaye दिन साल घंटे`);

/** An absence says little about a shorter answer. */
export const MIN_WORD_COUNT_FOR_ABSENCE = 80;

export function observeExample({ analysis }: ObservationContext): Observation | null {
  const quote = quoteFirstReadable(analysis, findPhrases(analysis.words, EXAMPLE_MARKERS));
  if (!quote) return null;
  return {
    kind: 'example',
    topic: 'detail',
    weight: 0.75,
    momentSec: quote.momentSec,
    statements: [
      `you got specific with ${quote.text}`,
      `you brought in a real case with ${quote.text}`,
    ],
    effects: [
      'which gives a listener something to hold on to',
      'and examples are what people remember',
    ],
  };
}

export function observeReason({ analysis, prompt }: ObservationContext): Observation | null {
  const quote = quoteFirstReadable(analysis, findPhrases(analysis.words, REASON_MARKERS));
  if (!quote) return null;
  return {
    kind: 'reason',
    topic: 'reasoning',
    weight: prompt?.kind === 'argue' || prompt?.kind === 'persuade' ? 0.75 : 0.62,
    momentSec: quote.momentSec,
    statements: [
      `you spelled out the why with ${quote.text}`,
      `you showed your reasoning with ${quote.text}`,
    ],
    effects: ['so nobody had to guess at the link', 'which makes a point easier to believe'],
  };
}

export function observeContrast({ analysis }: ObservationContext): Observation | null {
  const quote = quoteFirstReadable(analysis, findPhrases(analysis.words, CONTRAST_MARKERS));
  if (!quote) return null;
  return {
    kind: 'contrast',
    topic: 'reasoning',
    weight: 0.6,
    momentSec: quote.momentSec,
    statements: [
      `you drew a contrast with ${quote.text}`,
      `you set one idea against another with ${quote.text}`,
    ],
    effects: ['which makes both sides clearer', 'and that sharpens the point'],
  };
}

export function observeImage({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  // "I can't imagine" invites nobody to picture anything.
  const markers = findPhrases(words, IMAGE_MARKERS).filter(
    ({ startIndex }) =>
      !FINITE_AUXILIARIES.has(words[startIndex - 1]?.normalized) &&
      words[startIndex - 1]?.normalized !== 'i',
  );
  const quote = quoteFirstReadable(analysis, markers);
  if (!quote) return null;
  return {
    kind: 'image',
    topic: 'detail',
    weight: 0.75,
    momentSec: quote.momentSec,
    statements: [
      `you painted a picture with ${quote.text}`,
      `you gave your listener something to see with ${quote.text}`,
    ],
    effects: ['and pictures stay with people', 'which does the work of a long explanation'],
  };
}

export function observeNumber({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const unitIndex = words.findIndex(
    ({ normalized }, index) =>
      UNITS.has(normalized) &&
      index > 0 &&
      isNumber(words[index - 1].normalized) &&
      words[index - 1].trailingPunctuation === '',
  );
  if (unitIndex < 0) return null;
  let startIndex = unitIndex - 1;
  const continuesNumber = (index: number): boolean =>
    words[index]?.trailingPunctuation === '' && isNumber(words[index].normalized);
  while (continuesNumber(startIndex - 1)) startIndex--;
  const isRange =
    /^(to|or)$/.test(words[startIndex - 1]?.normalized) && continuesNumber(startIndex - 2);
  if (isRange) startIndex -= 2;
  const { text, momentSec } = quoteRange(analysis, { startIndex, endIndex: unitIndex + 1 });
  return {
    kind: 'number',
    topic: 'detail',
    weight: 0.58,
    momentSec,
    statements: [`you put a number on it with ${text}`, `you gave a real figure, ${text}`],
    effects: [
      'which gives a listener a sense of scale',
      'and a detail like that is easy to remember',
    ],
  };
}

export function observeSignposts({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const ordinals = findPhrases(words, ORDINALS).filter(
    ({ startIndex }) =>
      isSentenceStart(words, startIndex) &&
      !/^(week|month|year|time|day|morning|quarter)$/.test(words[startIndex + 1]?.normalized),
  );
  const [first, ...others] = [...findPhrases(words, SIGNPOSTS), ...ordinals].sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  const second = others.find(
    (range) =>
      range.startIndex >= first.endIndex && getRangeKey(words, range) !== getRangeKey(words, first),
  );
  if (!second) return null;
  const [firstQuote, secondQuote] = [quoteRange(analysis, first), quoteRange(analysis, second)];
  const pair = `${firstQuote.text} and ${secondQuote.text}`;
  return {
    kind: 'signposts',
    topic: 'structure',
    weight: 0.78,
    momentSec: firstQuote.momentSec,
    statements: [`you marked your route with ${pair}`, `you put your points in order with ${pair}`],
    effects: ['so a listener always knew where they were', 'which makes an answer easy to retell'],
  };
}

export function observeMissingReason({
  analysis,
  prompt,
}: ObservationContext): PatternObservation | null {
  const { words } = analysis;
  if (prompt?.kind !== 'argue' || words.length < MIN_WORD_COUNT_FOR_ABSENCE) return null;
  const hasLink = words.some(({ normalized }) =>
    /^(reasons?|since|why|therefore|cause)$/.test(normalized),
  );
  if (hasLink || findPhrases(words, REASON_MARKERS).length > 0) return null;
  return {
    kind: 'missing_reason',
    topic: 'reasoning',
    goal: 'stated_reason',
    weight: 0.55,
    momentSec: null,
    statements: [
      'we didn’t hear a because tying your points to your claim',
      'your reasons came without a linking word like because',
    ],
    effects: [
      'so a listener has to make the connection',
      'and that one word makes an argument easier to follow',
    ],
  };
}

/** A story is an example in itself, so it is exempt. */
export function observeMissingExample({
  analysis: { words },
  prompt,
}: ObservationContext): PatternObservation | null {
  if (prompt?.kind === 'tell' || words.length < MIN_WORD_COUNT_FOR_ABSENCE) return null;
  const hasDetail =
    words.some(
      ({ normalized }) => isNumber(normalized) || /^(examples?|such|jaise|जैसे)$/.test(normalized),
    ) || [EXAMPLE_MARKERS, IMAGE_MARKERS].some((markers) => findPhrases(words, markers).length > 0);
  if (hasDetail) return null;
  return {
    kind: 'missing_example',
    topic: 'detail',
    goal: 'concrete_example',
    weight: 0.4,
    momentSec: null,
    statements: [
      'we didn’t hear you give a figure or introduce an example',
      'no number or named example came up',
    ],
    effects: [
      'and one would give a listener something to hold',
      'so there is room for one vivid detail',
    ],
  };
}
