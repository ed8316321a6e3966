import { PITCH_FRAME_LENGTH, PITCH_SAMPLE_RATE } from '@/analysis/audio/signals';
import type { Scheduler } from '@/analysis/scheduler';
import { computeMedian } from '@/analysis/statistics';

const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 450;
const MIN_LAG = Math.floor(PITCH_SAMPLE_RATE / MAX_PITCH_HZ);
const MAX_LAG = Math.ceil(PITCH_SAMPLE_RATE / MIN_PITCH_HZ);
/** 24 ms. */
const WINDOW_LENGTH = 96;
const LAGS_PER_PASS = 4;
const FRAME_STEP = 2;
const CHUNK_FRAME_COUNT = 50;
const MIN_PERIODICITY = 0.6;
/** Every multiple of the period correlates, so a longer lag must do better by this per octave. */
const OCTAVE_COST = 0.1;
const MEDIAN_DISTANCE_COST = 0.1;
const JUMP_COST = 0.15;
/** A peak further than this from the speaker's median is a formant or creak, not a pitch. */
const MAX_OCTAVES_FROM_MEDIAN = 1.1;

interface ExpectedPitch {
  medianOctave: number;
  previousOctave: number;
}

interface PitchCandidate {
  /** log2 of the frequency in Hz. */
  octave: number;
  periodicity: number;
}

/**
 * Normalised cross-correlation of the window at `offset` with the windows `lag` samples later.
 * The signal is band-limited, so every second sample is enough. Four lags share each pass
 * because array reads dominate the cost on an interpreter.
 */
function correlate(signal: Float32Array, offset: number, correlations: Float32Array): void {
  const end = offset + WINDOW_LENGTH;
  for (let lag = MIN_LAG - 1; lag <= MAX_LAG + 1; lag += LAGS_PER_PASS) {
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    let lagged0 = signal[offset + lag];
    let lagged1 = signal[offset + lag + 1];
    for (let index = offset; index < end; index += 2) {
      const sample = signal[index];
      const lagged2 = signal[index + lag + 2];
      const lagged3 = signal[index + lag + 3];
      sum0 += sample * lagged0;
      sum1 += sample * lagged1;
      sum2 += sample * lagged2;
      sum3 += sample * lagged3;
      lagged0 = lagged2;
      lagged1 = lagged3;
    }
    correlations[lag] = sum0;
    correlations[lag + 1] = sum1;
    correlations[lag + 2] = sum2;
    correlations[lag + 3] = sum3;
  }

  let energy = Number.MIN_VALUE;
  for (let index = offset; index < end; index++) energy += signal[index] * signal[index];
  let laggedEnergy = energy;
  for (let lag = 1; lag <= MAX_LAG + 1; lag++) {
    const entering = signal[end + lag - 1];
    const leaving = signal[offset + lag - 1];
    laggedEnergy += entering * entering - leaving * leaving;
    correlations[lag] *= 4 / (energy + laggedEnergy);
  }
}

/** The local maxima of `correlations` that are periodic enough, refined by a parabola. */
function findCandidates(correlations: Float32Array): PitchCandidate[] {
  const candidates: PitchCandidate[] = [];
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const center = correlations[lag];
    if (center < MIN_PERIODICITY) continue;
    const before = correlations[lag - 1];
    const after = correlations[lag + 1];
    if (!(center > before && center >= after)) continue;
    const shift = (0.5 * (after - before)) / (2 * center - before - after);
    candidates.push({
      octave: Math.log2(PITCH_SAMPLE_RATE / (lag + shift)),
      periodicity: center + 0.25 * (after - before) * shift,
    });
  }
  return candidates;
}

/** The pitch of the best candidate as log2 Hz. Without `expected`, only periodicity counts. */
function selectOctave(candidates: PitchCandidate[], expected?: ExpectedPitch): number {
  let bestScore = -Infinity;
  let bestOctave = 0;
  for (let index = 0; index < candidates.length; index++) {
    const { octave, periodicity } = candidates[index];
    let score = periodicity + OCTAVE_COST * octave;
    if (expected) {
      score -= MEDIAN_DISTANCE_COST * Math.abs(octave - expected.medianOctave);
      score -= JUMP_COST * Math.abs(octave - expected.previousOctave);
    }
    if (score > bestScore) {
      bestScore = score;
      bestOctave = octave;
    }
  }
  return bestOctave;
}

/**
 * The pitch of each frame in Hz; 0 where the frame is unvoiced or `soundMask` is 0. A first pass
 * finds the speaker's median, and a second prefers candidates near it and near the previous frame.
 */
export async function trackPitch(
  pitchBand: Float32Array,
  soundMask: Uint8Array,
  scheduler: Scheduler,
): Promise<Float32Array> {
  const correlations = new Float32Array(MAX_LAG + 1 + LAGS_PER_PASS);
  const lastOffset = pitchBand.length - WINDOW_LENGTH - correlations.length;
  const voicedFrames: { frame: number; candidates: PitchCandidate[] }[] = [];
  const roughOctaves: number[] = [];
  await scheduler.runInChunks(soundMask.length, CHUNK_FRAME_COUNT, (start, end) => {
    for (let frame = start; frame < end; frame += FRAME_STEP) {
      const offset = (frame - 1) * PITCH_FRAME_LENGTH;
      if (!soundMask[frame] || offset < 0 || offset > lastOffset) continue;
      correlate(pitchBand, offset, correlations);
      const candidates = findCandidates(correlations);
      if (candidates.length === 0) continue;
      voicedFrames.push({ frame, candidates });
      roughOctaves.push(selectOctave(candidates));
    }
  });

  const medianOctave = computeMedian(roughOctaves);
  const pitchesHz = new Float32Array(soundMask.length);
  await scheduler.runInChunks(voicedFrames.length, CHUNK_FRAME_COUNT, (start, end) => {
    for (const { frame, candidates } of voicedFrames.slice(start, end)) {
      const previousOctave =
        pitchesHz[frame - 1] > 0 ? Math.log2(pitchesHz[frame - 1]) : medianOctave;
      const octave = selectOctave(candidates, { medianOctave, previousOctave });
      if (Math.abs(octave - medianOctave) > MAX_OCTAVES_FROM_MEDIAN) continue;
      pitchesHz.fill(2 ** octave, frame, frame + FRAME_STEP);
    }
  });
  return pitchesHz;
}
