import { createReflection, INSUFFICIENT_SPEECH_KIND } from '../createReflection';
import type { ReflectionRequest } from '../types';
import {
  createAnalysis,
  createDigest,
  createPauses,
  createRequest,
  createSeries,
  DAY_MS,
  extractQuotations,
  getTexts,
  PART_NAMES,
  simulateTakes,
  SPEECH,
  type AnalysisOptions,
} from './fixtures';

const PLAIN_SPEECH = 'The train crossed the old bridge just before the rain began.';

function createTestReflection(
  text: string | null,
  options?: AnalysisOptions,
  overrides?: Partial<ReflectionRequest>,
) {
  return createReflection(createRequest(createAnalysis(text, options), overrides));
}

function createRuleReflection(options: AnalysisOptions, text: string | null = PLAIN_SPEECH) {
  return createTestReflection(text, options, { source: 'rule' });
}

describe('source', () => {
  it.each(['rule', 'device'] as const)('is %s when that is requested', (source) => {
    expect(createTestReflection(SPEECH, {}, { source }).source).toBe(source);
  });

  it.each([
    ['no transcript', null, {}],
    ['a transcript of a few words', 'Hello there', {}],
    ['too little speech', SPEECH, { hasEnoughSpeech: false }],
  ])('is rule for %s', (_, text, options) => {
    expect(createTestReflection(text, options).source).toBe('rule');
  });
});

describe('a take with too little speech', () => {
  it('says that we could not hear enough', () => {
    expect(createTestReflection(null, { hasEnoughSpeech: false }).worked.text).toContain(
      'couldn’t hear enough',
    );
  });

  it('makes no observation', () => {
    const reflection = createTestReflection(null, { hasEnoughSpeech: false });
    expect(PART_NAMES.map((name) => reflection[name].kind)).toEqual(
      Array(4).fill(INSUFFICIENT_SPEECH_KIND),
    );
  });
});

describe('a rule reflection', () => {
  it.each<[string, AnalysisOptions]>([
    ['fast_pace', { wpm: 200 }],
    ['slow_pace', { wpm: 100 }],
    ['rare_pauses', { pauses: [] }],
    [
      'frequent_pauses',
      { pauses: createPauses(...Array.from({ length: 18 }, (_, index) => 2 + 3 * index)) },
    ],
    ['long_silence', { pauses: [...createPauses(10, 20, 30), { startSec: 40, endSec: 46 }] }],
    ['frequent_ums', { umCount: 9 }],
    ['flat_energy', { energyRangeDb: 2 }],
    ['flat_pitch', { pitchRangeSemitones: 2 }],
  ])('notices %s', (kind, options) => {
    expect(createRuleReflection(options).pattern.kind).toBe(kind);
  });

  it('names the most frequent filler', () => {
    expect(createRuleReflection({}, 'It is, basically, late. '.repeat(6)).pattern.text).toContain(
      '“basically”',
    );
  });

  it('takes the pattern from the metric furthest outside its band', () => {
    expect(createRuleReflection({ wpm: 175, pitchRangeSemitones: 2 }).pattern.kind).toBe(
      'flat_pitch',
    );
  });

  it('takes the strength from the metric closest to its target', () => {
    const reflection = createRuleReflection(
      { pauses: createPauses(15, 30, 45), pitchRangeSemitones: 9 },
      null,
    );
    expect(reflection.worked.kind).toBe('varied_pitch');
  });

  it('matches the tip to the pattern', () => {
    expect(createRuleReflection({ wpm: 200 }).tryNext.kind).toBe('slower_pace:0');
  });

  it('takes the surprise from the most extreme outlier', () => {
    const energySeries = createSeries((timeSec) => (timeSec === 30 ? 14 : 0));
    expect(createRuleReflection({ energySeries, pitchRangeSemitones: 2 }).surprise.kind).toBe(
      'loudest_moment',
    );
  });

  it('words the pattern as a tendency when every metric is in its band', () => {
    expect(createRuleReflection({ wpm: 166 }).pattern.kind).toBe('slightly_fast_pace');
  });

  it('praises no metric when every metric is outside its band', () => {
    const reflection = createRuleReflection(
      { pauses: [], energyRangeDb: 2, pitchRangeSemitones: 2 },
      null,
    );
    expect(reflection.worked.kind).toBe('completed_take');
  });

  it('uses the Hinglish band for a Hinglish take', () => {
    expect(createRuleReflection({ wpm: 180, language: 'hinglish' }).pattern.kind).toBe(
      'slightly_fast_pace',
    );
  });

  it('does not call the pace slow when recognition missed most of the speech', () => {
    expect(createRuleReflection({ wpm: 11 }).pattern.kind).not.toBe('slow_pace');
  });

  it('does not call the pace slow when the take ends in a long silence', () => {
    const options = {
      wpm: 100,
      pauses: createPauses(10, 20, 30),
      speechRuns: [{ startSec: 0, endSec: 40 }],
    };
    expect(createRuleReflection(options).pattern.kind).not.toBe('slow_pace');
  });

  it('judges the pace as the metrics round it', () => {
    expect(createRuleReflection({ wpm: 170.3 }).pattern.kind).toBe('slightly_fast_pace');
  });

  it('praises modestly a best metric that is only just in its band', () => {
    const options = { pauses: [], energyRangeDb: 2, pitchRangeSemitones: 4.6 };
    expect(createRuleReflection(options, null).worked.text).toContain('some rise and fall');
  });

  it('does not name ums on weak evidence', () => {
    expect(getTexts(createRuleReflection({ umCount: 5 })).join(' ')).not.toMatch(/\bums?\b/i);
  });

  it('does not praise few fillers when the audio has several ums', () => {
    const options = { wpm: 200, pauses: [], energyRangeDb: 2, pitchRangeSemitones: 2 };
    const kinds = [0, 5].map(
      (umCount) => createRuleReflection({ ...options, umCount }).worked.kind,
    );
    expect(kinds).toEqual(['few_fillers', 'completed_take']);
  });
});

