import {
  SPEECH,
  createAnalysis,
  createAnalysisWithPausesBefore,
  createContext,
  createPauses,
  createSeries,
  createTextContext,
} from '../../__tests__/fixtures';
import {
  observeAcceleration,
  observeFastestStretch,
  observeClauseEndPause,
  observeLongRun,
  observeMidPhrasePauses,
  observeRushedOpening,
  observeSteadyPace,
} from '../timing';

const LANDED_SPEECH = 'We stayed home. Breakfast took two hours. Try it.';

/** Half of the words fall in the first quarter of the take. */
function createRushedAnalysis(hasWordTimings: boolean) {
  const analysis = createAnalysis(SPEECH, { hasWordTimings });
  const words = analysis.words.map((word) => ({ ...word, startSec: word.startSec ** 2 / 60 }));
  return { ...analysis, words };
}

describe('observeClauseEndPause', () => {
  it('quotes the line before a pause', () => {
    const context = createContext(createAnalysisWithPausesBefore(LANDED_SPEECH, 'Try'));
    expect(observeClauseEndPause(context)?.statements[0]).toContain('“Breakfast took two hours”');
  });

  it('makes no claim from estimated word times', () => {
    const analysis = createAnalysisWithPausesBefore(LANDED_SPEECH, 'Try');
    const context = createContext({ ...analysis, hasWordTimings: false });
    expect(observeClauseEndPause(context)).toBeNull();
  });

  it('ignores a pause inside a phrase', () => {
    const context = createContext(createAnalysisWithPausesBefore(LANDED_SPEECH, 'hours'));
    expect(observeClauseEndPause(context)).toBeNull();
  });
});

describe('observeMidPhrasePauses', () => {
  it('quotes the words before a pause that splits a phrase', () => {
    const text = 'We went to the station and lost my ticket.';
    const context = createContext(createAnalysisWithPausesBefore(text, 'station', 'ticket'));
    expect(observeMidPhrasePauses(context)?.statements[0]).toContain('“went to the”');
  });
});

describe('observeLongRun', () => {
  it('points to the start of a long unbroken run', () => {
    const context = createTextContext(SPEECH, { pauses: createPauses(9, 50) });
    expect(observeLongRun(context)).toMatchObject({
      momentSec: 10,
      statements: expect.arrayContaining(['you went 40 seconds without a full pause']),
    });
  });

  it('ignores a take with regular pauses', () => {
    const context = createTextContext(SPEECH);
    expect(observeLongRun(context)).toBeNull();
  });
});

describe('observeRushedOpening', () => {
  it('notices an opening that is faster than the rest', () => {
    const context = createContext(createRushedAnalysis(true));
    expect(observeRushedOpening(context)?.statements[0]).toContain('ran faster than the rest');
  });

  it('makes no claim from estimated word times', () => {
    const context = createContext(createRushedAnalysis(false));
    expect(observeRushedOpening(context)).toBeNull();
  });

  it('ignores an even pace', () => {
    const context = createTextContext(SPEECH);
    expect(observeRushedOpening(context)).toBeNull();
  });
});

describe('observeAcceleration', () => {
  it('points to the start of a faster last third', () => {
    const context = createTextContext(SPEECH, {
      paceSeries: createSeries((timeSec) => (timeSec < 40 ? 145 : 190)),
    });
    expect(observeAcceleration(context)).toMatchObject({ momentSec: 40 });
  });

  it('ignores a rise that stays inside the band', () => {
    const context = createTextContext(SPEECH, {
      paceSeries: createSeries((timeSec) => (timeSec < 40 ? 120 : 160)),
    });
    expect(observeAcceleration(context)).toBeNull();
  });
});

describe('observeSteadyPace', () => {
  it('notices an even pace inside the band', () => {
    const context = createTextContext(SPEECH);
    expect(observeSteadyPace(context)).toMatchObject({ kind: 'steady_pace' });
  });

  it('does not praise an even pace that is too fast', () => {
    const context = createTextContext(SPEECH, { wpm: 200 });
    expect(observeSteadyPace(context)).toBeNull();
  });
});

describe('observeFastestStretch', () => {
  it('points to the fastest stretch', () => {
    const context = createTextContext(SPEECH, {
      paceSeries: createSeries((timeSec) => (timeSec === 30 ? 220 : 150)),
    });
    expect(observeFastestStretch(context)?.statements[0]).toContain(
      'around “breakfast took two hours”',
    );
  });
});
