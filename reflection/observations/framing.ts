import { createWordSet, INTERJECTIONS } from '@/analysis/text/lexicon';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Analysis } from '@/analysis/types';

import { formatSeconds } from '../format';
import { getSpeechSpan, isCutOff } from '../measurements';
import { findHedges } from '../text/disfluencies';
import { createWordRange, findPhrases, isKeyword, parsePhrases } from '../text/phrases';
import { quoteEnding, quoteFirstReadable, quoteForward, quoteRange } from '../text/quotes';
import { computeWeight } from './collect';
import type { Observation, ObservationContext, PatternObservation } from './types';

const OPENING_WORD_COUNT = 20;
const MAX_PREAMBLE_WORD_COUNT = 6;
const MIN_LATE_START_SEC = 4;
/** The recorder stops by itself at 120 s, and the decoded audio can be slightly shorter. */
const MIN_TIME_LIMIT_DURATION_SEC = 119;
const CLOSING_FRACTION = 0.85;
/** A trailing phrase may be followed by this many words, such as "thanks". */
const MAX_TRAILING_WORD_COUNT = 1;

const PREAMBLE_WORDS = createWordSet(INTERJECTIONS, 'so and but right');
const GREETINGS = parsePhrases(
  'hi, hello, hey, thank you, thanks, good morning, good evening, namaste',
);
const CLOSING_MARKERS = parsePhrases(`that's why, that is why, in short, in the end,
  to sum up, all in all, the point is, the lesson, i learned, i learnt, ever since, next time,
  isliye, इसलिए`);
const TRAILING_PHRASES = parsePhrases(`so yeah, and yeah, but yeah, that's it, that's all,
  that's about it, i guess, i don't know, or something, or whatever, and stuff, and so on,
  something like that, bas itna hi, bas yahi, बस इतना ही`);
/** Words of a prompt that give the instruction and not the subject. */
const INSTRUCTION_WORDS = createWordSet(`convince persuade argue teach pitch explain describe story
  talk pick defend friend better side answer`);

/** The number of leading words that are fillers or interjections. */
function countPreambleWords({ words, fillerMatches }: Analysis): number {
  const count = words.findIndex(
    ({ normalized }, index) =>
      !PREAMBLE_WORDS.has(normalized) &&
      !fillerMatches.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex),
  );
  return count < 0 ? words.length : count;
}

export function observeDirectOpening({ analysis }: ObservationContext): Observation | null {
  const { words, filledPauses } = analysis;
  const { startSec } = getSpeechSpan(analysis);
  const firstWords = words.slice(0, MAX_PREAMBLE_WORD_COUNT);
  const hasPreamble =
    countPreambleWords(analysis) > 0 ||
    findPhrases(firstWords, GREETINGS).length > 0 ||
    findHedges(firstWords).length > 0 ||
    filledPauses.some((filledPause) => filledPause.startSec < startSec + 2);
  const quote =
    hasPreamble || startSec >= MIN_LATE_START_SEC
      ? null
      : quoteForward(analysis, createWordRange(0));
  if (!quote) return null;
  return {
    kind: 'direct_opening',
    topic: 'opening',
    weight: 0.6,
    momentSec: quote.momentSec,
    statements: [
      `you went straight in with ${quote.text}`,
      `you opened on ${quote.text} with no preamble`,
    ],
    effects: ['which gets attention early', 'and that sounds sure of itself'],
  };
}

export function observePreamble({ analysis }: ObservationContext): PatternObservation | null {
  const wordCount = countPreambleWords(analysis);
  if (wordCount < 2) return null;
  const { text, momentSec } = quoteRange(analysis, {
    startIndex: 0,
    endIndex: Math.min(wordCount, MAX_PREAMBLE_WORD_COUNT),
  });
  return {
    kind: 'preamble',
    topic: 'opening',
    goal: 'clear_opening',
    weight: computeWeight(wordCount, 2, 7),
    momentSec,
    statements: [
      `you warmed up with ${text} before getting going`,
      `your first words were ${text}`,
    ],
    effects: [
      'just when a listener’s attention is freshest',
      'and the answer itself began right after',
    ],
  };
}

