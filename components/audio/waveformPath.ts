/** Reduces `peaks` to `barCount` values, each the maximum of the peaks that it covers. */
export function resamplePeaks(peaks: number[], barCount: number): number[] {
  const peaksPerBar = peaks.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * peaksPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * peaksPerBar));
    return Math.max(0, ...peaks.slice(startIndex, endIndex));
  });
}

export interface BarGeometry {
  /** Distance between the centres of adjacent bars. */
  barPitch: number;
  barWidth: number;
  height: number;
}

/** An SVG path of one vertical line per level in 0..1, to be stroked with round caps. */
export function createBarsPath(levels: number[], geometry: BarGeometry, startIndex = 0): string {
  'worklet';
  const { barPitch, barWidth, height } = geometry;
  return levels
    .map((level, index) => {
      const length = Math.max(0.1, level * (height - barWidth));
      const x = (startIndex + index + 0.5) * barPitch;
      return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
