import {
  BAND_COUNT,
  computeEnvelope,
  computePredictor,
  findSecondFormantHz,
} from '@/analysis/audio/linearPrediction';
import type { LevelRange } from '@/analysis/audio/voiceActivity';
import type { Scheduler } from '@/analysis/scheduler';
import { computeMean, computeMedian } from '@/analysis/statistics';

/** The spectrum is measured on every second frame. */
export const VOWEL_FRAME_STEP = 2;

const VOWEL_DEPTH_DB = 22;
const NOISE_MARGIN_DB = 4;
const CHUNK_FRAME_COUNT = 100;
const MAX_PROFILE_FRAME_COUNT = 500;

/** A frame that is loud enough to be part of a vowel. */
export interface VowelFrame {
  frame: number;
  levelDb: number;
  /** 0 where unvoiced. */
  pitchHz: number;
  predictor: number[];
  envelope: number[];
}

/** The speaker's average voiced sound, which cancels the microphone and the vocal tract. */
export interface VoiceProfile {
  meanEnvelope: number[];
  /** The RMS distance of the voiced envelopes from `meanEnvelope`. */
  envelopeSpreadDb: number;
  medianSecondFormantHz: number;
  medianPitchHz: number;
}

export interface FrameTracks {
  speechBand: Float32Array;
  levelsDb: Float32Array;
  pitchesHz: Float32Array;
  levelRange: LevelRange;
}

/** The RMS difference of two envelopes. */
export function computeEnvelopeDistanceDb(first: number[], second: number[]): number {
  const bandCount = first.length;
  let squareSum = 0;
  for (let band = 0; band < bandCount; band++) {
    const difference = first[band] - second[band];
    squareSum += difference * difference;
  }
  return Math.sqrt(squareSum / bandCount);
}

export function computeMeanEnvelope(frames: { envelope: number[] }[]): number[] {
  const mean = new Array<number>(BAND_COUNT).fill(0);
  for (const { envelope } of frames) {
    for (let band = 0; band < mean.length; band++) mean[band] += envelope[band] / frames.length;
  }
  return mean;
}

export function computeMedianSecondFormantHz(frames: VowelFrame[]): number {
  return computeMedian(frames.map(({ predictor }) => findSecondFormantHz(predictor)));
}

export async function measureVowelFrames(
  tracks: FrameTracks,
  scheduler: Scheduler,
): Promise<VowelFrame[]> {
  const { speechBand, levelsDb, pitchesHz, levelRange } = tracks;
  const minLevelDb = Math.max(
    levelRange.peakDb - VOWEL_DEPTH_DB,
    levelRange.floorDb + NOISE_MARGIN_DB,
  );
  const frames: VowelFrame[] = [];
  await scheduler.runInChunks(levelsDb.length, CHUNK_FRAME_COUNT, (start, end) => {
    for (let frame = start + 1; frame < end; frame += VOWEL_FRAME_STEP) {
      const levelDb = levelsDb[frame];
      if (levelDb <= minLevelDb) continue;
      const predictor = computePredictor(speechBand, frame);
      frames.push({
        frame,
        levelDb,
        pitchHz: pitchesHz[frame],
        predictor,
        envelope: computeEnvelope(predictor),
      });
    }
  });
  return frames;
}

/** Profiles an even sample of the voiced `frames`; null when there are none. */
export function measureVoiceProfile(frames: VowelFrame[]): VoiceProfile | null {
  const voicedFrames = frames.filter(({ pitchHz }) => pitchHz > 0);
  if (voicedFrames.length === 0) return null;
  const stride = Math.ceil(voicedFrames.length / MAX_PROFILE_FRAME_COUNT);
  const sample = voicedFrames.filter((_, index) => index % stride === 0);
  const meanEnvelope = computeMeanEnvelope(sample);
  const squaredDistances = sample.map(
    ({ envelope }) => computeEnvelopeDistanceDb(envelope, meanEnvelope) ** 2,
  );
  return {
    meanEnvelope,
    envelopeSpreadDb: Math.sqrt(computeMean(squaredDistances)),
    medianSecondFormantHz: computeMedianSecondFormantHz(sample),
    medianPitchHz: computeMedian(sample.map(({ pitchHz }) => pitchHz)),
  };
}
