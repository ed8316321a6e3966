import {
  computeEnvelopeDistanceDb,
  VOWEL_FRAME_STEP,
  type VoiceProfile,
  type VowelFrame,
} from '@/analysis/audio/vowelFrames';
import type { Scheduler } from '@/analysis/scheduler';

/** 120 ms. */
const MIN_LENGTH = 6;
/** 1.2 s; bounds the search on a constant tone. */
const MAX_LENGTH = 60;
/** How far a frame may stray from the vowel so far, as a fraction of the speaker's spread. */
const MAX_RELATIVE_DISTANCE = 0.7;
const MAX_LEVEL_DROP_DB = 10;
const CHUNK_LENGTH = 20;

/** How many consecutive frames from `startIndex` keep one spectral shape and their level. */
function measureHeldLength(
  frames: VowelFrame[],
  startIndex: number,
  maxDistanceDb: number,
): number {
  const first = frames[startIndex];
  const meanEnvelope = first.envelope.slice();
  let peakLevelDb = first.levelDb;
  let length = 1;
  while (length < MAX_LENGTH && startIndex + length < frames.length) {
    const { frame, levelDb, envelope } = frames[startIndex + length];
    if (frame !== first.frame + length * VOWEL_FRAME_STEP) break;
    if (levelDb <= peakLevelDb - MAX_LEVEL_DROP_DB) break;
    if (computeEnvelopeDistanceDb(envelope, meanEnvelope) >= maxDistanceDb) break;
    length++;
    peakLevelDb = Math.max(peakLevelDb, levelDb);
    for (let band = 0; band < envelope.length; band++) {
      meanEnvelope[band] += (envelope[band] - meanEnvelope[band]) / length;
    }
  }
  return length;
}

/** The stretches over which the mouth holds still, in order. The longest of overlapping ones wins. */
export async function findHeldVowels(
  frames: VowelFrame[],
  profile: VoiceProfile,
  scheduler: Scheduler,
): Promise<VowelFrame[][]> {
  const maxDistanceDb = MAX_RELATIVE_DISTANCE * profile.envelopeSpreadDb;
  const startIndicesByLength = Array.from({ length: MAX_LENGTH + 1 }, (): number[] => []);
  await scheduler.runInChunks(frames.length, CHUNK_LENGTH, (start, end) => {
    for (let index = start; index < end; index++) {
      startIndicesByLength[measureHeldLength(frames, index, maxDistanceDb)].push(index);
    }
  });

  const assignedMask = new Uint8Array(frames.length);
  const heldVowels: VowelFrame[][] = [];
  for (let length = MAX_LENGTH; length >= MIN_LENGTH; length--) {
    for (const start of startIndicesByLength[length]) {
      // Earlier stretches are at least as long, so an overlap always includes one of the ends.
      if (assignedMask[start] || assignedMask[start + length - 1]) continue;
      assignedMask.fill(1, start, start + length);
      heldVowels.push(frames.slice(start, start + length));
    }
    await scheduler.yieldIfDue();
  }
  return heldVowels.sort((first, second) => first[0].frame - second[0].frame);
}
