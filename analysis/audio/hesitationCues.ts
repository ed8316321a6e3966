import { BANDS_HZ } from '@/analysis/audio/linearPrediction';
import type { LevelRange } from '@/analysis/audio/voiceActivity';
import {
  computeEnvelopeDistanceDb,
  computeMeanEnvelope,
  computeMedianSecondFormantHz,
  VOWEL_FRAME_STEP,
  type VoiceProfile,
  type VowelFrame,
} from '@/analysis/audio/vowelFrames';
import type { Scheduler } from '@/analysis/scheduler';
import { convertToFrames, countFrames, type FrameSpan } from '@/analysis/spans';
import { clamp, computeMean, computeMedian, convertToSemitones } from '@/analysis/statistics';

const CONTEXT_FRAMES = convertToFrames(0.3);
const SILENCE_DEPTH_DB = 15;
const NOISE_MARGIN_DB = 4;
/** The vowel of "uh" has its second formant a little below the speaker's median. */
const NEUTRAL_FORMANT_RATIO = 0.9;
/** For a vowel that is neither open nor neutral, such as a drawn-out "the" or "we". */
const OTHER_VOWEL_SCORE = -1;
const TEMPLATE_VOWEL_COUNT = 3;
const MIN_GLIDE_FRAME_COUNT = 3;
/** A larger step inside one vowel is an octave error of the pitch tracker, as in creak. */
const MAX_GLIDE_SEMITONES = 8;

/** A held vowel and how much it sounds like an um or uh, up to 7.5. */
export interface HesitationCandidate extends FrameSpan {
  score: number;
}

interface ScoredVowel extends HesitationCandidate {
  envelope: number[];
}

interface CueContext {
  levelsDb: Float32Array;
  levelRange: LevelRange;
  profile: VoiceProfile;
  /** The median of `measureMovementDb` over the take's held vowels. */
  typicalMovementDb: number;
}

/** 0 at `absentAt`, rising linearly to 1 at `fullAt`. */
function rateCue(value: number, absentAt: number, fullAt: number): number {
  return clamp((value - absentAt) / (fullAt - absentAt), 0, 1);
}

/** The share of the `CONTEXT_FRAMES` from `start` that is silent, counting frames off the take. */
function measureSilence(levelsDb: Float32Array, start: number, thresholdDb: number): number {
  let soundCount = 0;
  for (
    let frame = Math.max(0, start);
    frame < Math.min(levelsDb.length, start + CONTEXT_FRAMES);
    frame++
  ) {
    if (levelsDb[frame] >= thresholdDb) soundCount++;
  }
  return 1 - soundCount / CONTEXT_FRAMES;
}

/** The mean change of the envelope over 40 ms. */
export function measureMovementDb(vowel: VowelFrame[]): number {
  return computeMean(
    vowel
      .slice(2)
      .map(({ envelope }, index) => computeEnvelopeDistanceDb(envelope, vowel[index].envelope)),
  );
}

/**
 * Positive when the vowel is both more open than the speaker's average (unlike "ee", "oo" and
 * nasals) and less fronted (unlike "ay" and "and"), as a fraction of the speaker's spread.
 */
function measureOpenness(envelope: number[], profile: VoiceProfile): number {
  const excessesDb = envelope.map((levelDb, band) => levelDb - profile.meanEnvelope[band]);
  const getExcessDb = (minHz: number, maxHz: number): number =>
    computeMean(excessesDb.filter((_, band) => BANDS_HZ[band] >= minHz && BANDS_HZ[band] < maxHz));
  const openDb = getExcessDb(550, 900) - getExcessDb(250, 450);
  const centralDb = getExcessDb(1000, 1500) - getExcessDb(1800, 2400);
  return Math.min(openDb, centralDb) / profile.envelopeSpreadDb;
}

/** The relative distance of the second formant from that of the speaker's neutral vowel. */
function measureFormantOffset(vowel: VowelFrame[], profile: VoiceProfile): number {
  const neutralHz = NEUTRAL_FORMANT_RATIO * profile.medianSecondFormantHz;
  return Math.abs(Math.log(computeMedianSecondFormantHz(vowel) / neutralHz));
}

