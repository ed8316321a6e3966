import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName, Tone } from '@/constants/palette';
import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface PillProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the colours of `tone`. */
  colors?: { background: ColorName; foreground: ColorName };
  isSmall?: boolean;
}

export function Pill({ text, icon, tone = 'primary', colors, isSmall }: PillProps): ReactElement {
  const backgroundColor = usePalette()[colors?.background ?? `${tone}Tint`];
  const foreground = colors?.foreground ?? tone;
  return (
    <Row gap="xs" style={[styles.pill, isSmall && styles.small, { backgroundColor }]}>
      {icon && <Icon name={icon} size={isSmall ? 11 : 14} color={foreground} />}
      <AppText variant="label" color={foreground} hasTabularFigures={isSmall}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  small: { paddingHorizontal: SPACING.sm, paddingVertical: 1 },
});
