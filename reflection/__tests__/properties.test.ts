import * as fc from 'fast-check';

import { analyzeTake } from '@/analysis/analyzeTake';
import { clamp } from '@/analysis/statistics';
import type { Analysis } from '@/analysis/types';
import {
  addNoise,
  concatenate,
  synthesizeHeldVowel,
  synthesizeSilence,
  synthesizeSpeech,
} from '@/dev/testing/synthesis';

import { createReflection } from '../createReflection';
import { describeMetrics } from '../describeMetrics';
import { createTakeDigest } from '../digest';
import { TIPS } from '../tips/catalog';
import type { ReflectionRequest, TakeDigest } from '../types';
import { MAX_TEXT_LENGTH } from '../wording';
import {
  createAnalysis,
  createPauses,
  createRequest,
  createSeries,
  extractQuotations,
  getTexts,
  PART_NAMES,
} from './fixtures';

const SEED = 20260302;
const FORBIDDEN_WORDING =
  /\b(scores?|grades?|rank|should|must|streak)\b|\d ?(\/|out of) ?\d|[!%{}]|NaN|undefined|null|Infinity/;
const FRAGMENTS = `so|So,|um|like,|you know|basically|matlab|मतलब|तो|I think|maybe|kind of|because|
  for example|imagine|First,|Second,|that's why|so yeah|have you ever|What is it?|we we|and then|and|
  the|you|you will|we|I|really|things|two hours|one to|breakfast|drawer.|quiet Sunday|extraordinary|
  hai|kyunki|🙂|“hello”|Wow!|$&|constructor|__proto__|…|Dr.`.split(/\|\s*/);

const phrasedText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 200, size: 'max' })
  .map((fragments) => fragments.join(' '));
const anyText = fc.oneof(phrasedText, fc.string({ unit: 'grapheme', size: 'medium' }));
const language = fc.constantFrom('en' as const, 'hinglish' as const);
const series = fc
  .array(fc.integer({ min: -12, max: 12 }), { minLength: 6, maxLength: 6 })
  .map((values) => createSeries((timeSec) => values[Math.floor(timeSec / 10)]));

function createAnalysisArbitrary(text: fc.Arbitrary<string | null>): fc.Arbitrary<Analysis> {
  const options = fc.record({
    language,
    wpm: fc.integer({ min: 1, max: 300 }),
    umCount: fc.nat(15),
    hasWordTimings: fc.boolean(),
    pauses: fc
      .subarray([2, 5, 9, 14, 20, 26, 31, 37, 43, 48, 55])
      .map((times) => createPauses(...times)),
    energySeries: series,
    pitchSeries: series,
    energyRangeDb: fc.nat(20),
    pitchRangeSemitones: fc.option(fc.nat(24)),
  });
  return fc.tuple(text, options).map(([transcript, values]) => createAnalysis(transcript, values));
}

const requestOptions = fc.record({
  source: fc.constantFrom('device' as const, 'rule' as const),
  styleHint: fc.constantFrom('default' as const, 'concise' as const),
  prompt: fc.option(
    fc.record({
      text: anyText,
      kind: fc.constantFrom('persuade' as const, 'argue' as const, 'tell' as const),
    }),
  ),
});

const SIGNALS = [synthesizeSilence(1), synthesizeSpeech(1), synthesizeHeldVowel(1)];

/** Seconds of silence, speech or a held vowel, with any gain, noise, DC offset and clipping. */
const samples = fc
  .array(
    fc.record({
      signal: fc.constantFrom(...SIGNALS),
      gain: fc.constantFrom(0.003, 1, 1, 50),
      noiseAmplitude: fc.constantFrom(0, 0.001, 0.05, 1),
      noiseSeed: fc.integer({ min: 1, max: 1_000_000 }),
      offset: fc.constantFrom(0, 0, 0.5),
    }),
    { maxLength: 20, size: 'max' },
  )
  .map((seconds) =>
    concatenate(
      ...seconds.map(({ signal, gain, noiseAmplitude, noiseSeed, offset }) =>
        addNoise(signal, noiseAmplitude / gain, noiseSeed).map((sample) =>
          clamp(offset + gain * sample, -1, 1),
        ),
      ),
    ),
  );

