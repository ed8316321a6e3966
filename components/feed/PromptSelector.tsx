import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import type { DatedPrompt } from '@/hooks/useRecentPrompts';

interface PromptSelectorProps {
  recentPrompts: DatedPrompt[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PromptSelector({
  recentPrompts,
  selectedIndex,
  onSelect,
}: PromptSelectorProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = recentPrompts[selectedIndex];
  const label = selectedIndex < 2 ? `${selected.dayText}’s prompt` : selected.dayText;
  return (
    <>
      <Touchable
        label={`${label}: ${selected.prompt.text} Choose another day`}
        onPress={() => setIsOpen(true)}
      >
        <QuoteCard label={label} text={selected.prompt.text} />
        <View style={styles.chevron}>
          <Icon name="chevron-down" color="primary" />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title="Choose a day" onClose={() => setIsOpen(false)}>
          {(close) => (
            <RadioGroup
              label="Day"
              options={recentPrompts.map(({ dayText, prompt }, index) => ({
                value: index,
                overline: dayText,
                label: prompt.text,
              }))}
              selectedValue={selectedIndex}
              onSelect={(index) => {
                close();
                onSelect(index);
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chevron: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
