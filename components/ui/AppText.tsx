import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/palette';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  hasTabularFigures?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  hasTabularFigures,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.base,
        TEXT_STYLES[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        hasTabularFigures && styles.tabular,
        style,
      ]}
    />
  );
}

/** Supporting text under a title or a control. */
export function MutedText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="textMuted">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
