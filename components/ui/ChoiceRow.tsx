import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { usePalette } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  overline?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  title,
  overline,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      label={overline ? `${overline}, ${title}` : title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: palette[isChecked ? 'primaryTint' : 'background'] }]}
    >
      <Icon
        name={INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={22}
        color={isChecked ? 'primary' : 'textMuted'}
      />
      <Column isFlexible>
        {overline ? (
          <AppText variant="label" color="textMuted">
            {overline}
          </AppText>
        ) : null}
        <AppText>{title}</AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
