import {
  analyzeSamples,
  createTimedWords,
  expectSpanNear,
  joinWords,
} from '@/analysis/__tests__/analyzeSamples';
import {
  addNoise,
  concatenate,
  synthesizeHeldVowel,
  synthesizeSilence,
  synthesizeSpeech,
} from '@/dev/testing/synthesis';

const phrase = synthesizeSpeech(4);
const gap = synthesizeSilence(0.3);

/** Puts a 0.4 s `sound` at 4.3 s, between two phrases; the second starts at 5 s. */
function createTake(sound: Float32Array): Float32Array {
  return concatenate(phrase, gap, sound, gap, phrase);
}

const takeWithUh = createTake(synthesizeHeldVowel(0.4));
const wordsBefore = createTimedWords(0, 16);
const wordsAfter = createTimedWords(5, 16);

describe('filled pauses', () => {
  it('locates a held neutral vowel', async () => {
    expect((await analyzeSamples(takeWithUh)).filledPauses).toEqual([expectSpanNear(4.3, 4.7)]);
  });

  it.each([
    ['fluent speech', synthesizeSpeech(8)],
    ['a drawn-out "ee"', createTake(synthesizeHeldVowel(0.4, [280, 2250, 2900]))],
    ['a short word between two gaps', createTake(synthesizeHeldVowel(0.14))],
    ['a breath', createTake(addNoise(synthesizeSilence(0.4), 0.04))],
    ['a constant hum', synthesizeHeldVowel(5)],
  ])('finds none in %s', async (_name, samples) => {
    expect((await analyzeSamples(samples)).filledPauses).toEqual([]);
  });

  it('rejects a held vowel that the recogniser timed as an ordinary word', async () => {
    const words = [...wordsBefore, { text: 'are', startSec: 4.3, endSec: 4.7 }, ...wordsAfter];
    expect((await analyzeSamples(takeWithUh, joinWords(words), words)).filledPauses).toEqual([]);
  });

  it('keeps an uh that follows a word whose timing runs on to the next word', async () => {
    const words = [
      ...wordsBefore.slice(0, -1),
      { text: 'word', startSec: 3.75, endSec: 5 },
      ...wordsAfter,
    ];
    const { filledPauses } = await analyzeSamples(takeWithUh, joinWords(words), words);
    expect(filledPauses).toEqual([expectSpanNear(4.3, 4.7)]);
  });
});

describe('filler counts', () => {
  it('counts an uh that the transcript lacks as an estimated um', async () => {
    expect(await analyzeSamples(takeWithUh, 'we shipped it on time')).toMatchObject({
      metrics: { fillerCount: 1, fillers: { um: 1 } },
      isUmCountEstimated: true,
    });
  });

  it('counts a transcribed uh once without word timings', async () => {
    expect(await analyzeSamples(takeWithUh, 'we shipped it, uh, on time')).toMatchObject({
      metrics: { fillerCount: 1, fillers: { uh: 1 } },
      isUmCountEstimated: false,
    });
  });

  it('counts a transcribed uh once with word timings', async () => {
    const words = [...wordsBefore, { text: 'uh', startSec: 4.3, endSec: 4.7 }, ...wordsAfter];
    const { metrics } = await analyzeSamples(takeWithUh, joinWords(words), words);
    expect(metrics.fillers).toEqual({ uh: 1 });
  });

  it('counts both when the transcribed uh is timed elsewhere', async () => {
    const words = [{ ...wordsBefore[0], text: 'uh' }, ...wordsBefore.slice(1), ...wordsAfter];
    const { metrics } = await analyzeSamples(takeWithUh, joinWords(words), words);
    expect(metrics.fillers).toEqual({ uh: 1, um: 1 });
  });
});
