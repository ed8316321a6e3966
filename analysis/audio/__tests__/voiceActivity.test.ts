import { extendSounds } from '@/analysis/audio/voiceActivity';

const SOUND = { start: 20, end: 30 };

/** Extends a sound at 0 dB that has `edgeFrameCount` frames at -30 dB on each side. */
function extendSoundWithEdges(edgeFrameCount: number, floorDb: number) {
  const levelsDb = new Float32Array(50)
    .fill(floorDb)
    .fill(-30, SOUND.start - edgeFrameCount, SOUND.end + edgeFrameCount)
    .fill(0, SOUND.start, SOUND.end);
  return extendSounds([SOUND], levelsDb, { floorDb, peakDb: 0 });
}

describe('extendSounds', () => {
  it('includes the weak edges of a word', () => {
    expect(extendSoundWithEdges(3, -60)).toEqual([{ start: 17, end: 33 }]);
  });

  it('includes no more than 50 ms of an echo or a breath', () => {
    expect(extendSoundWithEdges(15, -60)).toEqual([{ start: 15, end: 35 }]);
  });

  it('leaves out edges that are as weak as the noise', () => {
    expect(extendSoundWithEdges(3, -32)).toEqual([SOUND]);
  });
});
