import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { DevSettingsStore } from '../settings';
import type { Control } from './controls';
import { PANEL_COLORS } from './panelColors';

interface Props {
  control: Control;
  settings: DevSettingsStore;
}

function formatOption(option: string | number | boolean): string {
  if (typeof option === 'boolean') return option ? 'yes' : 'no';
  return String(option);
}

export function ControlRow({ control: { key, label, options }, settings }: Props): ReactElement {
  const value = useStore(settings, (state) => state[key]);
  return (
    <View>
      <Text style={styles.label}>{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            onPress={() => settings.setState({ [key]: option })}
            style={[styles.option, option === value && styles.selectedOption]}
          >
            <Text style={styles.optionText}>{formatOption(option)}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { color: PANEL_COLORS.mutedText, fontSize: 13, marginBottom: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.option,
  },
  selectedOption: { backgroundColor: PANEL_COLORS.selectedOption },
  optionText: { color: PANEL_COLORS.text, fontSize: 14 },
});
