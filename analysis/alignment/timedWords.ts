import type { Scheduler } from '@/analysis/scheduler';
import {
  convertToFrames,
  countFrames,
  divideSpan,
  findRuns,
  mergeSpans,
  type FrameSpan,
} from '@/analysis/spans';
import { clamp } from '@/analysis/statistics';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { TimedWord, Token } from '@/analysis/types';

/** How many timed words may be skipped to find a token's match. */
const MAX_LOOKAHEAD = 4;
const MIN_MATCHED_FRACTION = 0.8;
/** Longer than the closure of any stop consonant. */
const MIN_WORD_GAP_FRAMES = convertToFrames(0.2);
/** Less sound than this at the start of a span is the tail of the previous word. */
const MIN_WORD_FRAMES = convertToFrames(0.08);

interface TimedToken extends FrameSpan {
  normalized: string;
}

/** Splits recogniser segments, which can hold several words, into ordered spans inside the take. */
async function splitTimedWords(
  words: TimedWord[],
  frameCount: number,
  scheduler: Scheduler,
): Promise<TimedToken[]> {
  let previousEnd = 0;
  const tokenGroups = await scheduler.map(words, ({ text, startSec, endSec }) => {
    if (!Number.isFinite(startSec) || !Number.isFinite(endSec)) return [];
    const start = clamp(convertToFrames(startSec), previousEnd, frameCount);
    previousEnd = clamp(convertToFrames(endSec), start, frameCount);
    const tokens = tokenizeTranscript(text);
    return divideSpan({ start, end: previousEnd }, tokens.length).map((span, index) => ({
      ...span,
      normalized: tokens[index].normalized,
    }));
  });
  return tokenGroups.flat();
}

/**
 * One span per token from the recogniser's timings. A token without a timed word shares the gap
 * between its neighbours. Null when the timings do not describe the tokens.
 */
export async function matchTimedWords(
  tokens: Token[],
  words: TimedWord[],
  frameCount: number,
  scheduler: Scheduler,
): Promise<FrameSpan[] | null> {
  const timedTokens = await splitTimedWords(words, frameCount, scheduler);
  const spans: FrameSpan[] = [];
  const fillUnmatched = (tokenIndex: number, end: number): void => {
    const start = spans[spans.length - 1]?.end ?? 0;
    spans.push(...divideSpan({ start, end }, tokenIndex - spans.length));
  };

  let cursor = 0;
  let matchedCount = 0;
  tokens.forEach((token, tokenIndex) => {
    const skipCount = timedTokens
      .slice(cursor, cursor + MAX_LOOKAHEAD + 1)
      .findIndex((timedToken) => timedToken.normalized === token.normalized);
    if (skipCount < 0) return;
    const { start, end } = timedTokens[cursor + skipCount];
    fillUnmatched(tokenIndex, start);
    spans.push({ start, end });
    cursor += skipCount + 1;
    if (end > start) matchedCount++;
  });
  if (matchedCount === 0 || matchedCount < MIN_MATCHED_FRACTION * tokens.length) return null;
  fillUnmatched(tokens.length, timedTokens[timedTokens.length - 1].end);
  return spans;
}

/**
 * Shrinks a word to the first stretch of sound inside it. Android ends each word where the next
 * one starts, so a reported span also holds the pause, and any um, that follows the word.
 */
export function trimToSounds(span: FrameSpan, soundMask: Uint8Array): FrameSpan {
  const sounds = mergeSpans(
    findRuns(span, (frame) => soundMask[frame] === 1),
    MIN_WORD_GAP_FRAMES,
  );
  return sounds.find((sound) => countFrames(sound) >= MIN_WORD_FRAMES) ?? span;
}
