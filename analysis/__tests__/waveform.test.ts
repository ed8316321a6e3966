import { computeWaveformPeaks } from '@/analysis/waveform';
import { addNoise, concatenate, synthesizeSilence } from '@/dev/testing/synthesis';

const silence = synthesizeSilence(1);

describe('computeWaveformPeaks', () => {
  it('scales the loudest bar to 100', () => {
    expect(Math.max(...computeWaveformPeaks(addNoise(silence, 0.05)))).toBe(100);
  });

  it('draws the silent half of a take flat', () => {
    const peaks = computeWaveformPeaks(concatenate(addNoise(silence, 0.5), silence));
    expect(peaks.slice(32)).toEqual(Array(32).fill(0));
  });

  it('does not amplify a nearly silent take', () => {
    expect(Math.max(...computeWaveformPeaks(addNoise(silence, 1e-4)))).toBeLessThan(10);
  });

  it('keeps the noise of a quiet room low', () => {
    expect(Math.max(...computeWaveformPeaks(addNoise(silence, 0.001)))).toBeLessThan(20);
  });

  it('returns 64 zeros for no samples', () => {
    expect(computeWaveformPeaks(new Float32Array(0))).toEqual(Array(64).fill(0));
  });
});
