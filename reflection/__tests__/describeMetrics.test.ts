import { describeMetrics } from '../describeMetrics';
import {
  createAnalysis,
  createPauses,
  createSeries,
  SPEECH,
  type AnalysisOptions,
} from './fixtures';

function describeTake(options: AnalysisOptions, text: string | null = SPEECH) {
  return describeMetrics(createAnalysis(text, options));
}

describe('pace', () => {
  it('gives the rate and the band', () => {
    expect(describeTake({ wpm: 152.3 }).pace).toEqual({
      title: 'A comfortable pace',
      detail: '152 words a minute',
      bandCaption: 'Shaded: 130–170, comfortable for English',
    });
  });

  it.each([
    [129, 'An unhurried pace'],
    [170.4, 'A comfortable pace'],
    [171, 'A quick pace'],
  ])('titles %d words a minute by the rounded rate', (wpm, title) => {
    expect(describeTake({ wpm }).pace.title).toBe(title);
  });

  it('shows the Hinglish band', () => {
    expect(describeTake({ language: 'hinglish' }).pace.bandCaption).toContain('140–185');
  });

  it('is not measured without a transcript', () => {
    expect(describeTake({}, null).pace.detail).toBe('Not measured');
  });
});

describe('pauses', () => {
  it.each([
    [[], 'No pauses', 'One continuous flow'],
    [createPauses(5), '1 pause', 'It lasted 1 second'],
    [[...createPauses(5), { startSec: 9, endSec: 10.6 }], '2 pauses', 'Longest 1.6 seconds'],
  ])('describes %j', (pauses, title, detail) => {
    expect(describeTake({ pauses }).pauses).toEqual({ title, detail });
  });
});

describe('energy', () => {
  it('describes the range and the ending', () => {
    const energySeries = createSeries((timeSec) => (timeSec < 52 ? 0 : -5));
    expect(describeTake({ energyRangeDb: 9, energySeries }).energy).toEqual({
      title: 'Lively energy',
      detail: 'Softer at the end',
    });
  });
});

describe('fillers', () => {
  it('lists the most frequent first and marks an estimated um count', () => {
    const { fillers } = describeTake(
      { language: 'hinglish', umCount: 3 },
      'Matlab, train lo. '.repeat(4),
    );
    expect(fillers.labels).toEqual(['matlab ×4', 'um, about 3']);
  });

  it('says that words are not measured beside ums heard without a transcript', () => {
    expect(describeTake({ umCount: 3 }, null).fillers.labels).toEqual([
      'um, about 3',
      'words not measured',
    ]);
  });

  it('is not measured, rather than zero, without a transcript', () => {
    expect(describeTake({}, null).fillers).toEqual({ labels: [], emptyText: 'Not measured' });
  });
});

it('measures nothing in a take with too little speech', () => {
  const { pace, pauses, energy, fillers } = describeTake({ hasEnoughSpeech: false });
  expect([pace.detail, pauses.detail, energy.detail, fillers.emptyText]).toEqual(
    Array(4).fill('Not measured'),
  );
});
