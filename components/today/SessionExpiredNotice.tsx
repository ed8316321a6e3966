import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/contexts/SessionContext';
import { useToastAction } from '@/hooks/useAction';

export function SessionExpiredNotice(): ReactElement | null {
  const session = useSession();
  const isExpired = useStore(
    session.store,
    (state) => state.status === 'signedIn' && state.isExpired,
  );
  const signIn = useToastAction(() => session.signIn());
  if (!isExpired) return null;
  return (
    <Notice
      icon="person-circle"
      message="You can keep practising. Sign in again for your tokens and the community."
      action={{ title: 'Sign in again', onPress: signIn.run }}
    />
  );
}
