import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MAX_TAKE_DURATION_SEC, MIN_TAKE_DURATION_SEC } from '@/constants/limits';
import { POLL_INTERVAL_MS, type RecordingController } from '@/hooks/recording/RecordingController';
import { usePalette } from '@/hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 10;
const MARK_RADIUS = 7;
const MARK_ANGLE = (2 * Math.PI * MIN_TAKE_DURATION_SEC) / MAX_TAKE_DURATION_SEC;

interface TimerRingProps {
  meterStore: RecordingController['meterStore'];
  size: number;
  children: ReactNode;
}

/** Fills clockwise over the maximum duration, with a mark at the minimum duration. */
export function TimerRing({ meterStore, size, children }: TimerRingProps): ReactElement {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - MARK_RADIUS;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const fraction = useSharedValue(0);

  useEffect(
    () =>
      meterStore.subscribe(({ durationSec }) => {
        const timing = { duration: POLL_INTERVAL_MS, easing: Easing.linear };
        fraction.set(withTiming(durationSec / MAX_TAKE_DURATION_SEC, timing));
      }),
    [meterStore, fraction],
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.rotated}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.track} />
          <AnimatedCircle
            {...ring}
            animatedProps={arcProps}
            stroke={palette.graphic}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
          <Circle
            cx={center + radius * Math.cos(MARK_ANGLE)}
            cy={center + radius * Math.sin(MARK_ANGLE)}
            r={MARK_RADIUS}
            fill={palette.brandAmber}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // SVG angles start at three o'clock.
  rotated: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
