import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AccountProvider } from '@/contexts/AccountContext';
import { useSession } from '@/contexts/SessionContext';

import { RecoveryScreen } from '../RecoveryScreen';
import { RootNavigator } from './RootNavigator';

/** Renders nothing, so that the splash screen stays, until the stored session is read. */
export function SessionGate(): ReactElement | null {
  const session = useSession();
  const state = useStore(session.store);
  switch (state.status) {
    case 'loading':
      return null;
    case 'error':
      return <RecoveryScreen onRetry={() => void session.restore()} />;
    case 'signedOut':
      return <RootNavigator isSignedIn={false} />;
    case 'signedIn':
      return (
        <AccountProvider key={state.account.userId} account={state.account}>
          <RootNavigator isSignedIn />
        </AccountProvider>
      );
  }
}
