import { createAnalysis, createDigest, createRequest, DAY_MS } from '../../__tests__/fixtures';
import { TIPS } from '../catalog';
import { getTipGoal, selectTip } from '../selectTip';

const analysis = createAnalysis(null);

/** A request made `dayCount` days after every tip on firm endings was given, index 0 last. */
function createRequestAfterAllTips(dayCount: number) {
  const history = TIPS.firm_ending.map((_, index) =>
    createDigest(analysis, `firm_ending:${index}`),
  );
  const createdAt = new Date(Date.parse(history[0].createdAt) + dayCount * DAY_MS).toISOString();
  return createRequest(analysis, { history, createdAt });
}

describe('selectTip', () => {
  it('names the speaker’s own word', () => {
    const tip = selectTip({ goal: 'fewer_fillers', tipQuote: '“matlab”' }, createRequest(analysis));
    expect(tip.text).toBe('Let one breath pass where “matlab” would go.');
  });

  it('does not put a sentence’s capital in the middle of a tip', () => {
    const tip = selectTip({ goal: 'fewer_fillers', tipQuote: '“So”' }, createRequest(analysis));
    expect(tip.text).not.toContain('“So”');
  });

  it('keeps the capital of "I"', () => {
    const tip = selectTip({ goal: 'fewer_hedges', tipQuote: '“I think”' }, createRequest(analysis));
    expect(tip.text).toContain('“I think”');
  });

  it('skips the tips that need a quotation when there is none', () => {
    expect(selectTip({ goal: 'fewer_fillers' }, createRequest(analysis)).kind).toBe(
      'fewer_fillers:1',
    );
  });

  it('gives a general tip when every matching tip was given this week', () => {
    expect(getTipGoal(selectTip({ goal: 'firm_ending' }, createRequestAfterAllTips(6)))).toBe(
      'general',
    );
  });

  it('introduces a general tip as a change of subject', () => {
    expect(selectTip({ goal: 'firm_ending' }, createRequestAfterAllTips(6)).text).toMatch(
      /^For a change, sum up/,
    );
  });

  it('prefers a tip for a related goal to a general one', () => {
    const history = TIPS.varied_pitch.map((_, index) =>
      createDigest(analysis, `varied_pitch:${index}`),
    );
    const tip = selectTip({ goal: 'varied_pitch' }, createRequest(analysis, { history }));
    expect(getTipGoal(tip)).toBe('varied_energy');
  });

  it('does not repeat a tip later on the same weekday', () => {
    expect(getTipGoal(selectTip({ goal: 'firm_ending' }, createRequestAfterAllTips(7.2)))).toBe(
      'general',
    );
  });

  it('returns to the oldest matching tip after a week', () => {
    expect(selectTip({ goal: 'firm_ending' }, createRequestAfterAllTips(8)).kind).toBe(
      'firm_ending:3',
    );
  });
});

describe('TIPS', () => {
  it('holds no text twice', () => {
    const texts = Object.values(TIPS).flat();
    expect(new Set(texts).size).toBe(texts.length);
  });
});
