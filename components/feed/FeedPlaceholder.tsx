import type { ReactElement } from 'react';

import { getErrorMessage, OfflineError } from '@/api/errors';
import { RecordTodayButton } from '@/components/today/RecordTodayButton';
import { Button } from '@/components/ui/Button';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Feed } from '@/hooks/useFeed';

const OFFLINE_TITLE = 'Feed needs a connection.';

interface FeedPlaceholderProps {
  feed: Feed;
  isToday: boolean;
}

/** What the Community tab shows in place of cards. */
export function FeedPlaceholder({ feed, isToday }: FeedPlaceholderProps): ReactElement {
  const { status, error, refresh } = feed;
  if (status === 'loading') return <SkeletonList />;
  if (status === 'offline') {
    return (
      <StateMessage
        icon="cloud-offline"
        title={OFFLINE_TITLE}
        message="Practice works without one."
      >
        <RecordTodayButton />
      </StateMessage>
    );
  }
  if (status === 'error') {
    const isUnreachable = error instanceof OfflineError;
    return (
      <StateMessage
        icon="cloud-offline"
        title={isUnreachable ? OFFLINE_TITLE : 'The feed didn’t load.'}
        message={isUnreachable ? undefined : getErrorMessage(error)}
      >
        <Button title="Retry" isBusy={refresh.isPending} onPress={refresh.run} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="people"
      title="No voices here yet."
      message={isToday ? 'Share a take to be the first.' : 'Try another day’s prompt.'}
    >
      {isToday && <RecordTodayButton />}
      <Button
        title="Check again"
        variant="plain"
        isBusy={refresh.isPending}
        onPress={refresh.run}
      />
    </StateMessage>
  );
}
