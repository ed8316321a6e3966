import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, MutedText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, WrappingRow } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { formatDuration } from '@/constants/format';
import type { Tone } from '@/constants/palette';
import { PROMPT_KIND_DISPLAY } from '@/constants/promptKinds';
import { SPACING } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useTheme';
import type { TakeSummary } from '@/practice/types';

interface Badge {
  text: string;
  tone: Tone;
}

const STATUS_BADGES: Partial<Record<TakeSummary['status'], Badge>> = {
  recorded: { text: 'Listening back', tone: 'primary' },
  analysing: { text: 'Listening back', tone: 'primary' },
  failed: { text: 'No reflection yet', tone: 'accent' },
  unavailable: { text: 'Unavailable', tone: 'accent' },
};

const SHARE_BADGES: Partial<Record<TakeSummary['shareState'], Badge>> = {
  publishing: { text: 'Sharing', tone: 'primary' },
  live: { text: 'Shared', tone: 'primary' },
  hidden: { text: 'Hidden', tone: 'accent' },
  removed: { text: 'Removed', tone: 'accent' },
};

function getBadge({ status, uploadState, shareState }: TakeSummary): Badge | undefined {
  if (uploadState === 'error') return { text: 'Upload failed', tone: 'accent' };
  return STATUS_BADGES[status] ?? SHARE_BADGES[shareState];
}

interface HistoryRowProps {
  take: TakeSummary;
  dayText: string;
  onOpen: () => void;
  onDelete: () => void;
}

export function HistoryRow({ take, dayText, onOpen, onDelete }: HistoryRowProps): ReactElement {
  const isCompact = useIsCompact();
  const { prompt } = take;
  const badge = getBadge(take);
  const details = `${dayText} · ${formatDuration(take.durationSec)}`;
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        label={[prompt.text, details, badge?.text].filter(Boolean).join(' ')}
        onPress={() => onOpen()}
        style={styles.main}
      >
        {!isCompact && <IconTile icon={PROMPT_KIND_DISPLAY[prompt.kind].icon} size={44} />}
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
      <IconButton
        icon="trash-outline"
        size={18}
        label={`Delete the take from ${dayText}`}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.lg,
  },
});
