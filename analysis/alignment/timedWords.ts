import { convertToFrames, type FrameSpan } from '@/analysis/spans';
import { clamp } from '@/analysis/statistics';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { TimedWord, Token } from '@/analysis/types';

/** How many timed words may be skipped to find a token's match. */
const MAX_LOOKAHEAD = 4;
const MIN_MATCHED_FRACTION = 0.8;

interface TimedToken extends FrameSpan {
  normalized: string;
}

/** Divides `span` into `count` equal parts. */
function divideSpan({ start, end }: FrameSpan, count: number): FrameSpan[] {
  const getBoundary = (index: number): number =>
    Math.round(start + ((end - start) * index) / count);
  return Array.from({ length: count }, (_, index) => ({
    start: getBoundary(index),
    end: getBoundary(index + 1),
  }));
}

/** Splits recogniser segments, which can hold several words, into ordered spans inside the take. */
function splitTimedWords(words: TimedWord[], frameCount: number): TimedToken[] {
  let previousEnd = 0;
  return words.flatMap(({ text, startSec, endSec }) => {
    if (!Number.isFinite(startSec) || !Number.isFinite(endSec)) return [];
    const start = clamp(convertToFrames(startSec), previousEnd, frameCount);
    previousEnd = clamp(convertToFrames(endSec), start, frameCount);
    const tokens = tokenizeTranscript(text);
    return divideSpan({ start, end: previousEnd }, tokens.length).map((span, index) => ({
      ...span,
      normalized: tokens[index].normalized,
    }));
  });
}

/**
 * One span per token from the recogniser's timings. A token without a timed word shares the gap
 * between its neighbours. Null when the timings do not describe the tokens.
 */
export function matchTimedWords(
  tokens: Token[],
  words: TimedWord[],
  frameCount: number,
): FrameSpan[] | null {
  const timedTokens = splitTimedWords(words, frameCount);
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
