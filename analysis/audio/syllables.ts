/** A nucleus is a level peak that stands this far above the dips on both sides. */
const MIN_DIP_DB = 2.5;

/** One flag per frame: 1 at each syllable nucleus, a voiced peak of the level contour. */
export function detectSyllableNuclei(levelsDb: Float32Array, pitchesHz: Float32Array): Uint8Array {
  const nucleusMask = new Uint8Array(levelsDb.length);
  let isRising = true;
  let extremeFrame = 0;
  for (let frame = 1; frame < levelsDb.length; frame++) {
    const changeDb = levelsDb[frame] - levelsDb[extremeFrame];
    const advanceDb: number = isRising ? changeDb : -changeDb;
    if (advanceDb > 0) {
      extremeFrame = frame;
    } else if (advanceDb < -MIN_DIP_DB) {
      if (isRising && pitchesHz[extremeFrame] > 0) nucleusMask[extremeFrame] = 1;
      isRising = !isRising;
      extremeFrame = frame;
    }
  }
  return nucleusMask;
}
