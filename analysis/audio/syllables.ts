/** A nucleus is a level peak that stands this far above the dips on both sides. */
const MIN_DIP_DB = 2.5;

/** The frames of the syllable nuclei: voiced peaks of the level contour. */
export function detectSyllableNuclei(levelsDb: Float32Array, pitchesHz: Float32Array): number[] {
  const nuclei: number[] = [];
  let isRising = true;
  let extremeFrame = 0;
  for (let frame = 1; frame < levelsDb.length; frame++) {
    const changeDb = levelsDb[frame] - levelsDb[extremeFrame];
    const advanceDb: number = isRising ? changeDb : -changeDb;
    if (advanceDb > 0) {
      extremeFrame = frame;
    } else if (advanceDb < -MIN_DIP_DB) {
      if (isRising && pitchesHz[extremeFrame] > 0) nuclei.push(extremeFrame);
      isRising = !isRising;
      extremeFrame = frame;
    }
  }
  return nuclei;
}
