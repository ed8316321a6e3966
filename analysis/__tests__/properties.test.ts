import * as fc from 'fast-check';

import { analyzeTake } from '@/analysis/analyzeTake';
import type { Analysis, Language, TimeSpan, Transcript } from '@/analysis/types';
import {
  addNoise,
  concatenate,
  synthesizeHeldVowel,
  synthesizeSilence,
  synthesizeSpeech,
} from '@/dev/testing/synthesis';

const PARAMETERS = { seed: 20270111, numRuns: 80 };
const SOURCES = [
  synthesizeSpeech(1.5),
  synthesizeHeldVowel(0.5),
  synthesizeSilence(1),
  addNoise(synthesizeSilence(0.5), 0.5),
];

const segmentArbitrary = fc.oneof(
  fc.float32Array({ maxLength: 400, size: 'max' }),
  fc.constantFrom(NaN, Infinity, 1, -1).map((value) => new Float32Array(2000).fill(value)),
  {
    weight: 4,
    arbitrary: fc
      .record({
        source: fc.integer({ min: 0, max: SOURCES.length - 1 }),
        gain: fc.constantFrom(1e-6, 0.01, 1, 100),
        offset: fc.constantFrom(0, 0, 0.5, -1),
      })
      .map(({ source, gain, offset }) => SOURCES[source].map((sample) => sample * gain + offset)),
  },
);
const samplesArbitrary = fc
  .array(segmentArbitrary, { maxLength: 6 })
  .map((segments) => concatenate(...segments));

const wordArbitrary = fc.oneof(
  fc.constantFrom(
    'um',
    'Uh,',
    'like',
    'so',
    'you know',
    'मतलब',
    '🎤',
    'constructor',
    "it's.",
    '42',
  ),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
);
const timeArbitrary = fc.oneof(fc.double({ min: 0, max: 6 }), fc.double());
const transcriptArbitrary: fc.Arbitrary<Transcript | null> = fc.option(
  fc
    .record({
      words: fc.array(
        fc.record({ text: wordArbitrary, startSec: timeArbitrary, endSec: timeArbitrary }),
      ),
      timing: fc.constantFrom('absent', 'ordered', 'arbitrary'),
    })
    .map(({ words, timing }) => {
      const orderedWords = words.map(({ text }, index) => ({
        text,
        startSec: index / 4,
        endSec: (index + 1) / 4,
      }));
      return {
        text: words.map(({ text }) => text).join(' '),
        words: { absent: null, ordered: orderedWords, arbitrary: words }[timing],
      };
    }),
);

function assertForAnyTake(check: (analysis: Analysis) => void): Promise<void> {
  const languageArbitrary = fc.constantFrom<Language>('en', 'hinglish');
  const property = fc.asyncProperty(
    samplesArbitrary,
    transcriptArbitrary,
    languageArbitrary,
    async (samples, transcript, language) =>
      check(await analyzeTake({ samples, transcript, language })),
  );
  return fc.assert(property, PARAMETERS);
}

function expectOrderedWithinTake(spans: TimeSpan[], durationSec: number): void {
  const times = [0, ...spans.flatMap(({ startSec, endSec }) => [startSec, endSec]), durationSec];
  expect(times).toEqual([...times].sort((first, second) => first - second));
}

describe('any samples with any transcript', () => {
  it('give an analysis that survives JSON, so no NaN or infinity', () =>
    assertForAnyTake((analysis) => {
      expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
    }));

  it('give spans in order and inside the take', () =>
    assertForAnyTake(({ pauses, speechRuns, filledPauses, words, durationSec }) => {
      for (const spans of [pauses, speechRuns, filledPauses, words])
        expectOrderedWithinTake(spans, durationSec);
    }));

  it('give only words that are in the transcript', () =>
    assertForAnyTake(({ words, transcript }) => {
      const quotations = words.map(({ startOffset, endOffset }) =>
        transcript?.slice(startOffset, endOffset),
      );
      expect(words.map(({ text }) => text)).toEqual(quotations);
    }));

  it('give a filler count that is the sum of its parts', () =>
    assertForAnyTake(({ metrics, transcript }) => {
      const sum = Object.values(metrics.fillers).reduce((total, count) => total + count, 0);
      expect(metrics.fillerCount).toBe(transcript === null ? null : sum);
    }));

  it('give 64 waveform peaks in 0..100', () =>
    assertForAnyTake(({ waveformPeaks }) => {
      const validPeaks = waveformPeaks.filter(
        (peak) => Number.isInteger(peak) && peak >= 0 && peak <= 100,
      );
      expect(validPeaks).toHaveLength(64);
    }));
});
