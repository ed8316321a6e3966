import { extractFeatures } from '@/analysis/audio/features';
import { computePredictor, findSecondFormantHz } from '@/analysis/audio/linearPrediction';
import { prepareSignals } from '@/analysis/audio/signals';
import { Scheduler } from '@/analysis/scheduler';
import { computeMedian, computeSum } from '@/analysis/statistics';
import { synthesizeHeldVowel, synthesizeSpeech } from '@/dev/testing/synthesis';

describe('audio features', () => {
  it.each([75, 120, 210, 320])('tracks a pitch of %d Hz within 2%%', async (pitchHz) => {
    const { pitchesHz } = await extractFeatures(synthesizeSpeech(3, { pitchHz }), new Scheduler());
    const medianHz = computeMedian(pitchesHz.filter((value) => value > 0));
    expect(Math.abs(medianHz / pitchHz - 1)).toBeLessThan(0.02);
  });

  it('counts about one nucleus per syllable', async () => {
    const { syllableMask } = await extractFeatures(synthesizeSpeech(5), new Scheduler());
    expect(computeSum(syllableMask)).toBeCloseTo(20, -1);
  });

  it.each([1000, 1500, 2100])('finds a second formant at %d Hz', async (formantHz) => {
    const vowel = synthesizeHeldVowel(0.3, [500, formantHz, 2800]);
    const { speechBand } = await prepareSignals(vowel, new Scheduler());
    const measuredHz = findSecondFormantHz(computePredictor(speechBand, 15));
    expect(Math.abs(measuredHz - formantHz)).toBeLessThanOrEqual(100);
  });
});
