import { countVoicedFrames } from '@/analysis/audio/pitch';
import type { Scheduler } from '@/analysis/scheduler';
import {
  convertToFrames,
  countFrames,
  createFrameMask,
  findRuns,
  mergeSpans,
  type FrameSpan,
} from '@/analysis/spans';
import { computeMean, computeQuantiles, computeSum, convertPowerToDb } from '@/analysis/statistics';

const CHUNK_FRAME_COUNT = 2000;
const DIGITAL_SILENCE_DB = -99;
/** Digital silence this long is a muted microphone, as Android records after a call. */
const MIN_DROPOUT_FRAMES = convertToFrames(3);
/** A take whose loud and quiet frames differ by less than this holds only steady noise. */
const MIN_DYNAMIC_RANGE_DB = 5;
const MIN_NOISE_MARGIN_DB = 2.5;
/** The share of the range from floor to peak that noise may fluctuate over. */
const NOISE_MARGIN_FRACTION = 0.2;
/** Breaths and room sounds lie further than this below the loud syllables. */
const SPEECH_DEPTH_DB = 26;
/** Shorter bursts are clicks or peaks of the noise. */
const MIN_SOUND_FRAMES = 6;
/** Weak consonants at the edges of a word lie up to this far below the threshold. */
const HYSTERESIS_DB = 10;
const MAX_EXTENSION_FRAMES = convertToFrames(0.05);
/** Noise masks the start and the decay of a word, so sounds are widened by up to this much. */
const MAX_PADDING_FRAMES = 5;
const MASKED_DB_PER_PADDING_FRAME = 2;
/** An unvoiced sound nearer than this to a voiced one is a consonant of the same word. */
const MIN_BURST_GAP_FRAMES = convertToFrames(0.15);
/** A longer unvoiced sound may be a whispered phrase. */
const MAX_BURST_FRAMES = convertToFrames(0.5);
const MIN_VOICED_FRACTION = 0.4;

export interface LevelRange {
  /** 5th percentile of the frame levels. */
  floorDb: number;
  /** 95th percentile of the frame levels. */
  peakDb: number;
}

/** The level of each frame in dB, smoothed over three frames. */
export async function computeLevelsDb(
  framePowers: Float32Array,
  scheduler: Scheduler,
): Promise<Float32Array> {
  const { length } = framePowers;
  const levelsDb = new Float32Array(length);
  await scheduler.runInChunks(length, CHUNK_FRAME_COUNT, (start, end) => {
    for (let frame = start; frame < end; frame++) {
      const power = computeMean(framePowers, Math.max(0, frame - 1), Math.min(length, frame + 2));
      levelsDb[frame] = convertPowerToDb(power);
    }
  });
  return levelsDb;
}

function computeLevelRange(levelsDb: Float32Array): LevelRange {
  const [floorDb, peakDb] = computeQuantiles(levelsDb, [0.05, 0.95]);
  return { floorDb, peakDb };
}

function hasDynamicRange({ floorDb, peakDb }: LevelRange): boolean {
  return peakDb - floorDb >= MIN_DYNAMIC_RANGE_DB;
}

/** Leaves out dropouts, which would hide the room's noise, unless they are the only silence. */
export function measureLevelRange(levelsDb: Float32Array): LevelRange {
  const silences = findRuns(
    { start: 0, end: levelsDb.length },
    (frame) => levelsDb[frame] < DIGITAL_SILENCE_DB,
  );
  const dropouts = silences.filter((silence) => countFrames(silence) >= MIN_DROPOUT_FRAMES);
  if (dropouts.length === 0) return computeLevelRange(levelsDb);
  const dropoutMask = createFrameMask(dropouts, levelsDb.length);
  const recordedRange = computeLevelRange(levelsDb.filter((_, frame) => !dropoutMask[frame]));
  return hasDynamicRange(recordedRange) ? recordedRange : computeLevelRange(levelsDb);
}

/** The level that the take's noise stays below. */
function computeNoiseCeilingDb({ floorDb, peakDb }: LevelRange): number {
  return floorDb + Math.max(MIN_NOISE_MARGIN_DB, NOISE_MARGIN_FRACTION * (peakDb - floorDb));
}

/** The spans that stand clear of the take's noise floor and come near its speech level. */
export function detectSounds(levelsDb: Float32Array, levelRange: LevelRange): FrameSpan[] {
  if (!hasDynamicRange(levelRange)) return [];
  const noiseFreeThresholdDb = levelRange.peakDb - SPEECH_DEPTH_DB;
  const thresholdDb = Math.max(noiseFreeThresholdDb, computeNoiseCeilingDb(levelRange));
  const maskedDb = thresholdDb - noiseFreeThresholdDb;
  const padding = Math.min(MAX_PADDING_FRAMES, Math.round(maskedDb / MASKED_DB_PER_PADDING_FRAME));
  const { length } = levelsDb;
  const sounds = findRuns({ start: 0, end: length }, (frame) => levelsDb[frame] > thresholdDb)
    .filter((sound) => countFrames(sound) >= MIN_SOUND_FRAMES)
    .map(({ start, end }) => ({
      start: Math.max(0, start - padding),
      end: Math.min(length, end + padding),
    }));
  return mergeSpans(sounds, 1);
}

/**
 * Removes short, isolated sounds without pitch: breaths, lip smacks and knocks. In a whispered or
 * very noisy take the words have no pitch either, so `sounds` is returned unchanged.
 */
export function removeUnvoicedBursts(sounds: FrameSpan[], pitchesHz: Float32Array): FrameSpan[] {
  const minVoicedFrameCount = MIN_VOICED_FRACTION * computeSum(sounds.map(countFrames));
  if (countVoicedFrames(pitchesHz) < minVoicedFrameCount) return sounds;
  const bursts = mergeSpans(sounds, MIN_BURST_GAP_FRAMES).filter(
    (span) =>
      countFrames(span) <= MAX_BURST_FRAMES &&
      countVoicedFrames(pitchesHz.subarray(span.start, span.end)) === 0,
  );
  const burstMask = createFrameMask(bursts, pitchesHz.length);
  return sounds.filter(({ start }) => !burstMask[start]);
}

/** Extends each sound over its weak edges, which would otherwise lengthen the pauses around it. */
export function extendSounds(
  sounds: FrameSpan[],
  levelsDb: Float32Array,
  levelRange: LevelRange,
): FrameSpan[] {
  const thresholdDb = Math.max(
    levelRange.peakDb - SPEECH_DEPTH_DB - HYSTERESIS_DB,
    computeNoiseCeilingDb(levelRange),
  );
  const extendedSounds = sounds.map((sound) => {
    let { start, end } = sound;
    while (sound.start - start < MAX_EXTENSION_FRAMES && levelsDb[start - 1] > thresholdDb) start--;
    while (end - sound.end < MAX_EXTENSION_FRAMES && levelsDb[end] > thresholdDb) end++;
    return { start, end };
  });
  return mergeSpans(extendedSounds, 1);
}
