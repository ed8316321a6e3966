import type { ReactElement } from 'react';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText variant="secondary" color="background" isCentered>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'none',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: palette.text,
  },
}));
