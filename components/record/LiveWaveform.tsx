import { memo, type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { createBarsPath } from '@/components/audio/waveformPath';
import type { RecordingController } from '@/hooks/recording/RecordingController';
import { usePalette } from '@/hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BAR_COUNT = 40;
const GEOMETRY = { barPitch: 7.2, barWidth: 4.4, height: 72 };
const VIEW_BOX_WIDTH = 358;

interface LiveWaveformProps {
  meterStore: RecordingController['meterStore'];
  height: number;
}

/** Scrolls the recent input levels. Under Reduce Motion the bars are replaced in place. */
export const LiveWaveform = memo(function LiveWaveform({
  meterStore,
  height,
}: LiveWaveformProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const levels = useSharedValue<number[]>([]);

  useEffect(() => {
    let recentLevels = new Array<number>(BAR_COUNT).fill(0);
    let sampleCount = 0;
    levels.set(recentLevels);
    return meterStore.subscribe(({ level }) => {
      const replacedIndex = sampleCount++ % BAR_COUNT;
      recentLevels = isMotionReduced
        ? recentLevels.map((oldLevel, index) => (index === replacedIndex ? level : oldLevel))
        : [...recentLevels.slice(1), level];
      levels.set(recentLevels);
    });
  }, [meterStore, levels, isMotionReduced]);

  const pathProps = useAnimatedProps(() => ({ d: createBarsPath(levels.get(), GEOMETRY) }));

  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${GEOMETRY.height}`}
      preserveAspectRatio="none"
      strokeLinecap="round"
    >
      <AnimatedPath
        animatedProps={pathProps}
        stroke={palette.graphic}
        strokeWidth={GEOMETRY.barWidth}
      />
      <Line
        x1={(BAR_COUNT + 0.5) * GEOMETRY.barPitch}
        x2={VIEW_BOX_WIDTH}
        y1={GEOMETRY.height / 2}
        y2={GEOMETRY.height / 2}
        stroke={palette.track}
        strokeWidth={3}
        strokeDasharray={[1.2, 6]}
      />
    </Svg>
  );
});
