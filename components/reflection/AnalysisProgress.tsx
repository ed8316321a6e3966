import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { BrandWaveform } from '@/components/audio/BrandWaveform';
import { Spinner } from '@/components/ui/Spinner';
import { StateMessage } from '@/components/ui/StateMessage';

export function AnalysisProgress(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StateMessage
      illustration={<BrandWaveform variant="logo" width={180} />}
      title="Listening back…"
      message="Your take is saved. Its reflection will be ready in a few seconds."
    >
      <Spinner size="large" />
    </StateMessage>
  );
}
