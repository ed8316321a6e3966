import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useIsDarkTheme, usePalette } from '@/hooks/useTheme';

/** Keeps the shape of each word, so that nothing is readable where the system skips the blur. */
function maskLetters(text: string): string {
  return text.replace(/\S/g, (_, index: number) => 'nelathos'[index % 8]);
}

/** Unreadable on screen and hidden from screen readers. Android blurs only a `BlurTargetView`. */
export function BlurredText({ text }: { text: string }): ReactElement {
  const targetRef = useRef<View>(null);
  const backgroundColor = usePalette().surface;
  return (
    <View aria-hidden testID="blurred-text" style={styles.frame}>
      <BlurTargetView ref={targetRef} style={[styles.target, { backgroundColor }]}>
        <AppText numberOfLines={1}>{maskLetters(text)}</AppText>
      </BlurTargetView>
      <BlurView
        blurTarget={targetRef}
        blurMethod="dimezisBlurView"
        intensity={22}
        tint={useIsDarkTheme() ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -SPACING.sm, overflow: 'hidden', borderRadius: SPACING.sm },
  target: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
