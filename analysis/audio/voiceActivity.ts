import type { Scheduler } from '@/analysis/scheduler';
import { countFrames, findRuns, type FrameSpan } from '@/analysis/spans';
import { computeMean, computeQuantiles, convertPowerToDb } from '@/analysis/statistics';

const CHUNK_FRAME_COUNT = 2000;
const MIN_DYNAMIC_RANGE_DB = 6;
const THRESHOLD_FRACTION = 0.4;
const MAX_THRESHOLD_DEPTH_DB = 28;
const MIN_SOUND_FRAMES = 6;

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

/** The spans that rise above a threshold set between the take's noise floor and speech level. */
export function detectSounds(levelsDb: Float32Array): FrameSpan[] {
  const [floorDb, peakDb] = computeQuantiles(levelsDb, [0.05, 0.95]);
  const rangeDb = peakDb - floorDb;
  if (rangeDb < MIN_DYNAMIC_RANGE_DB) return [];
  const thresholdDb = Math.max(
    floorDb + THRESHOLD_FRACTION * rangeDb,
    peakDb - MAX_THRESHOLD_DEPTH_DB,
  );
  return findRuns(
    { start: 0, end: levelsDb.length },
    (frame) => levelsDb[frame] > thresholdDb,
  ).filter((sound) => countFrames(sound) >= MIN_SOUND_FRAMES);
}
