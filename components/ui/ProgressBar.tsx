import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** In 0..1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.graphic },
}));
