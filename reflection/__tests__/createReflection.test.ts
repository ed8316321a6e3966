import { createReflection, INSUFFICIENT_SPEECH_KIND } from '../createReflection';
import type { ReflectionRequest } from '../types';
import {
  createAnalysis,
  createDigest,
  createPauses,
  createRequest,
  createSeries,
  extractQuotations,
  getTexts,
  PART_NAMES,
  SPEECH,
  type AnalysisOptions,
} from './fixtures';

const PLAIN_SPEECH = 'The train crossed the old bridge just before the rain began.';

function reflect(
  text: string | null,
  options?: AnalysisOptions,
  overrides?: Partial<ReflectionRequest>,
) {
  return createReflection(createRequest(createAnalysis(text, options), overrides));
}

function reflectByRule(options: AnalysisOptions, text: string | null = PLAIN_SPEECH) {
  return reflect(text, options, { source: 'rule' });
}

describe('source', () => {
  it.each(['rule', 'device'] as const)('is %s when that is requested', (source) => {
    expect(reflect(SPEECH, {}, { source }).source).toBe(source);
  });

  it.each([
    ['no transcript', null, {}],
    ['a transcript of a few words', 'Hello there', {}],
    ['too little speech', SPEECH, { hasEnoughSpeech: false }],
  ])('is rule for %s', (_, text, options) => {
    expect(reflect(text, options).source).toBe('rule');
  });
});

describe('a take with too little speech', () => {
  it('says that we could not hear enough', () => {
    expect(reflect(null, { hasEnoughSpeech: false }).worked.text).toContain('couldn’t hear enough');
  });

  it('makes no observation', () => {
    const reflection = reflect(null, { hasEnoughSpeech: false });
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
    expect(reflectByRule(options).pattern.kind).toBe(kind);
  });

  it('names the most frequent filler', () => {
    expect(reflectByRule({}, 'It is, basically, late. '.repeat(6)).pattern.text).toContain(
      '“basically”',
    );
  });

  it('takes the pattern from the metric furthest outside its band', () => {
    expect(reflectByRule({ wpm: 175, pitchRangeSemitones: 2 }).pattern.kind).toBe('flat_pitch');
  });

  it('takes the strength from the metric closest to its target', () => {
    const reflection = reflectByRule(
      { pauses: createPauses(15, 30, 45), pitchRangeSemitones: 9 },
      null,
    );
    expect(reflection.worked.kind).toBe('varied_pitch');
  });

  it('matches the tip to the pattern', () => {
    expect(reflectByRule({ wpm: 200 }).tryNext.kind).toBe('slower_pace:0');
  });

  it('takes the surprise from the most extreme outlier', () => {
    const energySeries = createSeries((timeSec) => (timeSec === 30 ? 14 : 0));
    expect(reflectByRule({ energySeries, pitchRangeSemitones: 2 }).surprise.kind).toBe(
      'loudest_moment',
    );
  });

  it('words the pattern as a tendency when every metric is in its band', () => {
    expect(reflectByRule({ wpm: 166 }).pattern.kind).toBe('slightly_fast_pace');
  });

  it('praises no metric when every metric is outside its band', () => {
    const reflection = reflectByRule(
      { pauses: [], energyRangeDb: 2, pitchRangeSemitones: 2 },
      null,
    );
    expect(reflection.worked.kind).toBe('completed_take');
  });

  it('uses the Hinglish band for a Hinglish take', () => {
    expect(reflectByRule({ wpm: 180, language: 'hinglish' }).pattern.kind).toBe(
      'slightly_fast_pace',
    );
  });

  it('does not call the pace slow when recognition missed most of the speech', () => {
    expect(reflectByRule({ wpm: 11 }).pattern.kind).not.toBe('slow_pace');
  });

  it('does not name ums on weak evidence', () => {
    expect(getTexts(reflectByRule({ umCount: 5 })).join(' ')).not.toMatch(/\bums?\b/i);
  });

  it('does not praise few fillers when the audio has several ums', () => {
    const options = { wpm: 200, pauses: [], energyRangeDb: 2, pitchRangeSemitones: 2 };
    const kinds = [0, 5].map((umCount) => reflectByRule({ ...options, umCount }).worked.kind);
    expect(kinds).toEqual(['few_fillers', 'completed_take']);
  });
});

describe('a device reflection', () => {
  it('quotes the speaker and points to the moment, even in an uneventful take', () => {
    const { worked, pattern, surprise } = reflect('It was on and it was off and that was it');
    const quotingParts = [worked, pattern, surprise].filter(
      ({ text }) => extractQuotations(text).length > 0,
    );
    expect(quotingParts.map(({ momentSec }) => momentSec)).toContainEqual(expect.any(Number));
  });

  it('leads with the last tip when it was followed', () => {
    const history = [createDigest(createAnalysis(SPEECH, { wpm: 200 }), 'slower_pace:0')];
    expect(reflect(SPEECH, {}, { history }).worked.kind).toBe('followed_tip');
  });

  it('is shorter in the concise style', () => {
    const [defaultText, conciseText] = (['default', 'concise'] as const).map((styleHint) =>
      getTexts(reflect(SPEECH, {}, { styleHint })).join(' '),
    );
    expect(conciseText.length).toBeLessThan(0.8 * defaultText.length);
  });

  it('is deterministic', () => {
    expect(reflect(SPEECH)).toEqual(reflect(SPEECH));
  });
});

describe('comparison', () => {
  function compare(before: AnalysisOptions, after: AnalysisOptions) {
    const previousAttempt = createDigest(createAnalysis(SPEECH, before));
    return reflect(SPEECH, after, { previousAttempt }).comparison;
  }

  it('is null for a first attempt', () => {
    expect(reflect(SPEECH).comparison).toBeNull();
  });

  it('puts an improvement before a larger setback', () => {
    expect(compare({ wpm: 180 }, { wpm: 160, pitchRangeSemitones: 2 })).toBe(
      'Compared with your last attempt, you spoke more slowly, while your pitch stayed more level.',
    );
  });

  it('says so when little changed', () => {
    expect(compare({ wpm: 150 }, { wpm: 154 })).toContain('much the same');
  });

  it('does not compare with a silent attempt', () => {
    expect(compare({ hasEnoughSpeech: false }, {})).toContain('too little speech to compare');
  });
});
