import { analyzeTake } from '@/analysis/analyzeTake';
import type { Analysis, TimedWord, TimeSpan } from '@/analysis/types';

export function analyzeSamples(
  samples: Float32Array,
  text: string | null = null,
  words: TimedWord[] | null = null,
): Promise<Analysis> {
  return analyzeTake({
    samples,
    transcript: text === null ? null : { text, words },
    language: 'en',
  });
}

/** Matches a span whose ends are each within about 0.15 s of those given. */
export function expectSpanNear(startSec: number, endSec: number): TimeSpan {
  return { startSec: expect.closeTo(startSec, 0.5), endSec: expect.closeTo(endSec, 0.5) };
}

/** `count` one-syllable words with back-to-back timings from `startSec`, four a second. */
export function createTimedWords(startSec: number, count: number): TimedWord[] {
  return Array.from({ length: count }, (_, index) => ({
    text: 'word',
    startSec: startSec + index / 4,
    endSec: startSec + (index + 1) / 4,
  }));
}

export function joinWords(words: TimedWord[]): string {
  return words.map(({ text }) => text).join(' ');
}
