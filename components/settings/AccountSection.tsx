import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';

import { SheetRow } from './SheetRow';
import { TypedDeletionSheet } from './TypedDeletionSheet';

export function AccountSection(): ReactElement {
  const session = useSession();
  const showToast = useShowToast();
  const { isDeletionPending } = useStore(useAccount().history.store);

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    showToast('Your account is deleted.');
  }

  return (
    <ListSection title="Account">
      <SheetRow
        icon="log-out"
        title="Sign out"
        renderSheet={(onClose) => (
          <ConfirmSheet
            title="Sign out?"
            message="Your takes stay encrypted on this phone, and are back when you sign in again."
            confirmTitle={isDeletionPending ? 'Sign out anyway' : 'Sign out'}
            onConfirm={() => session.signOut()}
            onClose={onClose}
          >
            {isDeletionPending && (
              <Notice
                icon="warning"
                tone="accent"
                message="Your deletion hasn’t reached the server. If you sign out now, shared takes stay public until you sign in here again."
              />
            )}
          </ConfirmSheet>
        )}
      />
      <SheetRow
        icon="person-remove"
        tone="danger"
        title="Delete account"
        renderSheet={(onClose) => (
          <TypedDeletionSheet
            title="Delete your account?"
            message="Your history, shared takes and tokens go for good. We keep only billing records, which don’t say who you are."
            confirmTitle="Delete my account"
            onConfirm={deleteAccount}
            onClose={onClose}
          >
            <Notice
              icon="card"
              message="A subscription is cancelled in the App Store or Google Play, not here. Cancel it there to stop being charged."
            />
          </TypedDeletionSheet>
        )}
      />
    </ListSection>
  );
}
