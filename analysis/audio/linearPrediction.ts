import { SPEECH_FRAME_LENGTH, SPEECH_SAMPLE_RATE } from '@/analysis/audio/signals';
import { clamp, computeMean } from '@/analysis/statistics';

export const BAND_COUNT = 16;

/** 300 to 3,200 Hz, evenly spaced on the mel scale. */
export const BANDS_HZ = Array.from(
  { length: BAND_COUNT },
  (_, band) => 1000 * 3.9 ** (band / (BAND_COUNT - 1)) - 700,
);

/** 250 to 2,850 Hz. */
const FORMANT_GRID_HZ = Array.from({ length: 53 }, (_, index) => 250 + 50 * index);

const LPC_ORDER = 10;
/** 30 ms. */
const WINDOW_LENGTH = 240;
const PRE_EMPHASIS = 0.9;
/** Added white noise, as a fraction of the energy; keeps the recursion stable on pure tones. */
const WHITE_NOISE_FRACTION = 1e-4;
/** A formant that lies between two bands must still show in both. */
const ENVELOPE_RADIUS_SCALE = 0.97;
/** Two close formants must show as two peaks. */
const FORMANT_RADIUS_SCALE = 1.04;

const HAMMING_WINDOW = Float32Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (WINDOW_LENGTH - 1)),
);

function computeTwiceCosine(frequencyHz: number): number {
  return 2 * Math.cos((2 * Math.PI * frequencyHz) / SPEECH_SAMPLE_RATE);
}

const BAND_TWICE_COSINES = BANDS_HZ.map(computeTwiceCosine);
const FORMANT_TWICE_COSINES = FORMANT_GRID_HZ.map(computeTwiceCosine);

/**
 * Lags 0..`LPC_ORDER` of the windowed, pre-emphasised signal. The delay line is held in variables
 * because array reads dominate the cost on an interpreter.
 */
// prettier-ignore
function autocorrelate(signal: Float32Array, offset: number): number[] {
  const window = HAMMING_WINDOW;
  let r0 = 0, r1 = 0, r2 = 0, r3 = 0, r4 = 0, r5 = 0, r6 = 0, r7 = 0, r8 = 0, r9 = 0, r10 = 0;
  let x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0, x7 = 0, x8 = 0, x9 = 0, x10 = 0;
  let previous = signal[offset];
  for (let index = 0; index < WINDOW_LENGTH; index++) {
    const sample = signal[offset + index];
    const x0 = (sample - PRE_EMPHASIS * previous) * window[index];
    previous = sample;
    r0 += x0 * x0; r1 += x0 * x1; r2 += x0 * x2; r3 += x0 * x3; r4 += x0 * x4; r5 += x0 * x5;
    r6 += x0 * x6; r7 += x0 * x7; r8 += x0 * x8; r9 += x0 * x9; r10 += x0 * x10;
    x10 = x9; x9 = x8; x8 = x7; x7 = x6; x6 = x5; x5 = x4; x4 = x3; x3 = x2; x2 = x1; x1 = x0;
  }
  return [r0, r1, r2, r3, r4, r5, r6, r7, r8, r9, r10];
}

/** The Levinson-Durbin recursion: coefficients 0..`LPC_ORDER` of the prediction error filter. */
function solvePredictor(autocorrelation: number[]): number[] {
  const coefficients = [1];
  let error = autocorrelation[0] * (1 + WHITE_NOISE_FRACTION) + Number.EPSILON;
  for (let order = 1; order <= LPC_ORDER; order++) {
    let residual = 0;
    for (let lag = 0; lag < order; lag++)
      residual += coefficients[lag] * autocorrelation[order - lag];
    const reflection = -residual / error;
    coefficients.push(0);
    for (let lag = 0; 2 * lag <= order; lag++) {
      const lower = coefficients[lag];
      const upper = coefficients[order - lag];
      coefficients[lag] = lower + reflection * upper;
      coefficients[order - lag] = upper + reflection * lower;
    }
    error *= 1 - reflection * reflection;
  }
  return coefficients;
}

/** The prediction error filter of the 30 ms around `frame`. */
export function computePredictor(speechBand: Float32Array, frame: number): number[] {
  const offset = clamp((frame - 1) * SPEECH_FRAME_LENGTH, 0, speechBand.length - WINDOW_LENGTH);
  return solvePredictor(autocorrelate(speechBand, offset));
}

/** Scales the radius of every pole: below 1 widens the resonances, above 1 sharpens them. */
function scalePoles(predictor: number[], radiusScale: number): number[] {
  const scaled = [1];
  for (let lag = 1, scale = radiusScale; lag <= LPC_ORDER; lag++, scale *= radiusScale) {
    scaled.push(predictor[lag] * scale);
  }
  return scaled;
}

/** The filter's power response at one frequency, by the Goertzel recurrence. */
function computePowerResponse(predictor: number[], twiceCosine: number): number {
  let state1 = 0;
  let state2 = 0;
  for (let lag = 0; lag <= LPC_ORDER; lag++) {
    const state = predictor[lag] + twiceCosine * state1 - state2;
    state2 = state1;
    state1 = state;
  }
  return state1 * state1 + state2 * state2 - twiceCosine * state1 * state2;
}

/** A level in dB for each of `BANDS_HZ`, about their mean: the vowel's shape without its loudness. */
export function computeEnvelope(predictor: number[]): number[] {
  const widened = scalePoles(predictor, ENVELOPE_RADIUS_SCALE);
  const envelope: number[] = [];
  for (let band = 0; band < BAND_COUNT; band++) {
    envelope.push(-10 * Math.log10(computePowerResponse(widened, BAND_TWICE_COSINES[band])));
  }
  const meanDb = computeMean(envelope);
  for (let band = 0; band < BAND_COUNT; band++) envelope[band] -= meanDb;
  return envelope;
}

/** The second peak of the spectrum; the top of the search range when there is none. */
export function findSecondFormantHz(predictor: number[]): number {
  const sharpened = scalePoles(predictor, FORMANT_RADIUS_SCALE);
  let peakCount = 0;
  let wasRising = false;
  let previousGain = Infinity;
  for (let index = 0; index < FORMANT_GRID_HZ.length; index++) {
    const gain = 1 / computePowerResponse(sharpened, FORMANT_TWICE_COSINES[index]);
    const isRising = gain > previousGain;
    if (wasRising && !isRising && ++peakCount === 2) return FORMANT_GRID_HZ[index - 1];
    wasRising = isRising;
    previousGain = gain;
  }
  return FORMANT_GRID_HZ[FORMANT_GRID_HZ.length - 1];
}