/** Reflects on `analyses` as consecutive takes, each one a retry of the one before. */
function reflectInSequence(analyses: Analysis[], options: Partial<ReflectionRequest>) {
  const history: TakeDigest[] = [];
  return analyses.map((analysis) => {
    const request = createRequest(analysis, {
      ...options,
      history,
      previousAttempt: history[0] ?? null,
    });
    const digest = createTakeDigest(analysis, createReflection(request), request.createdAt);
    history.unshift(digest);
    return { analysis, digest, reflection: digest.reflection };
  });
}

type Take = ReturnType<typeof reflectInSequence>[number];

function assertForAnyTakes(
  check: (take: Take) => void,
  text: fc.Arbitrary<string | null> = fc.option(anyText),
): void {
  const analyses = fc.array(createAnalysisArbitrary(text), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(analyses, requestOptions, (takes, options) =>
      reflectInSequence(takes, options).forEach(check),
    ),
    { seed: SEED, numRuns: 150 },
  );
}

function expectTranscriptQuotations({ analysis, reflection }: Take): void {
  const quotations = getTexts(reflection).flatMap(extractQuotations);
  expect(
    quotations.filter((quotation) => !quotation || !analysis.transcript?.includes(quotation)),
  ).toEqual([]);
}

function expectPermittedWording({ reflection }: Take): void {
  for (const text of [...getTexts(reflection), reflection.comparison ?? '']) {
    expect(text.replace(/“.*”/s, '')).not.toMatch(FORBIDDEN_WORDING);
  }
}

function expectSerialisableDigest({ digest }: Take): void {
  expect(JSON.parse(JSON.stringify(digest))).toEqual(digest);
}

describe('for any takes', () => {
  it('every quotation is in the transcript', () => assertForAnyTakes(expectTranscriptQuotations));

  it('our own wording has no score, command or missing value', () =>
    assertForAnyTakes(expectPermittedWording));

  it('the digest survives JSON', () => assertForAnyTakes(expectSerialisableDigest));

  it('every moment lies inside the take', () =>
    assertForAnyTakes(({ analysis, reflection }) => {
      const moments = PART_NAMES.flatMap((name) => reflection[name].momentSec ?? []);
      expect(moments.filter((moment) => !(moment >= 0 && moment <= analysis.durationSec))).toEqual(
        [],
      );
    }));

  it('a device reflection quotes the speaker at a moment', () =>
    assertForAnyTakes(({ reflection }) => {
      const hasQuotedMoment = PART_NAMES.some(
        (name) => reflection[name].text.includes('“') && reflection[name].momentSec !== null,
      );
      expect(reflection.source === 'rule' || hasQuotedMoment).toBe(true);
    }));

  it('every part fits its card', () =>
    assertForAnyTakes(({ reflection }) => {
      expect(getTexts(reflection).filter((text) => text.length > MAX_TEXT_LENGTH)).toEqual([]);
    }, phrasedText));
});

it('any samples and text give a valid reflection and metrics', async () => {
  await fc.assert(
    fc.asyncProperty(
      samples,
      fc.option(anyText),
      language,
      async (takeSamples, text, takeLanguage) => {
        const transcript = text === null ? null : { text, words: null };
        const analysis = await analyzeTake({
          samples: takeSamples,
          transcript,
          language: takeLanguage,
        });
        const [take] = reflectInSequence([analysis], {});
        expectTranscriptQuotations(take);
        expectPermittedWording(take);
        expectSerialisableDigest(take);
        expect(JSON.stringify(describeMetrics(analysis))).not.toMatch(
          /NaN|undefined|null|Infinity/,
        );
      },
    ),
    { seed: SEED, numRuns: 25 },
  );
});

it('no tip has a score or a command', () => {
  const tips = Object.values(TIPS).flat();
  expect(tips.filter((tip) => FORBIDDEN_WORDING.test(tip.replace('{quote}', '')))).toEqual([]);
});