export function observeLateStart({ analysis }: ObservationContext): PatternObservation | null {
  const { startSec } = getSpeechSpan(analysis);
  if (startSec < MIN_LATE_START_SEC) return null;
  const length = formatSeconds(Math.round(startSec));
  return {
    kind: 'late_start',
    topic: 'opening',
    goal: 'clear_opening',
    weight: computeWeight(startSec, MIN_LATE_START_SEC, 15),
    momentSec: startSec,
    statements: [`your first word came about ${length} in`, `you took about ${length} to begin`],
    effects: [
      'which is natural when the first line isn’t chosen yet',
      'so the opening line may be the one to plan',
    ],
  };
}

export function observePromptEcho({ analysis, prompt }: ObservationContext): Observation | null {
  if (!prompt) return null;
  const subjectWords = tokenizeTranscript(prompt.text)
    .filter((token) => isKeyword(token) && !INSTRUCTION_WORDS.has(token.normalized))
    .map(({ normalized }) => normalized);
  const index = analysis.words
    .slice(0, OPENING_WORD_COUNT)
    .findIndex(({ normalized }) => subjectWords.includes(normalized));
  if (index < 0) return null;
  const { text, momentSec } = quoteRange(analysis, createWordRange(index));
  return {
    kind: 'prompt_echo',
    topic: 'opening',
    weight: 0.55,
    momentSec,
    statements: [
      `you picked up ${text} from the prompt in your opening lines`,
      `you got to ${text} within your first few breaths`,
    ],
    effects: [
      'so a listener knew the subject early',
      'which shows you’re answering what was asked',
    ],
  };
}

export function observeClearClosing({ analysis }: ObservationContext): Observation | null {
  const { words } = analysis;
  const markers = findPhrases(words, CLOSING_MARKERS).filter(
    ({ startIndex }) => startIndex >= CLOSING_FRACTION * words.length,
  );
  const quote = quoteFirstReadable(analysis, markers);
  if (!quote) return null;
  return {
    kind: 'clear_closing',
    topic: 'closing',
    weight: 0.78,
    momentSec: quote.momentSec,
    statements: [
      `you drew it together with ${quote.text}`,
      `you brought it home with ${quote.text}`,
    ],
    effects: ['so a listener leaves with your point', 'which makes the answer feel finished'],
  };
}

export function observeTrailingClosing({
  analysis,
}: ObservationContext): PatternObservation | null {
  const { words } = analysis;
  const range = findPhrases(words, TRAILING_PHRASES).find(
    ({ endIndex }) => words.length - endIndex <= MAX_TRAILING_WORD_COUNT,
  );
  if (!range || isCutOff(analysis)) return null;
  const { text, momentSec } = quoteRange(analysis, range);
  return {
    kind: 'trailing_closing',
    topic: 'closing',
    goal: 'clear_closing',
    weight: 0.72,
    momentSec,
    statements: [`you wound down with ${text}`, `you signed off on ${text}`],
    effects: [
      'so that is what lingers instead of your point',
      'though you could have stopped on the thought before it',
    ],
  };
}

export function observeTimeLimitCutoff({
  analysis,
}: ObservationContext): PatternObservation | null {
  if (analysis.durationSec < MIN_TIME_LIMIT_DURATION_SEC || !isCutOff(analysis)) return null;
  const { text, momentSec } = quoteEnding(analysis);
  return {
    kind: 'time_limit_cutoff',
    topic: 'closing',
    goal: 'clear_closing',
    weight: 0.7,
    momentSec,
    statements: [`time ran out as you said ${text}`, `the two minutes ended on ${text}`],
    effects: ['so your last line may have gone unheard', 'with your thought still under way'],
  };
}
