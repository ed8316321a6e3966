import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/spacing';

import { Column } from './Layout';
import { Screen, ScreenFrame } from './Screen';

interface TabListProps<Item> extends FlashListProps<Item> {
  header: ReactNode;
  /** When present, fills the screen under `header` in place of the list. */
  placeholder?: ReactNode;
}

/** A tab screen that is one long list. */
export function TabList<Item>({
  header,
  placeholder,
  ...listProps
}: TabListProps<Item>): ReactElement {
  if (placeholder) {
    return (
      <Screen isTab>
        {header}
        {placeholder}
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <FlashList
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        }
        ItemSeparatorComponent={Separator}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </ScreenFrame>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  separator: { height: SPACING.md },
});
