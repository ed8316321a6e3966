import { PITCH_FRAME_LENGTH, PITCH_SAMPLE_RATE } from '@/analysis/audio/signals';
import type { Scheduler } from '@/analysis/scheduler';
import { computeMedian } from '@/analysis/statistics';

const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 450;
const MIN_LAG = Math.floor(PITCH_SAMPLE_RATE / MAX_PITCH_HZ);
const MAX_LAG = Math.floor(PITCH_SAMPLE_RATE / MIN_PITCH_HZ);
/** 24 ms. */
const WINDOW_LENGTH = 96;
const LAGS_PER_PASS = 8;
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
 * Writes the products of the window at `offset` with the windows `firstLag` to `firstLag` + 7
 * samples later. The signal is band-limited, so every second sample is enough. The lagged samples
 * are held in variables because array reads dominate the cost.
 */
// prettier-ignore
function correlateLags(
  signal: Float32Array,
  offset: number,
  firstLag: number,
  correlations: Float32Array,
): void {
  const start = offset + firstLag;
  let r0 = 0, r1 = 0, r2 = 0, r3 = 0, r4 = 0, r5 = 0, r6 = 0, r7 = 0;
  let x0 = signal[start], x1 = signal[start + 1], x2 = signal[start + 2];
  let x3 = signal[start + 3], x4 = signal[start + 4], x5 = signal[start + 5];
  for (let index = 0; index < WINDOW_LENGTH; index += 2) {
    const sample = signal[offset + index];
    const x6 = signal[start + index + 6], x7 = signal[start + index + 7];
    r0 += sample * x0; r1 += sample * x1; r2 += sample * x2; r3 += sample * x3;
    r4 += sample * x4; r5 += sample * x5; r6 += sample * x6; r7 += sample * x7;
    x0 = x2; x1 = x3; x2 = x4; x3 = x5; x4 = x6; x5 = x7;
  }
  correlations[firstLag] = r0; correlations[firstLag + 1] = r1;
  correlations[firstLag + 2] = r2; correlations[firstLag + 3] = r3;
  correlations[firstLag + 4] = r4; correlations[firstLag + 5] = r5;
  correlations[firstLag + 6] = r6; correlations[firstLag + 7] = r7;
}

/** Normalised cross-correlation of the window at `offset` with the later windows, by lag. */
function correlate(signal: Float32Array, offset: number, correlations: Float32Array): void {
  for (let lag = MIN_LAG - 1; lag <= MAX_LAG + 1; lag += LAGS_PER_PASS) {
    correlateLags(signal, offset, lag, correlations);
  }

  const end = offset + WINDOW_LENGTH;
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

export function countVoicedFrames(pitchesHz: Float32Array): number {
  let count = 0;
  for (let frame = 0; frame < pitchesHz.length; frame++) if (pitchesHz[frame] > 0) count++;
  return count;
}
