import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Card } from './Card';
import { Column, Row } from './Layout';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <Column gap="md">
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Card key={rowIndex}>
            <Row gap="md">
              <View style={styles.tile} />
              <Column gap="md" isFlexible>
                <View style={styles.line} />
                <View style={[styles.line, styles.shortLine]} />
              </Column>
            </Row>
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: { width: 44, height: 44, borderRadius: RADIUS.button, backgroundColor: palette.border },
  line: { height: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  shortLine: { width: '45%' },
}));
