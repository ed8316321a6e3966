import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { PROMPT_KIND_DISPLAY, PROMPT_KINDS } from '@/constants/promptKinds';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';
import type { HistoryFilter } from '@/hooks/historyItems';

const SELECTED_COLORS = { background: 'primary', foreground: 'onPrimary' } as const;
const UNSELECTED_COLORS = { background: 'surface', foreground: 'textMuted' } as const;

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  return (
    <Column gap="xs" style={styles.filters}>
      <View>
        <TextField
          label="Search by prompt"
          isLabelHidden
          placeholder="Search by prompt"
          returnKeyType="search"
          clearButtonMode="while-editing"
          autoCorrect={false}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
          style={styles.search}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" size={18} color="textMuted" />
        </View>
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Kind of prompt"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.kindScroller}
        contentContainerStyle={styles.kinds}
      >
        {[null, ...PROMPT_KINDS].map((kind) => {
          const { label, icon } = kind
            ? PROMPT_KIND_DISPLAY[kind]
            : { label: 'All', icon: undefined };
          const isSelected = kind === filter.kind;
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange({ ...filter, kind })}
            >
              <Pill
                text={label}
                icon={icon}
                colors={isSelected ? SELECTED_COLORS : UNSELECTED_COLORS}
              />
            </Touchable>
          );
        })}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: -SPACING.md },
  search: { minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.sm, paddingLeft: 40 },
  searchIcon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  kindScroller: { marginHorizontal: -GUTTER },
  kinds: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
