import { Biquad } from '@/analysis/audio/biquad';
import { ANALYSIS_SAMPLE_RATE, FRAMES_PER_SEC } from '@/analysis/constants';
import type { Scheduler } from '@/analysis/scheduler';
import { convertPowerToDb } from '@/analysis/statistics';

export const SPEECH_SAMPLE_RATE = ANALYSIS_SAMPLE_RATE / 2;
export const PITCH_SAMPLE_RATE = SPEECH_SAMPLE_RATE / 2;
export const SPEECH_FRAME_LENGTH = SPEECH_SAMPLE_RATE / FRAMES_PER_SEC;
export const PITCH_FRAME_LENGTH = PITCH_SAMPLE_RATE / FRAMES_PER_SEC;

const INPUT_FRAME_LENGTH = ANALYSIS_SAMPLE_RATE / FRAMES_PER_SEC;
const RUMBLE_CUTOFF_HZ = 200;
const VOWEL_CUTOFF_HZ = 2000;
const PITCH_CUTOFF_HZ = 700;
const CHUNK_FRAME_COUNT = 100;

/** The filtered copies of a take that the later stages read. */
export interface Signals {
  frameCount: number;
  /** RMS of the whole take without its DC offset, in dB full scale. */
  rmsDb: number;
  /** 200 to 4,000 Hz at `SPEECH_SAMPLE_RATE`. */
  speechBand: Float32Array;
  /** 200 to 700 Hz at `PITCH_SAMPLE_RATE`. */
  pitchBand: Float32Array;
  /** Mean square of each frame between 200 and 2,000 Hz. */
  framePowers: Float32Array;
}

interface Moments {
  sum: number;
  squareSum: number;
}

function limitSample(sample: number): number {
  return Number.isNaN(sample) ? 0 : Math.sign(sample);
}

/**
 * Halves the sample rate through a [1 3 3 1] low-pass filter, and adds the input to `moments`.
 * `carry` holds the filter's state between blocks.
 * Samples outside -1..1 are clipped and NaN is read as 0.
 */
function decimateInput(
  input: Float32Array,
  output: Float32Array,
  carry: Float64Array,
  moments: Moments,
): void {
  const { length } = output;
  let pendingOutput = carry[0];
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < length; index++) {
    let even = input[2 * index];
    let odd = input[2 * index + 1];
    if (!(even <= 1 && even >= -1)) even = limitSample(even);
    if (!(odd <= 1 && odd >= -1)) odd = limitSample(odd);
    sum += even + odd;
    squareSum += even * even + odd * odd;
    output[index] = pendingOutput + 0.375 * even + 0.125 * odd;
    pendingOutput = 0.125 * even + 0.375 * odd;
  }
  carry[0] = pendingOutput;
  moments.sum += sum;
  moments.squareSum += squareSum;
}

/** Writes the mean square of each frame of `block`, and `block` at half its sample rate. */
function measureAndDecimate(block: Float32Array, powers: Float32Array, output: Float32Array): void {
  for (let frame = 0; frame < powers.length; frame++) {
    const end = (frame + 1) * PITCH_FRAME_LENGTH;
    let squareSum = 0;
    for (let index = frame * PITCH_FRAME_LENGTH; index < end; index++) {
      const even = block[2 * index];
      const odd = block[2 * index + 1];
      squareSum += even * even + odd * odd;
      output[index] = even + odd;
    }
    powers[frame] = squareSum / SPEECH_FRAME_LENGTH;
  }
}

function sliceFrames(
  track: Float32Array,
  frameLength: number,
  start: number,
  end: number,
): Float32Array {
  return track.subarray(start * frameLength, end * frameLength);
}

/** Filters and decimates `samples`. A trailing partial frame is ignored. */
export async function prepareSignals(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<Signals> {
  const frameCount = Math.floor(samples.length / INPUT_FRAME_LENGTH);
  const speechBand = new Float32Array(frameCount * SPEECH_FRAME_LENGTH);
  const pitchBand = new Float32Array(frameCount * PITCH_FRAME_LENGTH);
  const framePowers = new Float32Array(frameCount);
  const rumbleFilter = new Biquad('highpass', RUMBLE_CUTOFF_HZ, SPEECH_SAMPLE_RATE);
  const vowelFilter = new Biquad('lowpass', VOWEL_CUTOFF_HZ, SPEECH_SAMPLE_RATE);
  const pitchFilter = new Biquad('lowpass', PITCH_CUTOFF_HZ, PITCH_SAMPLE_RATE);
  const vowelBuffer = new Float32Array(CHUNK_FRAME_COUNT * SPEECH_FRAME_LENGTH);
  const moments = { sum: 0, squareSum: 0 };
  const carry = new Float64Array(1);

  await scheduler.runInChunks(frameCount, CHUNK_FRAME_COUNT, (start, end) => {
    const speechBlock = sliceFrames(speechBand, SPEECH_FRAME_LENGTH, start, end);
    const pitchBlock = sliceFrames(pitchBand, PITCH_FRAME_LENGTH, start, end);
    decimateInput(
      sliceFrames(samples, INPUT_FRAME_LENGTH, start, end),
      speechBlock,
      carry,
      moments,
    );
    rumbleFilter.process(speechBlock);
    const vowelBlock = vowelBuffer.subarray(0, speechBlock.length);
    vowelBlock.set(speechBlock);
    vowelFilter.process(vowelBlock);
    measureAndDecimate(vowelBlock, framePowers.subarray(start, end), pitchBlock);
    pitchFilter.process(pitchBlock);
  });

  const sampleCount = Math.max(1, frameCount * INPUT_FRAME_LENGTH);
  const variance = moments.squareSum / sampleCount - (moments.sum / sampleCount) ** 2;
  return { frameCount, rmsDb: convertPowerToDb(variance), speechBand, pitchBand, framePowers };
}
