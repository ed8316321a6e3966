import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const ENTRY_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };

interface SheetProps {
  title: string;
  /** Called after the exit animation; the parent then unmounts the sheet. */
  onClose: () => void;
  /** `close` starts the exit animation. */
  children: (close: () => void) => ReactNode;
}

/** A bottom sheet that is open while mounted. iOS presents one at a time, so never nest two. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isClosing, setIsClosing] = useState(false);
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }],
  }));
  useEffect(() => {
    progress.set(isClosing ? withTiming(0, EXIT_TIMING) : withTiming(1, ENTRY_TIMING));
  }, [isClosing, progress]);

  function close(): void {
    setIsClosing(true);
    setTimeout(onClose, EXIT_TIMING.duration);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isClosing && styles.closing, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={close} style={[styles.sheet, slideStyle]}>
          <Row gap="sm" style={styles.header}>
            <AppText
              variant="sheetTitle"
              role="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" size={24} onPress={close} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            ]}
          >
            {children(close)}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingTop: SPACING.lg, paddingLeft: SPACING.xl, paddingRight: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
}));
