import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/palette';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ButtonColors {
  background: ColorName | null;
  foreground: ColorName;
}

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: null, foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  inverse: { background: 'text', foreground: 'background' },
  onBrand: { background: 'onBrand', foreground: 'brandBlue' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { background: 'border', foreground: 'textMuted' };

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** Screen-reader label, when `title` alone is ambiguous. */
  label?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  icon,
  isSmall,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } =
    isDisabled && !isBusy ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      {isBusy ? <Spinner color={foreground} /> : icon && <Icon name={icon} color={foreground} />}
      <AppText variant="button" color={foreground} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: MIN_TARGET_SIZE },
});
