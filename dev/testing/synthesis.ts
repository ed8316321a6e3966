import { ANALYSIS_SAMPLE_RATE } from '@/analysis/constants';

type Formants = [number, number, number];

interface VoiceOptions {
  pitchHz?: number;
  gain?: number;
}

const FORMANT_BANDWIDTH_HZ = 90;
const NEUTRAL_FORMANTS: Formants = [620, 1200, 2500];
const VOWEL_FORMANTS: Formants[] = [
  [300, 2200, 2900],
  [550, 1750, 2500],
  [330, 900, 2300],
  [420, 1900, 2600],
  [700, 1100, 2500],
];

function countSamples(durationSec: number): number {
  return Math.round(durationSec * ANALYSIS_SAMPLE_RATE);
}

/** A pulse train through three resonators. `getFormants` receives the progress in 0..1. */
function synthesizeVowel(
  durationSec: number,
  getFormants: (progress: number) => Formants,
  { pitchHz = 120, gain = 1 }: VoiceOptions,
): Float32Array {
  const { PI, cos, exp, floor, min, sqrt } = Math;
  const samples = new Float32Array(countSamples(durationSec));
  const radius = exp((-PI * FORMANT_BANDWIDTH_HZ) / ANALYSIS_SAMPLE_RATE);
  const states = NEUTRAL_FORMANTS.map(() => [0, 0]);
  const rampLength = countSamples(0.02);
  const cyclesPerSample = pitchHz / ANALYSIS_SAMPLE_RATE;
  let source = 0;
  let squareSum = 0;
  for (let index = 0; index < samples.length; index++) {
    const isPulse = floor(index * cyclesPerSample) > floor((index - 1) * cyclesPerSample);
    source = 0.8 * source + Number(isPulse) - cyclesPerSample;
    const formants = getFormants(index / samples.length);
    let value = source;
    for (let formant = 0; formant < formants.length; formant++) {
      const state = states[formant];
      const feedback = 2 * radius * cos((2 * PI * formants[formant]) / ANALYSIS_SAMPLE_RATE);
      value = (1 - feedback + radius ** 2) * value + feedback * state[0] - radius ** 2 * state[1];
      state[1] = state[0];
      state[0] = value;
    }
    samples[index] = value * min(1, index / rampLength, (samples.length - index) / rampLength);
    squareSum += value * value;
  }
  const scale = (0.1 * gain) / sqrt(squareSum / samples.length);
  return samples.map((sample) => sample * scale);
}

export function concatenate(...parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

export function synthesizeSilence(durationSec: number): Float32Array {
  return new Float32Array(countSamples(durationSec));
}

/** Speech-like syllables, each a glide between two vowels followed by a 30 ms closure. */
export function synthesizeSpeech(
  durationSec: number,
  options: VoiceOptions & { syllablesPerSec?: number } = {},
): Float32Array {
  const syllablesPerSec = options.syllablesPerSec ?? 4;
  const syllables = VOWEL_FORMANTS.map((from, index) => {
    const to = VOWEL_FORMANTS[(index + 1) % VOWEL_FORMANTS.length];
    const getFormants = (progress: number): Formants =>
      from.map((hz, formant) => hz + progress * (to[formant] - hz)) as Formants;
    return concatenate(
      synthesizeVowel(1 / syllablesPerSec - 0.03, getFormants, options),
      synthesizeSilence(0.03),
    );
  });
  const syllableCount = Math.round(durationSec * syllablesPerSec);
  return concatenate(
    ...Array.from({ length: syllableCount }, (_, index) => syllables[index % syllables.length]),
  );
}

/** A held vowel; the default formants are those of "uh". */
export function synthesizeHeldVowel(
  durationSec: number,
  formants = NEUTRAL_FORMANTS,
): Float32Array {
  return synthesizeVowel(durationSec, () => formants, { pitchHz: 110, gain: 0.6 });
}

/** Adds repeatable white noise in -`amplitude`..`amplitude`. */
export function addNoise(samples: Float32Array, amplitude: number, seed = 1): Float32Array {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return samples.map((sample) => {
    state = (state * 48271) % modulus;
    return sample + amplitude * ((2 * state) / modulus - 1);
  });
}
