import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { OFFLINE_DELETION_MESSAGE } from '@/constants/labels';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TakeSummary } from '@/practice/types';

interface DeleteTakeSheetProps {
  take: TakeSummary;
  onClose: () => void;
}

export function DeleteTakeSheet({ take, onClose }: DeleteTakeSheetProps): ReactElement {
  const { takes } = useAccount();
  const showToast = useShowToast();
  const isOnline = useIsOnline();

  async function deleteTake(): Promise<void> {
    await takes.deleteTake(take.id);
    showToast('Take deleted.');
  }

  return (
    <ConfirmSheet
      title="Delete this take?"
      message="Its recording, words and reflection go for good, along with any shared or cloud copy."
      confirmTitle="Delete take"
      isDestructive
      onConfirm={deleteTake}
      onClose={onClose}
    >
      <Card tone="primary">
        <AppText variant="quote">{take.prompt.text}</AppText>
      </Card>
      {!isOnline && take.shareState !== 'private' && (
        <Notice icon="cloud-offline" tone="accent" message={OFFLINE_DELETION_MESSAGE} />
      )}
    </ConfirmSheet>
  );
}
