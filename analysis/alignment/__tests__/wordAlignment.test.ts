import { analyzeSamples, expectSpanNear } from '@/analysis/__tests__/analyzeSamples';
import { createTimingScorer } from '@/analysis/alignment/timingEvidence';
import { estimateWordWeight } from '@/analysis/alignment/wordWeight';
import { Scheduler } from '@/analysis/scheduler';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { TimedWord } from '@/analysis/types';
import { concatenate, synthesizeSilence, synthesizeSpeech } from '@/dev/testing/synthesis';

/** Speech at 0..2 s and 3..5 s. */
const samples = concatenate(synthesizeSpeech(2), synthesizeSilence(1), synthesizeSpeech(2));

function createWord(text: string, startSec: number, endSec: number): TimedWord {
  return { text, startSec, endSec };
}

describe('words with recogniser timings', () => {
  it('end where their sound ends, not where the next word starts', async () => {
    const { words } = await analyzeSamples(samples, 'one two', [
      createWord('one', 1.5, 3),
      createWord('two', 3, 3.5),
    ]);
    expect(words[0]).toMatchObject(expectSpanNear(1.5, 2));
  });

  it('share a segment that holds several words', async () => {
    const { words } = await analyzeSamples(samples, 'New York', [createWord('new york', 0, 1)]);
    expect(words).toMatchObject([expectSpanNear(0, 0.5), expectSpanNear(0.5, 1)]);
  });

  it('put a word spelled differently in the timings between its neighbours', async () => {
    const timedWords = ['we', 'had', 'ten', 'new', 'users'].map((text, index) =>
      createWord(text, index * 0.4, (index + 1) * 0.4),
    );
    const { words } = await analyzeSamples(samples, 'We had 10 new users.', timedWords);
    expect(words[2]).toMatchObject({ text: '10', ...expectSpanNear(0.8, 1.2) });
  });

  it.each([
    ['are all zero', [createWord('one', 0, 0), createWord('two', 0, 0)]],
    ['describe other words', [createWord('red', 0, 1), createWord('blue', 1, 2)]],
    ['are empty', []],
  ])('are estimated instead when the timings %s', async (_name, timedWords) => {
    expect((await analyzeSamples(samples, 'one two', timedWords)).hasWordTimings).toBe(false);
  });
});

describe('words without timings', () => {
  it('are never placed in a pause', async () => {
    const { words } = await analyzeSamples(samples, 'word '.repeat(16));
    expect(words.filter(({ startSec, endSec }) => startSec < 2.8 && endSec > 2.2)).toEqual([]);
  });

  it('break at the punctuation near a pause', async () => {
    const { words } = await analyzeSamples(
      samples,
      `${'word '.repeat(6)}end. ${'word '.repeat(9)}`,
    );
    expect(words.filter(({ endSec }) => endSec < 2.5).pop()?.text).toBe('end');
  });

  it.each([
    ['make', 1],
    ['walked', 1],
    ['wanted', 2],
    ['table', 2],
    ['basically', 4],
    ['मतलब', 2],
  ])('weigh "%s" as %d syllables', (word, syllableCount) => {
    expect(Math.floor(estimateWordWeight(word))).toBe(syllableCount);
  });
});

describe('timing evidence for a held vowel', () => {
  const wordSpans = [
    { start: 0, end: 30 },
    { start: 30, end: 60 },
    { start: 100, end: 190 },
  ];

  it.each([
    ['positive between words', { start: 65, end: 95 }, 1],
    ['negative inside an ordinary word', { start: 35, end: 55 }, -1],
    ['neutral inside a stretched word', { start: 140, end: 180 }, 0],
  ])('is %s', async (_name, vowel, expectedSign) => {
    const getScore = await createTimingScorer(
      tokenizeTranscript('we saw the'),
      wordSpans,
      [],
      new Scheduler(),
    );
    expect(Math.sign(getScore(vowel))).toBe(expectedSign);
  });
});
