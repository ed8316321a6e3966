const POWER_FLOOR = 1e-10;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Never returns -0, which does not survive a JSON round trip. */
export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

/** Converts a mean square to dB full scale, with a floor of -100 dB. */
export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, POWER_FLOOR));
}

export function convertToSemitones(pitchHz: number, referenceHz: number): number {
  return roundTo(12 * Math.log2(pitchHz / referenceHz), 1);
}

export function computeSum(values: ArrayLike<number>, start = 0, end = values.length): number {
  let sum = 0;
  for (let index = start; index < end; index++) sum += values[index];
  return sum;
}

/** Mean over `start` (inclusive) to `end` (exclusive); 0 for an empty range. */
export function computeMean(values: ArrayLike<number>, start = 0, end = values.length): number {
  return end > start ? computeSum(values, start, end) / (end - start) : 0;
}

/** Hermes sorts in interpreted steps, so longer inputs are subsampled to keep the cost bounded. */
const MAX_SORTED_COUNT = 3000;

/** Nearest-rank quantiles for each of `fractions` in 0..1; zeros when `values` is empty. */
export function computeQuantiles(values: ArrayLike<number>, fractions: number[]): number[] {
  const count = Math.min(values.length, MAX_SORTED_COUNT);
  const sorted = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    sorted[index] = values[Math.floor((index * values.length) / count)];
  }
  sorted.sort();
  return fractions.map((fraction) => sorted[Math.round(fraction * (count - 1))] ?? 0);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantiles(values, [0.5])[0];
}
