import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import { createStylesHook, usePalette } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';
import type { OptionControlProps } from './RadioGroup';

const IOS_WHEEL_HEIGHT = 132;

/** The system picker: an inline wheel on iOS and a drop-down on Android. */
export function OptionPicker<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionControlProps<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Column gap="xs">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={selectedValue}
          onValueChange={(value) => onSelect(value)}
          dropdownIconColor={palette.textMuted}
          style={Platform.OS !== 'ios' && styles.dropdown}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    paddingHorizontal: SPACING.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: RADIUS.button,
    backgroundColor: palette.surface,
  },
  dropdown: {
    ...TEXT_STYLES.body,
    minHeight: BUTTON_HEIGHT,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.surface,
  },
  wheel: { height: IOS_WHEEL_HEIGHT, fontSize: 18, color: palette.text },
}));
