import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/hooks/useTheme';

import { createBarsPath, resamplePeaks } from './waveformPath';

const BAR_WIDTH = 3;
const MIN_BAR_PITCH = 5.5;

interface WaveformBarsProps {
  /** Integers in 0..100. */
  peaks: number[];
  width: number;
  height: number;
  color: ColorName;
}

export function WaveformBars({ peaks, width, height, color }: WaveformBarsProps): ReactElement {
  const barCount = Math.max(1, Math.floor(width / MIN_BAR_PITCH));
  // Squaring spreads the narrow range of speech levels over the height.
  const levels = resamplePeaks(peaks, barCount).map((peak) => (peak / 100) ** 2);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={createBarsPath(levels, { barPitch: width / barCount, barWidth: BAR_WIDTH, height })}
        stroke={usePalette()[color]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
