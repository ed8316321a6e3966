import { scoreHeldVowel } from '@/analysis/audio/hesitationCues';
import { BAND_COUNT } from '@/analysis/audio/linearPrediction';
import { VOWEL_FRAME_STEP } from '@/analysis/audio/vowelFrames';

const envelope = Array<number>(BAND_COUNT).fill(0);
const context = {
  levelsDb: new Float32Array(100),
  levelRange: { floorDb: -60, peakDb: 0 },
  profile: {
    meanEnvelope: envelope,
    envelopeSpreadDb: 5,
    medianSecondFormantHz: 1500,
    medianPitchHz: 120,
  },
  typicalMovementDb: 1,
};

/** Scores a 300 ms vowel whose thirds have `pitchesHz`. */
function scorePitchContour(pitchesHz: [number, number, number]): number {
  const vowel = Array.from({ length: 15 }, (_, index) => ({
    frame: 1 + index * VOWEL_FRAME_STEP,
    levelDb: 0,
    pitchHz: pitchesHz[Math.floor(index / 5)],
    predictor: [1, ...Array<number>(10).fill(0)],
    envelope,
  }));
  return scoreHeldVowel(vowel, context).score;
}

describe('scoreHeldVowel', () => {
  const levelScore = scorePitchContour([120, 120, 120]);

  it('takes a point for the falling pitch of a sentence ending', () => {
    expect(scorePitchContour([135, 120, 105])).toBeCloseTo(levelScore - 1);
  });

  it('takes none for the octave drop of creak', () => {
    expect(scorePitchContour([120, 120, 60])).toBeCloseTo(levelScore);
  });
});