describe('a device reflection', () => {
  it('quotes the speaker and points to the moment, even in an uneventful take', () => {
    const { worked, pattern, surprise } = createTestReflection(
      'It was on and it was off and that was it',
    );
    const quotingParts = [worked, pattern, surprise].filter(
      ({ text }) => extractQuotations(text).length > 0,
    );
    expect(quotingParts.map(({ momentSec }) => momentSec)).toContainEqual(expect.any(Number));
  });

  it('leads with the last tip when it was followed', () => {
    const history = [createDigest(createAnalysis(SPEECH, { wpm: 200 }), 'slower_pace:0')];
    expect(createTestReflection(SPEECH, {}, { history }).worked.kind).toBe('followed_tip');
  });

  it('repeats a specific pattern rather than state its goal as a tendency', () => {
    const analysis = createAnalysis(PLAIN_SPEECH, { pauses: createPauses(35, 45, 55) });
    const kinds = simulateTakes(createRequest(analysis), 6, DAY_MS).map(
      ({ reflection }) => reflection.pattern.kind,
    );
    expect(kinds).not.toContain('slightly_rare_pauses');
  });

  it('is shorter in the concise style', () => {
    const [defaultText, conciseText] = (['default', 'concise'] as const).map((styleHint) =>
      getTexts(createTestReflection(SPEECH, {}, { styleHint })).join(' '),
    );
    expect(conciseText.length).toBeLessThan(0.8 * defaultText.length);
  });

  it('is deterministic', () => {
    expect(createTestReflection(SPEECH)).toEqual(createTestReflection(SPEECH));
  });
});

describe('comparison', () => {
  function getComparison(before: AnalysisOptions, after: AnalysisOptions) {
    const previousAttempt = createDigest(createAnalysis(SPEECH, before));
    return createTestReflection(SPEECH, after, { previousAttempt }).comparison;
  }

  it('is null for a first attempt', () => {
    expect(createTestReflection(SPEECH).comparison).toBeNull();
  });

  it('puts an improvement before a larger setback', () => {
    expect(getComparison({ wpm: 180 }, { wpm: 160, pitchRangeSemitones: 2 })).toBe(
      'This time you spoke more slowly. Also, your pitch stayed more level.',
    );
  });

  describe('after a tip on pace was followed', () => {
    const previousAttempt = createDigest(
      createAnalysis(SPEECH, { wpm: 180, pitchRangeSemitones: 2 }),
      'slower_pace:0',
    );
    const reflection = createTestReflection(
      SPEECH,
      { wpm: 160 },
      { previousAttempt, history: Array(3).fill(previousAttempt) },
    );

    it('leads with that change', () => {
      expect(reflection.comparison).toMatch(
        /^This time you spoke more slowly, as your tip suggested\./,
      );
    });

    it('is the only part that reports a change', () => {
      expect(getTexts(reflection).join(' ')).not.toMatch(/more slowly|more melody/);
    });
  });

  it('says so when little changed', () => {
    expect(getComparison({ wpm: 150 }, { wpm: 154 })).toContain('much the same');
  });

  it('does not compare with a silent attempt', () => {
    expect(getComparison({ hasEnoughSpeech: false }, {})).toContain('too little speech to compare');
  });
});
