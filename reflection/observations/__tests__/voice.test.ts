import {
  createAnalysis,
  createContext,
  createSeries,
  createTextContext,
} from '../../__tests__/fixtures';
import {
  observeEmphasisedWord,
  observeFadingEnding,
  observeFirmEnding,
  observeMonotoneStretch,
  observePitchLift,
  observeQuietStretch,
} from '../voice';

const TEXT = 'Breakfast took two hours. The drawer stays shut.';

function createEnding(levelDb: number) {
  return createSeries((timeSec) => (timeSec < 52 ? 0 : levelDb));
}

function createAnalysisWithProsody(
  text: string,
  prosody: { pitchSemitones?: number; relativeLevelDb?: number },
) {
  const analysis = createAnalysis(TEXT);
  const words = analysis.words.map((word) => (word.text === text ? { ...word, ...prosody } : word));
  return { ...analysis, words };
}

describe('observeFadingEnding', () => {
  it('quotes the last words when the level drops', () => {
    const context = createTextContext(TEXT, { energySeries: createEnding(-5) });
    expect(observeFadingEnding(context)?.statements[0]).toContain('“The drawer stays shut”');
  });

  it('ignores a slight drop', () => {
    const context = createTextContext(TEXT, { energySeries: createEnding(-1) });
    expect(observeFadingEnding(context)).toBeNull();
  });
});

describe('observeFirmEnding', () => {
  it('quotes the last words when the level holds up', () => {
    const context = createTextContext(TEXT, { energySeries: createEnding(2) });
    expect(observeFirmEnding(context)?.statements[0]).toContain('“The drawer stays shut”');
  });

  it('does not praise the ending of a take that stopped mid-sentence', () => {
    const context = createTextContext('The drawer stays shut until', {
      energySeries: createEnding(2),
    });
    expect(observeFirmEnding(context)).toBeNull();
  });
});

describe('observeQuietStretch', () => {
  const createDip = (startSec: number, lengthSec: number) =>
    createSeries((timeSec) => (timeSec >= startSec && timeSec < startSec + lengthSec ? -6 : 0));

  it('locates five quiet seconds', () => {
    const context = createTextContext(TEXT, { energySeries: createDip(10, 5) });
    expect(observeQuietStretch(context)?.statements[0]).toContain('“Breakfast took two hours”');
  });

  it('ignores a dip of two seconds', () => {
    expect(
      observeQuietStretch(createTextContext(TEXT, { energySeries: createDip(10, 2) })),
    ).toBeNull();
  });

  it('ignores a dip in the ending', () => {
    expect(
      observeQuietStretch(createTextContext(TEXT, { energySeries: createDip(52, 8) })),
    ).toBeNull();
  });
});

describe('observeMonotoneStretch', () => {
  const pitchSeries = createSeries((timeSec) =>
    timeSec >= 30 && timeSec < 40 ? 0 : (timeSec % 2) * 6 - 3,
  );

  it('points to ten level seconds in a varied take', () => {
    expect(observeMonotoneStretch(createTextContext(TEXT, { pitchSeries }))).toMatchObject({
      momentSec: 30,
    });
  });

  it('ignores a take that is equally level throughout', () => {
    expect(observeMonotoneStretch(createTextContext(TEXT))).toBeNull();
  });
});

describe('observePitchLift', () => {
  it('quotes the keyword with the highest pitch', () => {
    const context = createContext(createAnalysisWithProsody('Breakfast', { pitchSemitones: 6 }));
    expect(observePitchLift(context)?.statements[0]).toContain('“Breakfast”');
  });

  it('ignores a jump as large as an octave error', () => {
    const context = createContext(createAnalysisWithProsody('Breakfast', { pitchSemitones: 12 }));
    expect(observePitchLift(context)).toBeNull();
  });

  it('makes no claim from estimated word times', () => {
    const analysis = createAnalysisWithProsody('Breakfast', { pitchSemitones: 6 });
    const context = createContext({ ...analysis, hasWordTimings: false });
    expect(observePitchLift(context)).toBeNull();
  });
});

describe('observeEmphasisedWord', () => {
  it('quotes the loudest keyword', () => {
    const context = createContext(createAnalysisWithProsody('drawer', { relativeLevelDb: 7 }));
    expect(observeEmphasisedWord(context)?.statements[0]).toContain('“drawer”');
  });

  it('ignores a word that the end of the recording cut short', () => {
    const context = createContext(createAnalysisWithProsody('shut', { relativeLevelDb: 7 }));
    expect(observeEmphasisedWord(context)).toBeNull();
  });

  it('ignores a loud function word', () => {
    const context = createContext(createAnalysisWithProsody('The', { relativeLevelDb: 7 }));
    expect(observeEmphasisedWord(context)).toBeNull();
  });
});
