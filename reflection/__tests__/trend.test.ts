import { describeRecentTrend } from '../trend';
import { createAnalysis, createDigest, createPaceHistory } from './fixtures';

describe('describeRecentTrend', () => {
  it.each([[[]], [[150, 150, 200, 200, 200]]])(
    'says nothing with fewer than six takes: %j',
    (wpms) => {
      expect(describeRecentTrend(createPaceHistory(wpms))).toBeNull();
    },
  );

  it('describes a lasting improvement', () => {
    expect(describeRecentTrend(createPaceHistory([160, 165, 158, 195, 200, 190]))).toBe(
      'Your pace has eased.',
    );
  });

  it('says nothing when one recent take contradicts the improvement', () => {
    expect(describeRecentTrend(createPaceHistory([160, 205, 158, 195, 200, 190]))).toBeNull();
  });

  it('says nothing about a change for the worse', () => {
    expect(describeRecentTrend(createPaceHistory([195, 200, 190, 160, 165, 158]))).toBeNull();
  });

  it('names the filler that comes up less', () => {
    const history = [1, 0, 1, 6, 5, 7].map((count) =>
      createDigest(createAnalysis(`We left. ${'It is, basically, late. '.repeat(count)}`)),
    );
    expect(describeRecentTrend(history)).toBe('You say “basically” less often.');
  });

  it('mentions a pace that has stayed comfortable', () => {
    expect(describeRecentTrend(createPaceHistory([150, 148, 155, 152, 149, 151]))).toContain(
      'easy to follow',
    );
  });

  it('does not compare across languages', () => {
    const history = [
      ...createPaceHistory([160, 165, 158]),
      ...createPaceHistory([200, 210, 205], 'hinglish'),
    ];
    expect(describeRecentTrend(history)).toBeNull();
  });
});
