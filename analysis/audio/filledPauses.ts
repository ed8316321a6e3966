import { findHeldVowels } from '@/analysis/audio/heldVowels';
import {
  addResemblanceScores,
  scoreHeldVowel,
  type HesitationCandidate,
} from '@/analysis/audio/hesitationCues';
import {
  measureVoiceProfile,
  measureVowelFrames,
  type FrameTracks,
  type VowelFrame,
} from '@/analysis/audio/vowelFrames';
import type { Scheduler } from '@/analysis/scheduler';
import { convertToFrames, createFrameMask, mergeSpans, type FrameSpan } from '@/analysis/spans';
import { computeMean } from '@/analysis/statistics';

const MIN_SCORE = 4.5;
/** Added when the recogniser timed every word and none of them lies on the vowel. */
const UNCOVERED_BONUS = 1;
const MAX_COVERED_FRACTION = 0.2;
/** Closer detections are parts of one hesitation. */
const MIN_SEPARATION_SEC = 0.15;
/** A steady tone or hum has no variety of vowels to compare a held one against. */
const MIN_ENVELOPE_SPREAD_DB = 1;
const BREATH_DEPTH_DB = 10;

/** A breath is as steady as an um. Creaky ums have no pitch either, but they are louder. */
function isBreath(vowel: VowelFrame[], peakDb: number): boolean {
  return vowel.every(({ pitchHz, levelDb }) => pitchHz === 0 && levelDb < peakDb - BREATH_DEPTH_DB);
}

/** Scores every held vowel of the take. It needs no transcript, so it runs during recognition. */
export async function findHesitationCandidates(
  tracks: FrameTracks,
  scheduler: Scheduler,
): Promise<HesitationCandidate[]> {
  const frames = await measureVowelFrames(tracks, scheduler);
  const profile = measureVoiceProfile(frames);
  if (!profile || profile.envelopeSpreadDb < MIN_ENVELOPE_SPREAD_DB) return [];
  await scheduler.yieldIfDue();
  const heldVowels = await findHeldVowels(frames, profile, scheduler);
  const context = { ...tracks, profile };
  const scoredVowels = await scheduler.map(
    heldVowels.filter((vowel) => !isBreath(vowel, tracks.levelRange.peakDb)),
    (vowel) => scoreHeldVowel(vowel, context),
  );
  return addResemblanceScores(scoredVowels, profile, scheduler);
}

/**
 * The ums and uhs among `candidates`. `timedWordSpans` are the recogniser's words other than um
 * and uh, or null when it gave no timings.
 */
export function selectFilledPauses(
  candidates: HesitationCandidate[],
  timedWordSpans: FrameSpan[] | null,
): FrameSpan[] {
  const frameCount = candidates[candidates.length - 1]?.end ?? 0;
  const wordMask = timedWordSpans && createFrameMask(timedWordSpans, frameCount);
  const accepted = candidates.filter(({ start, end, score }) => {
    const isUncovered =
      wordMask !== null && computeMean(wordMask, start, end) <= MAX_COVERED_FRACTION;
    return score + (isUncovered ? UNCOVERED_BONUS : 0) >= MIN_SCORE;
  });
  return mergeSpans(accepted, convertToFrames(MIN_SEPARATION_SEC));
}
