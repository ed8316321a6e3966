import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, WrappingRow } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/palette';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import { SPACING } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useTheme';
import type { Prompt } from '@/practice/types';

export interface Badge {
  text: string;
  tone: Tone;
}

interface PromptRowProps {
  prompt: Prompt;
  details: string;
  badge?: Badge;
  deleteLabel: string;
  onOpen: () => void;
  onDelete: () => void;
}

export function PromptRow({
  prompt,
  details,
  badge,
  deleteLabel,
  onOpen,
  onDelete,
}: PromptRowProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        label={[prompt.text, details, badge?.text].filter(Boolean).join(' ')}
        onPress={() => onOpen()}
        style={styles.main}
      >
        {!isCompact && <IconTile icon={PROMPT_KIND_DISPLAY[prompt.kind].icon} size={36} />}
        <Column gap="xs" isFlexible>
          <AppText variant="bodyMedium" numberOfLines={3}>
            {prompt.text}
          </AppText>
          <WrappingRow gap="sm">
            <MutedText text={details} />
            {badge && <Pill {...badge} isSmall />}
          </WrappingRow>
        </Column>
      </Touchable>
      <IconButton icon="trash-outline" size={18} label={deleteLabel} onPress={onDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.lg,
  },
});
