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
  observePitchLift,
} from '../voice';

const TEXT = 'Breakfast took two hours. The drawer stays shut.';

function createEnding(levelDb: number) {
  return createSeries((timeSec) => (timeSec < 52 ? 0 : levelDb));
}

function stressWord(text: string, prosody: { pitchSemitones?: number; relativeLevelDb?: number }) {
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
});

describe('observePitchLift', () => {
  it('quotes the keyword with the highest pitch', () => {
    const context = createContext(stressWord('Breakfast', { pitchSemitones: 6 }));
    expect(observePitchLift(context)?.statements[0]).toContain('“Breakfast”');
  });

  it('ignores a jump as large as an octave error', () => {
    const context = createContext(stressWord('Breakfast', { pitchSemitones: 12 }));
    expect(observePitchLift(context)).toBeNull();
  });

  it('makes no claim from estimated word times', () => {
    const analysis = stressWord('Breakfast', { pitchSemitones: 6 });
    const context = createContext({ ...analysis, hasWordTimings: false });
    expect(observePitchLift(context)).toBeNull();
  });
});

describe('observeEmphasisedWord', () => {
  it('quotes the loudest keyword', () => {
    const context = createContext(stressWord('drawer', { relativeLevelDb: 7 }));
    expect(observeEmphasisedWord(context)?.statements[0]).toContain('“drawer”');
  });

  it('ignores a loud function word', () => {
    const context = createContext(stressWord('The', { relativeLevelDb: 7 }));
    expect(observeEmphasisedWord(context)).toBeNull();
  });
});
