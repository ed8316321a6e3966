import { findHeldVowels } from '@/analysis/audio/heldVowels';
import {
  addResemblanceScores,
  measureMovementDb,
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
import { convertToFrames, mergeSpans, type FrameSpan } from '@/analysis/spans';
import { computeMedian } from '@/analysis/statistics';

const MIN_SCORE = 4.3;
/** For a speaker who draws out most vowels, an um must still stand this far above the median. */
const MIN_SCORE_ABOVE_MEDIAN = 2.5;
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
  const heldVowels = (await findHeldVowels(frames, profile, scheduler)).filter(
    (vowel) => !isBreath(vowel, tracks.levelRange.peakDb),
  );
  const typicalMovementDb = computeMedian(await scheduler.map(heldVowels, measureMovementDb));
  const context = { ...tracks, profile, typicalMovementDb };
  const scoredVowels = await scheduler.map(heldVowels, (vowel) => scoreHeldVowel(vowel, context));
  return addResemblanceScores(scoredVowels, profile, scheduler);
}

/** The ums and uhs among `candidates`, after `getExtraScore` has added the transcript's evidence. */
export function selectFilledPauses(
  candidates: HesitationCandidate[],
  getExtraScore: (span: FrameSpan) => number,
): FrameSpan[] {
  const medianScore = computeMedian(candidates.map(({ score }) => score));
  const minScore = Math.max(MIN_SCORE, medianScore + MIN_SCORE_ABOVE_MEDIAN);
  const accepted = candidates.filter(
    (candidate) => candidate.score + getExtraScore(candidate) >= minScore,
  );
  return mergeSpans(accepted, convertToFrames(MIN_SEPARATION_SEC));
}
