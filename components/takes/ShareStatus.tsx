import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { OFFLINE_MESSAGE } from '@/constants/labels';
import { useAccount } from '@/contexts/AccountContext';
import { useToastAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TakeSummary } from '@/practice/types';

const SETTLED_NOTICES = {
  live: { icon: 'people', tone: 'success', message: 'Shared anonymously with the community.' },
  hidden: {
    icon: 'eye-off',
    tone: 'accent',
    message: 'Hidden from the community after reports. A moderator will take a look.',
  },
  removed: {
    icon: 'eye-off',
    tone: 'accent',
    message: 'A moderator removed this take from the community. Your own copy is kept.',
  },
} as const;

/** The take's upload and sharing state; renders nothing for a private take. */
export function ShareStatus({ take }: { take: TakeSummary }): ReactElement | null {
  const { takes, sharing } = useAccount();
  const isOnline = useIsOnline();
  const fraction = useStore(takes.store, ({ uploadProgress }) => uploadProgress[take.id] ?? 0);
  const retry = useToastAction(() => sharing.retryUpload(take.id));

  if (take.uploadState === 'error') {
    return (
      <Notice
        icon="cloud-offline"
        tone="accent"
        message="The upload didn’t go through. Your take is safe on this phone."
        action={{ title: 'Retry', onPress: retry.run }}
      />
    );
  }
  if (take.shareState === 'private') return null;
  if (take.shareState !== 'publishing') return <Notice {...SETTLED_NOTICES[take.shareState]} />;
  const message = isOnline
    ? 'Sharing your take in the background.'
    : `${OFFLINE_MESSAGE} Sharing continues when you’re back online.`;
  return (
    <Notice icon="cloud-upload" message={message}>
      <ProgressBar label="Upload progress" fraction={fraction} />
    </Notice>
  );
}
