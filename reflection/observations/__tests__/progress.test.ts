import {
  createAnalysis,
  createContext,
  createDigest,
  createPaceHistory,
  SPEECH,
} from '../../__tests__/fixtures';
import { observeReason } from '../content';
import { observeMetricPatterns } from '../metrics';
import {
  observeFollowedTip,
  observeOpenTip,
  observeRecentChange,
  observeRecentImprovement,
} from '../progress';

function createContextAfterTip(tipKind: string, wpm: number) {
  const history = [createDigest(createAnalysis(SPEECH, { wpm: 210 }), tipKind)];
  return createContext(createAnalysis(SPEECH, { wpm }), { history });
}

describe('observeFollowedTip', () => {
  it('notices a measurement that moved the way the last tip asked', () => {
    const observation = observeFollowedTip(createContextAfterTip('slower_pace:0', 160), []);
    expect(observation?.statements[0]).toBe(
      'your last tip was about slowing down, and this time you spoke more slowly',
    );
  });

  it('quotes the evidence for a tip on content', () => {
    const context = createContextAfterTip('stated_reason:0', 160);
    const observation = observeFollowedTip(context, [observeReason(context)!]);
    expect(observation?.statements[0]).toContain('“because you get nervous');
  });

  it('does not credit a change that overshoots the band', () => {
    expect(observeFollowedTip(createContextAfterTip('slower_pace:0', 80), [])).toBeNull();
  });

  it('looks past a silent take to the last real tip', () => {
    const context = createContextAfterTip('slower_pace:0', 160);
    context.history.unshift(createDigest(createAnalysis(null, { hasEnoughSpeech: false })));
    expect(observeFollowedTip(context, [])).not.toBeNull();
  });

  it('ignores a tip that did not come from the catalog', () => {
    expect(observeFollowedTip(createContextAfterTip('cloud', 160), [])).toBeNull();
  });
});

describe('observeOpenTip', () => {
  it('returns to the last tip when its pattern is unchanged', () => {
    const context = createContextAfterTip('slower_pace:0', 208);
    expect(observeOpenTip(context, observeMetricPatterns(context))?.goal).toBe('slower_pace');
  });

  it('stays quiet when the measurement improved', () => {
    const context = createContextAfterTip('slower_pace:0', 190);
    expect(observeOpenTip(context, observeMetricPatterns(context))).toBeNull();
  });

  it('does not return to a tip twice in a row', () => {
    const context = createContextAfterTip('slower_pace:0', 208);
    context.history[0].reflection.pattern.kind = 'open_tip';
    expect(observeOpenTip(context, observeMetricPatterns(context))).toBeNull();
  });
});

describe('observeRecentImprovement', () => {
  const analysis = createAnalysis(SPEECH, { wpm: 155 });

  it('compares with the median of recent takes', () => {
    const context = createContext(analysis, { history: createPaceHistory([190, 195, 200]) });
    expect(observeRecentImprovement(context)?.statements[0]).toContain('you spoke more slowly');
  });

  it('does not praise a pace that went from too fast to too slow', () => {
    const context = createContext(createAnalysis(SPEECH, { wpm: 115 }), {
      history: createPaceHistory([200, 205, 210]),
    });
    expect(observeRecentImprovement(context)).toBeNull();
  });

  it('needs three recent takes', () => {
    const context = createContext(analysis, { history: createPaceHistory([190, 195]) });
    expect(observeRecentImprovement(context)).toBeNull();
  });

  it('ignores takes in another language', () => {
    const context = createContext(analysis, {
      history: createPaceHistory([200, 205, 210], 'hinglish'),
    });
    expect(observeRecentImprovement(context)).toBeNull();
  });
});

describe('observeRecentChange', () => {
  it('does not present more fillers as a surprise', () => {
    const context = createContext(createAnalysis(`${'Basically, we left. '.repeat(6)} ${SPEECH}`), {
      history: createPaceHistory([150, 148, 152]),
    });
    expect(observeRecentChange(context)).toBeNull();
  });

  it('states a departure from the usual', () => {
    const context = createContext(createAnalysis(SPEECH, { wpm: 185 }), {
      history: createPaceHistory([150, 148, 152]),
    });
    expect(observeRecentChange(context)?.statements[0]).toBe(
      'you spoke more briskly than in your recent takes',
    );
  });
});
