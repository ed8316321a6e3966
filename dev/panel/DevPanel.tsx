import { type ReactElement, useState } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { DevSettingsStore } from '../settings';
import { ControlRow } from './ControlRow';
import { ACCOUNT_CONTROLS, BROWSER_CONTROLS } from './controls';
import { PANEL_COLORS } from './panelColors';

const CONTROLS =
  Platform.OS === 'web' ? [...BROWSER_CONTROLS, ...ACCOUNT_CONTROLS] : ACCOUNT_CONTROLS;

/** A drawer at the right edge, above the app, that edits the dev settings. */
export function DevPanel({ settings }: { settings: DevSettingsStore }): ReactElement | null {
  const isVisible = useStore(settings, (state) => state.isPanelVisible);
  const [isOpen, setIsOpen] = useState(false);
  if (!isVisible) return null;

  return (
    <View pointerEvents="box-none" style={styles.drawer}>
      <Pressable
        role="button"
        aria-label={isOpen ? 'Close dev settings' : 'Open dev settings'}
        hitSlop={{ left: 28 }}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text role="heading" style={styles.title}>
            Dev settings
          </Text>
          {CONTROLS.map((control) => (
            <ControlRow key={control.key} control={control} settings={settings} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  handle: {
    alignSelf: 'center',
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.background,
  },
  handleText: { color: PANEL_COLORS.text, fontSize: 18 },
  panel: { width: 288, backgroundColor: PANEL_COLORS.background },
  content: { gap: 16, paddingHorizontal: 16, paddingVertical: 56 },
  title: { color: PANEL_COLORS.text, fontSize: 20, fontWeight: '700' },
});
