import type { ReactElement } from 'react';
import { type FlexAlignType, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useTheme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexAlignType;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...viewProps }: LayoutProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: gap && SPACING[gap], alignItems: align }, isFlexible && { flex: 1 }, style]}
    />
  );
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactElement {
  return <Column {...layoutProps} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

/** A row that continues on the next line when it is full. */
export function WrappingRow({ style, ...layoutProps }: LayoutProps): ReactElement {
  return <Row {...layoutProps} style={[{ flexWrap: 'wrap' }, style]} />;
}

/** A row of equal-height children that becomes a column in a compact window. */
export function AdaptiveRow(layoutProps: LayoutProps): ReactElement {
  const Layout = useIsCompact() ? Column : Row;
  return <Layout {...layoutProps} align="stretch" />;
}
