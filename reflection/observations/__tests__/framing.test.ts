import { SPEECH, createAnalysis, createContext, createTextContext } from '../../__tests__/fixtures';
import {
  observeClearClosing,
  observeDirectOpening,
  observeLateStart,
  observePreamble,
  observePromptEcho,
  observeTimeLimitCutoff,
  observeTrailingClosing,
} from '../framing';

describe('observeDirectOpening', () => {
  it('quotes an opening without preamble', () => {
    const context = createTextContext('Trains beat cars. They are cheap.');
    expect(observeDirectOpening(context)?.statements[0]).toContain('“Trains beat cars”');
  });

  it('does not apply after a filler', () => {
    const context = createTextContext('So, trains beat cars.');
    expect(observeDirectOpening(context)).toBeNull();
  });

  it('does not apply after an um that only the audio has', () => {
    const context = createTextContext('Trains beat cars.', {
      filledPauses: [{ startSec: 0, endSec: 0.4 }],
    });
    expect(observeDirectOpening(context)).toBeNull();
  });
});

describe('observePreamble', () => {
  it('quotes the words before the answer', () => {
    const context = createTextContext('Okay, so, basically, trains beat cars.');
    expect(observePreamble(context)?.statements[0]).toContain('“Okay, so, basically”');
  });

  it('allows a single opening word', () => {
    const context = createTextContext('Well, trains beat cars.');
    expect(observePreamble(context)).toBeNull();
  });
});

describe('observeLateStart', () => {
  it('measures the silence before the first word', () => {
    const context = createTextContext(SPEECH, { speechRuns: [{ startSec: 6, endSec: 60 }] });
    expect(observeLateStart(context)?.statements[0]).toContain('about 6 seconds in');
  });
});

describe('observePromptEcho', () => {
  it('quotes a subject word of the prompt, in any case', () => {
    const context = createContext(createAnalysis('mountains win for me.'), {
      prompt: { text: 'Mountains or the sea?', kind: 'argue' },
    });
    expect(observePromptEcho(context)?.statements[0]).toContain('“mountains”');
  });

  it('ignores the instruction words of the prompt', () => {
    const context = createContext(createAnalysis('Let me explain it.'), {
      prompt: { text: 'Explain your job.', kind: 'teach' },
    });
    expect(observePromptEcho(context)).toBeNull();
  });
});

describe('observeClearClosing', () => {
  it('quotes a conclusion near the end', () => {
    const context = createTextContext(`${SPEECH} In short, rest matters.`);
    expect(observeClearClosing(context)?.statements[0]).toContain('“In short, rest matters”');
  });

  it('ignores the same marker early in the take', () => {
    const context = createTextContext(
      `In short, rest matters. ${'We sat by the lake. '.repeat(8)}`,
    );
    expect(observeClearClosing(context)).toBeNull();
  });
});

describe('observeTrailingClosing', () => {
  it('quotes a phrase that trails off', () => {
    const context = createTextContext('Trains beat cars. So yeah.');
    expect(observeTrailingClosing(context)?.statements[0]).toContain('“So yeah”');
  });

  it('ignores the same phrase before the end', () => {
    const context = createTextContext('So yeah, trains beat cars.');
    expect(observeTrailingClosing(context)).toBeNull();
  });
});

describe('observeTimeLimitCutoff', () => {
  function createContextSpokenUntil(text: string, durationSec: number) {
    return createTextContext(text, {
      durationSec,
      speechRuns: [{ startSec: 0, endSec: durationSec }],
    });
  }

  it('quotes the words on which the time ran out', () => {
    const context = createContextSpokenUntil('We left. Then the bridge turned', 120);
    expect(observeTimeLimitCutoff(context)?.statements[0]).toContain('“Then the bridge turned”');
  });

  it('ignores a sentence that ended at the limit', () => {
    expect(observeTimeLimitCutoff(createContextSpokenUntil('The bridge turned.', 120))).toBeNull();
  });

  it('ignores a take that the speaker stopped', () => {
    expect(observeTimeLimitCutoff(createContextSpokenUntil('The bridge turned', 80))).toBeNull();
  });
});
