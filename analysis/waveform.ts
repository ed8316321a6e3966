export const WAVEFORM_PEAK_COUNT = 64;

const MAX_PEAK = 100;
/** About -48 dB full scale. Quieter takes are not normalised, so that silence looks flat. */
const MIN_NORMALIZED_RMS = 0.004;
const MAX_SAMPLES_PER_BUCKET = 1000;

/** RMS about the mean, estimated from evenly spaced samples so that the cost is bounded. */
function estimateRms(samples: Float32Array, start: number, end: number): number {
  const stride = Math.max(1, (end - start) / MAX_SAMPLES_PER_BUCKET);
  let count = 0;
  let sum = 0;
  let squareSum = 0;
  for (let position = start; position < end; position += stride) {
    const sample = samples[Math.floor(position)];
    if (!Number.isFinite(sample)) continue;
    count++;
    sum += sample;
    squareSum += sample * sample;
  }
  return count === 0 ? 0 : Math.sqrt(Math.max(0, squareSum / count - (sum / count) ** 2));
}

/** Bar heights for a waveform: 64 integers in 0..100, relative to the loudest bar. */
export function computeWaveformPeaks(samples: Float32Array): number[] {
  const getBucketStart = (index: number): number =>
    Math.floor((index * samples.length) / WAVEFORM_PEAK_COUNT);
  const levels = Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, index) =>
    estimateRms(samples, getBucketStart(index), getBucketStart(index + 1)),
  );
  const maxLevel = Math.max(MIN_NORMALIZED_RMS, ...levels);
  return levels.map((level) => Math.round((MAX_PEAK * level) / maxLevel));
}