/** Semitones from the speaker's median; 0 for creak, which has no measurable pitch. */
function measurePitchOffset(pitchesHz: number[], profile: VoiceProfile): number {
  return pitchesHz.length > 0
    ? convertToSemitones(computeMedian(pitchesHz), profile.medianPitchHz)
    : 0;
}

/** Semitones between the first and the last third of `pitchesHz`; 0 when that is unreliable. */
function measurePitchGlide(pitchesHz: number[]): number {
  if (pitchesHz.length < MIN_GLIDE_FRAME_COUNT) return 0;
  const count = Math.round(pitchesHz.length / 3);
  const glide = Math.abs(
    convertToSemitones(
      computeMedian(pitchesHz.slice(0, count)),
      computeMedian(pitchesHz.slice(-count)),
    ),
  );
  return glide < MAX_GLIDE_SEMITONES ? glide : 0;
}

/**
 * Five main cues give up to one point each, and three supporting cues up to half a point. Two cues
 * of an ordinary syllable, a short duration and an intonation glide, take up to one point each.
 */
export function scoreHeldVowel(vowel: VowelFrame[], context: CueContext): ScoredVowel {
  const { levelsDb, levelRange, profile, typicalMovementDb } = context;
  const start = vowel[0].frame - 1;
  const span = { start, end: start + vowel.length * VOWEL_FRAME_STEP };
  const envelope = computeMeanEnvelope(vowel);
  const levelDb = computeMean(levelsDb, span.start, span.end);
  const silenceDb = Math.max(levelDb - SILENCE_DEPTH_DB, levelRange.floorDb + NOISE_MARGIN_DB);
  const pitchesHz = vowel.map(({ pitchHz }) => pitchHz).filter((pitchHz) => pitchHz > 0);

  const durationCue = rateCue(countFrames(span), convertToFrames(0.12), convertToFrames(0.35));
  const stabilityCue = rateCue(
    measureMovementDb(vowel) / (typicalMovementDb + Number.EPSILON),
    1.1,
    0.6,
  );
  const opennessCue = rateCue(measureOpenness(envelope, profile), -0.5, 1.5);
  const formantCue = rateCue(measureFormantOffset(vowel, profile), 0.3, 0.05);
  const precedingSilenceCue = measureSilence(levelsDb, span.start - CONTEXT_FRAMES, silenceDb);

  const followingSilenceCue = measureSilence(levelsDb, span.end, silenceDb);
  const lowLevelCue = rateCue(levelDb - levelRange.peakDb, 0, -8);
  const lowPitchCue = rateCue(measurePitchOffset(pitchesHz, profile), 2, -2);

  const shortDurationCue = rateCue(countFrames(span), convertToFrames(0.2), convertToFrames(0.12));
  const glideCue = rateCue(measurePitchGlide(pitchesHz), 1.5, 3);

  const vowelScore = opennessCue + formantCue > 0 ? opennessCue + formantCue : OTHER_VOWEL_SCORE;
  const mainScore = durationCue + stabilityCue + vowelScore + precedingSilenceCue;
  const supportingScore = (followingSilenceCue + lowLevelCue + lowPitchCue) / 2;
  return { ...span, envelope, score: mainScore + supportingScore - shortDurationCue - glideCue };
}

/**
 * Adds up to one point for resembling the best other candidates: a speaker hesitates on the same
 * vowel each time, while drawn-out words differ from one another.
 */
export function addResemblanceScores(
  vowels: ScoredVowel[],
  profile: VoiceProfile,
  scheduler: Scheduler,
): Promise<HesitationCandidate[]> {
  const bestVowels = [...vowels]
    .sort((first, second) => second.score - first.score)
    .slice(0, TEMPLATE_VOWEL_COUNT + 1);
  return scheduler.map(vowels, (vowel) => {
    const template = computeMeanEnvelope(
      bestVowels.filter((other) => other !== vowel).slice(0, TEMPLATE_VOWEL_COUNT),
    );
    const distance = computeEnvelopeDistanceDb(vowel.envelope, template) / profile.envelopeSpreadDb;
    return { start: vowel.start, end: vowel.end, score: vowel.score + rateCue(distance, 1, 0.25) };
  });
}
