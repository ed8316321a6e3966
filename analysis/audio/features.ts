import { trackPitch } from '@/analysis/audio/pitch';
import { prepareSignals } from '@/analysis/audio/signals';
import { detectSyllableNuclei } from '@/analysis/audio/syllables';
import { computeLevelsDb, detectSounds } from '@/analysis/audio/voiceActivity';
import type { Scheduler } from '@/analysis/scheduler';
import { createFrameMask, type FrameSpan } from '@/analysis/spans';

/** What is measured from the samples alone. Every typed array has one value per frame. */
export interface AudioFeatures {
  frameCount: number;
  rmsDb: number;
  /** Level between 200 and 2,000 Hz in dB full scale. */
  levelsDb: Float32Array;
  /** Unbroken stretches of speech sound, from a syllable to a phrase long. */
  sounds: FrameSpan[];
  soundMask: Uint8Array;
  /** 0 where unvoiced. */
  pitchesHz: Float32Array;
  syllableFrames: number[];
}

export async function extractFeatures(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<AudioFeatures> {
  const { frameCount, rmsDb, pitchBand, framePowers } = await prepareSignals(samples, scheduler);
  const levelsDb = await computeLevelsDb(framePowers, scheduler);
  const sounds = detectSounds(levelsDb);
  const soundMask = createFrameMask(sounds, frameCount);
  await scheduler.yieldIfDue();
  const pitchesHz = await trackPitch(pitchBand, soundMask, scheduler);
  const syllableFrames = detectSyllableNuclei(levelsDb, pitchesHz);
  return { frameCount, rmsDb, levelsDb, sounds, soundMask, pitchesHz, syllableFrames };
}
