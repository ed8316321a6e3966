import type { ReactElement } from 'react';

import { BrandWaveform } from '@/components/audio/BrandWaveform';
import { RecordTodayButton } from '@/components/today/RecordTodayButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { EMPTY_HISTORY_MESSAGE } from '@/constants/labels';

export function EmptyHistory(): ReactElement {
  return (
    <StateMessage
      illustration={<BrandWaveform variant="empty" width={200} />}
      title={EMPTY_HISTORY_MESSAGE}
    >
      <RecordTodayButton />
    </StateMessage>
  );
}
