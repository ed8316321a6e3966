import { createBarsPath, resamplePeaks } from '../waveformPath';

const GEOMETRY = { barPitch: 10, barWidth: 4, height: 44 };

describe('resamplePeaks', () => {
  test('keeps the maximum of each range', () => {
    expect(resamplePeaks([1, 9, 4, 2, 3, 7], 3)).toEqual([9, 4, 7]);
  });

  test('repeats peaks when there are more bars than peaks', () => {
    expect(resamplePeaks([5, 8], 4)).toEqual([5, 5, 8, 8]);
  });

  test('returns zeros for no peaks', () => {
    expect(resamplePeaks([], 2)).toEqual([0, 0]);
  });
});

describe('createBarsPath', () => {
  test('centres each bar and leaves room for its caps', () => {
    expect(createBarsPath([1, 0.5], GEOMETRY)).toBe('M5.0 2.0v40.0M15.0 12.0v20.0');
  });

  test('gives level 0 a non-zero length, so that its caps are drawn', () => {
    expect(createBarsPath([0], GEOMETRY)).toMatch(/v0\.1$/);
  });

  test('offsets the bars by startIndex', () => {
    expect(createBarsPath([1], GEOMETRY, 3)).toBe('M35.0 2.0v40.0');
  });
});
