import { analyzeSamples, createTimedWords, joinWords } from '@/analysis/__tests__/analyzeSamples';
import type { SeriesPoint } from '@/analysis/types';
import { concatenate, synthesizeSilence, synthesizeSpeech } from '@/dev/testing/synthesis';

const phrase = synthesizeSpeech(5);
const takeWithPitchRise = concatenate(phrase, synthesizeSpeech(2.5, { pitchHz: 180 }));
const fadingTake = concatenate(phrase, synthesizeSpeech(5, { gain: 0.5 }));

function computeChange(series: SeriesPoint[]): number {
  return series[series.length - 1].value - series[0].value;
}

describe('energy', () => {
  it('reports the RMS of the take without its DC offset', async () => {
    const sine = Float32Array.from({ length: 16_000 }, (_, index) => 0.2 + 0.5 * Math.sin(index));
    expect((await analyzeSamples(sine)).metrics.energyDb).toBe(-9);
  });

  it('shows a halved amplitude as a fall of 6 dB', async () => {
    const { energySeries } = await analyzeSamples(fadingTake);
    expect(energySeries[6].value - energySeries[1].value).toBeCloseTo(-6, 0);
  });

  it('has a wider range for a fading take than for a level one', async () => {
    const level = await analyzeSamples(concatenate(phrase, phrase));
    expect((await analyzeSamples(fadingTake)).energyRangeDb).toBeGreaterThan(
      level.energyRangeDb + 4,
    );
  });
});

describe('pitch', () => {
  it('shows a rise of a fifth as 7 semitones', async () => {
    expect(computeChange((await analyzeSamples(takeWithPitchRise)).pitchSeries)).toBeCloseTo(7, 0);
  });

  it('has almost no range in a monotone', async () => {
    expect((await analyzeSamples(phrase)).pitchRangeSemitones).toBeLessThan(1);
  });

  it('has no range in silence', async () => {
    expect((await analyzeSamples(synthesizeSilence(5))).pitchRangeSemitones).toBeNull();
  });

  it('gives a word its pitch relative to the take', async () => {
    const timedWords = createTimedWords(0, 30);
    const { words } = await analyzeSamples(takeWithPitchRise, joinWords(timedWords), timedWords);
    expect(words[25].pitchSemitones).toBeCloseTo(7, 0);
  });
});

describe('pace', () => {
  it('divides the words by the whole duration', async () => {
    const { metrics } = await analyzeSamples(
      concatenate(phrase, synthesizeSilence(5)),
      'word '.repeat(20),
    );
    expect(metrics.wpm).toBe(120);
  });

  it('follows the word timings', async () => {
    const words = [...createTimedWords(0, 40), ...createTimedWords(15, 20)];
    const samples = concatenate(phrase, phrase, synthesizeSilence(5), phrase);
    const { paceSeries } = await analyzeSamples(samples, joinWords(words), words);
    expect(computeChange(paceSeries)).toBeCloseTo(-120, -1);
  });

  it('follows the syllable rate when there are no word timings', async () => {
    const samples = concatenate(
      synthesizeSpeech(12, { syllablesPerSec: 5 }),
      synthesizeSpeech(12, { syllablesPerSec: 2.5 }),
    );
    const { paceSeries } = await analyzeSamples(samples, 'word '.repeat(90));
    expect(computeChange(paceSeries)).toBeLessThan(-60);
  });

  it('does not read leading silence as a slow opening', async () => {
    const samples = concatenate(synthesizeSilence(6), phrase, phrase, phrase);
    const { paceSeries } = await analyzeSamples(samples, 'word '.repeat(60));
    expect(paceSeries[0].value).toBeGreaterThan(220);
  });
});
