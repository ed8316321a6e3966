import { type ReactElement, useState } from 'react';

import type { ReflectionReportReason } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import type { Option } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useToastAction } from '@/hooks/useAction';
import type { TakeSummary } from '@/practice/types';

import { DeleteTakeSheet } from './DeleteTakeSheet';
import { ReasonForm } from './ReasonForm';

const REPORT_REASONS: Option<ReflectionReportReason>[] = [
  { value: 'inaccurate', label: 'It’s wrong about what I said' },
  { value: 'offensive', label: 'It’s unkind or offensive' },
  { value: 'other', label: 'Something else' },
];

interface TakeActionsProps {
  take: TakeSummary;
  isCloudReflection: boolean;
}

export function TakeActions({ take, isCloudReflection }: TakeActionsProps): ReactElement {
  const { takes } = useAccount();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'delete' | 'report' | null>(null);
  const exportAudio = useToastAction(() => takes.exportAudio(take.id));

  async function reportReflection(reason: ReflectionReportReason): Promise<void> {
    await takes.reportCloudReflection(take.id, reason);
    showToast('Thanks. A moderator will read it.');
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon="share-outline"
          title="Export audio"
          isBusy={exportAudio.isPending}
          onPress={exportAudio.run}
        />
        {isCloudReflection && (
          <ListRow
            icon="flag"
            title="Report this cloud reflection"
            onPress={() => setOpenSheet('report')}
          />
        )}
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete this take"
          onPress={() => setOpenSheet('delete')}
        />
      </ListSection>
      {openSheet === 'delete' && <DeleteTakeSheet take={take} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'report' && (
        <Sheet title="Report this reflection" onClose={() => setOpenSheet(null)}>
          {(close) => (
            <ReasonForm
              message="A moderator reads the reflection, with the words it quotes, but not your recording."
              reasons={REPORT_REASONS}
              onReport={(reason) => reportReflection(reason).then(close)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
