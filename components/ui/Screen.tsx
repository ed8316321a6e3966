import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

interface ScreenFrameProps {
  children: ReactNode;
}

/** The background, top safe area and keyboard avoidance of a screen that scrolls by itself. */
export function ScreenFrame({ children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Draws the footer on the screen's background instead of on a bar. */
  isFooterPlain?: boolean;
  /** The tab bar covers the bottom safe area. */
  isTab?: boolean;
}

export function Screen({
  header,
  footer,
  isFooterPlain,
  isTab,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const contentInset = isTab || footer ? 0 : bottomInset;
  return (
    <ScreenFrame>
      {header}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: GUTTER + contentInset }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            !isFooterPlain && styles.footerBar,
            { paddingBottom: Math.max(bottomInset, SPACING.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  footerBar: { backgroundColor: palette.surface, borderTopWidth: 1, borderColor: palette.border },
}));
