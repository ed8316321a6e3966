import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { OFFLINE_DELETION_MESSAGE } from '@/constants/labels';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useStackNavigation } from '@/hooks/routes';
import { useToastAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';

import { SheetRow } from './SheetRow';
import { TypedDeletionSheet } from './TypedDeletionSheet';

export function DataSection(): ReactElement {
  const navigation = useStackNavigation();
  const { takes, sharing, history } = useAccount();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const { isDeletionPending } = useStore(history.store);
  const exportAll = useToastAction(() => takes.exportAll());

  async function unshareAll(): Promise<void> {
    await sharing.unshareAll();
    showToast('None of your takes are public now.');
  }

  async function deleteHistory(): Promise<void> {
    await history.deleteAll();
    showToast(isOnline ? 'Your history is deleted.' : 'Your history is deleted from this phone.');
  }

  return (
    <>
      <ListSection title="Your data">
        <ListRow
          icon="shield-checkmark"
          title="What leaves your phone"
          onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
        />
        <ListRow
          icon="download"
          title="Export my takes"
          isBusy={exportAll.isPending}
          onPress={exportAll.run}
        />
        <ListRow
          icon="ban"
          title="Blocked voices"
          onPress={() => navigation.navigate('BlockedVoices')}
        />
        <SheetRow
          icon="eye-off"
          title="Unshare all public takes"
          renderSheet={(onClose) => (
            <ConfirmSheet
              title="Unshare everything?"
              message="Every take you’ve shared leaves the community. Your own copies are kept."
              confirmTitle="Unshare all"
              onConfirm={unshareAll}
              onClose={onClose}
            />
          )}
        />
        <SheetRow
          icon="trash"
          tone="danger"
          title="Delete all history"
          renderSheet={(onClose) => (
            <TypedDeletionSheet
              title="Delete all history?"
              message="Every recording, transcript, reflection, custom prompt and shared take goes for good. Your tokens and plan stay."
              confirmTitle="Delete everything"
              onConfirm={deleteHistory}
              onClose={onClose}
            >
              {!isOnline && (
                <Notice icon="cloud-offline" tone="accent" message={OFFLINE_DELETION_MESSAGE} />
              )}
            </TypedDeletionSheet>
          )}
        />
      </ListSection>
      {isDeletionPending && (
        <Notice
          icon="time"
          tone="accent"
          message="Deleted from this phone. Shared and cloud copies go as soon as we reach the server."
        />
      )}
    </>
  );
}
