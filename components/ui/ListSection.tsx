import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" color="textMuted" role="heading" style={useStyles().label}>
      {text}
    </AppText>
  );
}

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? <SectionLabel text={title} /> : null}
      <Card isFlush style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, rowIndex) => (
            <View key={row.key} style={rowIndex > 0 && styles.divider}>
              {row}
            </View>
          ))}
      </Card>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  label: { marginTop: SPACING.sm },
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  divider: { borderTopWidth: 1, borderColor: palette.border },
}));
