import { type ReactElement, useState } from 'react';

import { DeleteTakeSheet } from '@/components/takes/DeleteTakeSheet';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccount } from '@/contexts/AccountContext';
import { useToastAction } from '@/hooks/useAction';
import type { TakeSummary } from '@/practice/types';

interface TakeProblemProps {
  take: TakeSummary;
  /** Repeats a failed read of a reflected take. */
  onReload: () => Promise<unknown>;
}

export function TakeProblem({ take, onReload }: TakeProblemProps): ReactElement {
  const { takes } = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  const hasAnalysisFailed = take.status === 'failed';
  const isRetryable = take.status !== 'unavailable';
  const retry = useToastAction(hasAnalysisFailed ? () => takes.retryAnalysis(take.id) : onReload);
  return (
    <StateMessage
      icon="bandage"
      title={hasAnalysisFailed ? 'No reflection yet.' : 'This take won’t open.'}
      message={take.failureMessage ?? 'Your other takes are not affected.'}
    >
      {isRetryable && <Button title="Retry" isBusy={retry.isPending} onPress={retry.run} />}
      <Button
        title="Delete this take"
        variant={isRetryable ? 'plain' : 'secondary'}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteTakeSheet take={take} onClose={() => setIsDeleting(false)} />}
    </StateMessage>
  );
}
