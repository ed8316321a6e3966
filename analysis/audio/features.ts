import { findHesitationCandidates } from '@/analysis/audio/filledPauses';
import type { HesitationCandidate } from '@/analysis/audio/hesitationCues';
import { trackPitch } from '@/analysis/audio/pitch';
import { prepareSignals } from '@/analysis/audio/signals';
import { detectSyllableNuclei } from '@/analysis/audio/syllables';
import {
  computeLevelsDb,
  detectSounds,
  extendSounds,
  measureLevelRange,
  removeUnvoicedBursts,
} from '@/analysis/audio/voiceActivity';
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
  /** `sounds` with the weak edges of their words. The gaps between these are silence. */
  extendedSounds: FrameSpan[];
  /** 0 where unvoiced. */
  pitchesHz: Float32Array;
  syllableMask: Uint8Array;
  hesitationCandidates: HesitationCandidate[];
}

export async function extractFeatures(
  samples: Float32Array,
  scheduler: Scheduler,
): Promise<AudioFeatures> {
  const { frameCount, rmsDb, speechBand, pitchBand, framePowers } = await prepareSignals(
    samples,
    scheduler,
  );
  const levelsDb = await computeLevelsDb(framePowers, scheduler);
  const levelRange = measureLevelRange(levelsDb);
  await scheduler.yieldIfDue();
  const allSounds = detectSounds(levelsDb, levelRange);
  await scheduler.yieldIfDue();
  const pitchesHz = await trackPitch(pitchBand, createFrameMask(allSounds, frameCount), scheduler);
  const sounds = removeUnvoicedBursts(allSounds, pitchesHz);
  await scheduler.yieldIfDue();
  const syllableMask = detectSyllableNuclei(levelsDb, pitchesHz);
  const hesitationCandidates = await findHesitationCandidates(
    { speechBand, levelsDb, pitchesHz, levelRange },
    scheduler,
  );
  return {
    frameCount,
    rmsDb,
    levelsDb,
    sounds,
    soundMask: createFrameMask(sounds, frameCount),
    extendedSounds: extendSounds(sounds, levelsDb, levelRange),
    pitchesHz,
    syllableMask,
    hesitationCandidates,
  };
}
