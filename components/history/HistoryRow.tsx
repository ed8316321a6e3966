import type { ReactElement } from 'react';

import { type Badge, PromptRow } from '@/components/prompt/PromptRow';
import { formatDuration } from '@/constants/format';
import type { TakeSummary } from '@/practice/types';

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
  return (
    <PromptRow
      prompt={take.prompt}
      details={`${dayText} · ${formatDuration(take.durationSec)}`}
      badge={getBadge(take)}
      deleteLabel={`Delete the take from ${dayText}`}
      onOpen={onOpen}
      onDelete={onDelete}
    />
  );
}
