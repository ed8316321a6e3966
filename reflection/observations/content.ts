import {
  createWordSet,
  FINITE_AUXILIARIES,
  isNumber,
  QUESTION_WORDS,
} from '@/analysis/text/lexicon';
import type { Analysis } from '@/analysis/types';

import { formatTimes } from '../format';
import {
  findPhrases,
  getRangeKey,
  isSentenceStart,
  parsePhrases,
  type WordRange,
} from '../text/phrases';
import { quoteFirstReadable, quoteRange } from '../text/quotes';
import { computeWeight } from './collect';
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
const QUESTION_MARKERS = parsePhrases(`have you ever, did you know, what if, what would you,
  when did you last, why not, kya aapne, kya tumne, क्या आपने`);
const SIGNPOSTS = parsePhrases(`first of all, firstly, secondly, thirdly, lastly, the first is,
  the second is, the third is, first thing, second thing, third thing, first reason, second reason,
  third reason, first step, next step, last step, sabse pehle, pehli baat, doosri baat, dusri baat,
  सबसे पहले, पहली बात, दूसरी बात`);
/** These are signposts only at the start of a sentence: not in "the first half". */
const ORDINALS = parsePhrases('first, second, third, next, finally');
const LISTENER_WORDS = parsePhrases(`you, your, you'll, you're, you've, you'd, aap, aapko, aapka,
  tum, tumhe, tumhara, आप, आपको, तुम`);
const UNITS = createWordSet(`seconds minutes hours days weeks months years percent times people
  rupees dollars kilometres kilometers miles cups steps din saal ghante mahine rupaye दिन साल घंटे`);

const MIN_ADDRESS_COUNT = 5;
const MAX_QUESTION_WORD_COUNT = 10;
/** An absence says little about a shorter answer. */
const MIN_WORD_COUNT_FOR_ABSENCE = 80;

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
    (one, other) => one.startIndex - other.startIndex,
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
      `you put your listener in the picture with lines like ${quote.text}`,
      `you brought your listener in ${formatTimes(uses.length)}, as in ${quote.text}`,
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
