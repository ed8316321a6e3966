import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection, SectionLabel } from '@/components/ui/ListSection';
import { QueryFailure } from '@/components/ui/QueryFailure';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatCount, formatDayAndMonth } from '@/constants/format';
import { LEDGER_REASON_LABELS } from '@/constants/labels';
import { useLedger } from '@/hooks/useLedger';

export function LedgerList(): ReactElement {
  const ledger = useLedger();
  const entries = ledger.data?.pages.flatMap((page) => page.entries);
  return (
    <>
      <SectionLabel text="Activity" />
      {ledger.isPending && <SkeletonList rowCount={2} />}
      {entries && (
        <ListSection>
          {entries.map(({ id, delta, reason, createdAt }) => (
            <ListRow
              key={id}
              title={LEDGER_REASON_LABELS[reason]}
              subtitle={formatDayAndMonth(createdAt)}
              accessory={
                <AppText variant="heading" color={delta > 0 ? 'success' : 'text'} hasTabularFigures>
                  {formatDelta(delta)}
                </AppText>
              }
            />
          ))}
        </ListSection>
      )}
      {ledger.isError && <QueryFailure error={ledger.error} onRetry={ledger.refetch} />}
      {ledger.hasNextPage && (
        <Button
          title="Show earlier activity"
          variant="plain"
          isBusy={ledger.isFetchingNextPage}
          onPress={ledger.fetchNextPage}
        />
      )}
    </>
  );
}

function formatDelta(delta: number): string {
  if (delta === 0) return 'Free';
  return `${delta > 0 ? '+' : '−'}${formatCount(Math.abs(delta))}`;
}
