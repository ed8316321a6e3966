import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/hooks/useTheme';

import { createBarsPath } from './waveformPath';

const LEVELS = [
  0.7, 0.24, 0.16, 0.54, 0.54, 0.46, 1, 0.94, 0.3, 0.46, 0.34, 0.26, 0.26, 0.92, 1, 0.42, 0.62,
  0.78, 0.32, 0.14, 0.52, 0.72,
];
const GEOMETRY = { barPitch: 14, barWidth: 10, height: 112 };
const VIEW_BOX_WIDTH = LEVELS.length * GEOMETRY.barPitch;

const VARIANTS = {
  logo: { headColor: 'graphic', tailColor: 'brandAmber', headBarCount: 17 },
  empty: { headColor: 'graphic', tailColor: 'track', headBarCount: 4 },
} satisfies Record<string, { headColor: ColorName; tailColor: ColorName; headBarCount: number }>;

interface BrandWaveformProps {
  variant: keyof typeof VARIANTS;
  width: number;
}

export function BrandWaveform({ variant, width }: BrandWaveformProps): ReactElement {
  const palette = usePalette();
  const { headColor, tailColor, headBarCount } = VARIANTS[variant];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * GEOMETRY.height) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${GEOMETRY.height}`}
      strokeWidth={GEOMETRY.barWidth}
      strokeLinecap="round"
    >
      <Path
        d={createBarsPath(LEVELS.slice(0, headBarCount), GEOMETRY)}
        stroke={palette[headColor]}
      />
      <Path
        d={createBarsPath(LEVELS.slice(headBarCount), GEOMETRY, headBarCount)}
        stroke={palette[tailColor]}
      />
    </Svg>
  );
}
