import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook, usePalette } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Omits the padding, for children that reach the edges. */
  isFlush?: boolean;
}

export function Card({ tone, isFlush, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        tone ? { backgroundColor: palette[`${tone}Tint`] } : styles.raised,
        !isFlush && styles.padded,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { borderRadius: RADIUS.card },
  raised: { backgroundColor: palette.surface, boxShadow: `0 1px 4px ${palette.shadow}` },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
}));
