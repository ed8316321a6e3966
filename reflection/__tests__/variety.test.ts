import type { ReflectionRequest } from '../types';
import {
  createAnalysis,
  createRequest,
  createSeries,
  DAY_MS,
  getTexts,
  simulateTakes,
  SPEECH,
} from './fixtures';

const TAKE_COUNT = 30;
const analysis = createAnalysis(SPEECH, { wpm: 195 });

const REQUESTS: [string, ReflectionRequest][] = [
  ['device', createRequest(analysis)],
  ['concise device', createRequest(analysis, { styleHint: 'concise' })],
  ['uneventful device', createRequest(createAnalysis('It was on and it was off and that was it'))],
  ['rule', createRequest(analysis, { source: 'rule' })],
  ['concise rule', createRequest(analysis, { source: 'rule', styleHint: 'concise' })],
  ['audio-only', createRequest(createAnalysis(null))],
];

describe.each(REQUESTS)('thirty identical takes with %s reflections', (_, request) => {
  describe.each([
    ['every ten minutes', DAY_MS / 144],
    ['three times a day', DAY_MS / 3],
    ['daily', DAY_MS],
    ['every ten days', 10 * DAY_MS],
  ])('recorded %s', (_, intervalMs) => {
    const takes = simulateTakes(request, TAKE_COUNT, intervalMs);

    it('never get the same reflection twice', () => {
      const texts = takes.map(({ reflection }) => getTexts(reflection).join(' '));
      expect(new Set(texts).size).toBe(TAKE_COUNT);
    });

    it('never get the same tip within a week', () => {
      const repeats = takes.filter(({ reflection }, index) =>
        takes
          .slice(Math.max(0, index - Math.floor((7 * DAY_MS) / intervalMs)), index)
          .some((earlier) => earlier.reflection.tryNext.text === reflection.tryNext.text),
      );
      expect(repeats).toEqual([]);
    });
  });
});

it('keeps the daily tip of a rule reflection matched to its pattern', () => {
  const takes = simulateTakes(createRequest(analysis, { source: 'rule' }), TAKE_COUNT, DAY_MS);
  const goals = takes.map(({ reflection }) => reflection.tryNext.kind.split(':')[0]);
  expect(new Set(goals)).toEqual(new Set(['slower_pace']));
});

it('finds a different strength in the same take on consecutive days', () => {
  const takes = simulateTakes(createRequest(analysis), 4, DAY_MS);
  expect(new Set(takes.map(({ reflection }) => reflection.worked.kind)).size).toBe(4);
});

it('does not let frequent fillers crowd out a fast pace', () => {
  const fillerAnalysis = createAnalysis(`${'So, it is, you know, late. '.repeat(8)} ${SPEECH}`, {
    wpm: 200,
  });
  const takes = simulateTakes(createRequest(fillerAnalysis), 5, DAY_MS);
  expect(takes.map(({ reflection }) => reflection.pattern.kind)).toContain('fast_pace');
});

it('does not follow a surprise about volume with one about pitch', () => {
  const peakAnalysis = createAnalysis(SPEECH, {
    energySeries: createSeries((timeSec) => (timeSec === 20 ? 12 : 0)),
    pitchSeries: createSeries((timeSec) => (timeSec === 40 ? 9 : 0)),
  });
  const kinds = simulateTakes(createRequest(peakAnalysis), 2, DAY_MS).map(
    ({ reflection }) => reflection.surprise.kind,
  );
  expect(kinds.filter((kind) => ['loudest_moment', 'highest_pitch'].includes(kind))).toHaveLength(
    1,
  );
});
