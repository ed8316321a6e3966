import { analyzeSamples, expectSpanNear } from '@/analysis/__tests__/analyzeSamples';
import {
  addNoise,
  concatenate,
  synthesizeSilence,
  synthesizeSpeech,
} from '@/dev/testing/synthesis';

const phrase = synthesizeSpeech(3);
const takeWithPause = concatenate(phrase, synthesizeSilence(1.5), phrase);

describe('pauses', () => {
  it.each([
    ['a clean take', takeWithPause],
    ['a take 40 dB quieter', takeWithPause.map((sample) => sample / 100)],
    ['a take with noise at 10 dB SNR', addNoise(takeWithPause, 0.05)],
    ['a take with a DC offset', takeWithPause.map((sample) => sample + 0.3)],
    ['a clipped take', takeWithPause.map((sample) => sample * 30)],
    [
      'a noisy take whose microphone is later muted',
      concatenate(addNoise(takeWithPause, 0.05), synthesizeSilence(4)),
    ],
  ])('locates the pause in %s', async (_name, samples) => {
    expect((await analyzeSamples(samples)).pauses).toEqual([expectSpanNear(3, 4.5)]);
  });

  it('does not count a gap shorter than 0.7 s', async () => {
    const { pauses } = await analyzeSamples(concatenate(phrase, synthesizeSilence(0.6), phrase));
    expect(pauses).toEqual([]);
  });

  it('does not count leading or trailing silence', async () => {
    const samples = concatenate(synthesizeSilence(2), phrase, synthesizeSilence(2));
    expect((await analyzeSamples(samples)).pauses).toEqual([]);
  });

  it('does not split a pause at a click', async () => {
    const samples = takeWithPause.slice();
    samples.fill(0.9, 60_000, 60_020);
    expect((await analyzeSamples(samples)).pauses).toEqual([expectSpanNear(3, 4.5)]);
  });

  it('does not split a pause at a breath', async () => {
    const breath = addNoise(synthesizeSilence(0.3), 0.1);
    const samples = concatenate(
      phrase,
      synthesizeSilence(0.6),
      breath,
      synthesizeSilence(0.6),
      phrase,
    );
    expect((await analyzeSamples(samples)).pauses).toEqual([expectSpanNear(3, 4.5)]);
  });

  it('does not count a whispered phrase as a pause', async () => {
    const whisper = addNoise(synthesizeSilence(1), 0.1);
    const samples = concatenate(
      phrase,
      synthesizeSilence(0.3),
      whisper,
      synthesizeSilence(0.3),
      phrase,
    );
    expect((await analyzeSamples(samples)).pauses).toEqual([]);
  });

  it('reports the count and the longest pause', async () => {
    const { metrics } = await analyzeSamples(
      concatenate(takeWithPause, synthesizeSilence(2.5), phrase),
    );
    expect(metrics).toMatchObject({ pauseCount: 2, longestPauseSec: expect.closeTo(2.5, 1) });
  });

  it('reports the speech between pauses as runs', async () => {
    const { speechRuns } = await analyzeSamples(takeWithPause);
    expect(speechRuns).toEqual([expectSpanNear(0, 3), expectSpanNear(4.5, 7.5)]);
  });
});

describe('hasEnoughSpeech', () => {
  const noiseBurst = concatenate(addNoise(synthesizeSilence(0.2), 0.3), synthesizeSilence(0.2));
  const noiseBursts = concatenate(...Array<Float32Array>(20).fill(noiseBurst));

  it.each([
    ['no samples', new Float32Array(0)],
    ['digital silence', synthesizeSilence(8)],
    ['steady noise', addNoise(synthesizeSilence(8), 0.1)],
    ['unvoiced bursts', noiseBursts],
    ['three seconds of speech', concatenate(phrase, synthesizeSilence(5))],
  ])('is false for %s', async (_name, samples) => {
    expect((await analyzeSamples(samples)).hasEnoughSpeech).toBe(false);
  });

  it('is true for six seconds of speech', async () => {
    expect((await analyzeSamples(takeWithPause)).hasEnoughSpeech).toBe(true);
  });

  it('is true for unvoiced speech that the recogniser transcribed', async () => {
    expect((await analyzeSamples(noiseBursts, 'word '.repeat(20))).hasEnoughSpeech).toBe(true);
  });
});
