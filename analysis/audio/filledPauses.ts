import type { AudioFeatures } from '@/analysis/audio/features';
import { countFrames, findRuns, type FrameSpan } from '@/analysis/spans';

const MIN_DURATION_FRAMES = 25;

/** Ums and uhs: voiced stretches that hold their pitch and level. */
export function detectFilledPauses({
  frameCount,
  pitchesHz,
  levelsDb,
}: AudioFeatures): FrameSpan[] {
  const isSteady = (frame: number): boolean =>
    Math.abs(Math.log2(pitchesHz[frame] / pitchesHz[frame - 2])) < 0.05 &&
    Math.abs(levelsDb[frame] - levelsDb[frame - 2]) < 2;
  return findRuns({ start: 2, end: frameCount }, isSteady).filter(
    (run) => countFrames(run) >= MIN_DURATION_FRAMES,
  );
}
