import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useServices } from '@/contexts/ServicesContext';
import type { RecordingController } from '@/hooks/recording/RecordingController';
import { useToastAction } from '@/hooks/useAction';

interface MicrophoneMessageProps {
  phase: 'explaining' | 'denied' | 'failed';
  controller: RecordingController;
}

export function MicrophoneMessage({ phase, controller }: MicrophoneMessageProps): ReactElement {
  const { recorder } = useServices();
  const openSettings = useToastAction(() => recorder.openSystemSettings());
  switch (phase) {
    case 'explaining':
      return (
        <StateMessage
          icon="mic"
          title="Saywell listens only while you record."
          message="Your phone will ask for the microphone next. Takes stay here unless you choose otherwise."
        >
          <Button title="Continue" onPress={() => void controller.requestPermission()} />
        </StateMessage>
      );
    case 'denied':
      return (
        <StateMessage
          icon="mic-off"
          title="The microphone is off."
          message="Saywell needs it to record your take. Turn it on in your phone’s settings, then come back."
        >
          <Button title="Open settings" onPress={openSettings.run} />
        </StateMessage>
      );
    case 'failed':
      return (
        <StateMessage
          icon="mic-off"
          title="We couldn’t record."
          message="A call or another app may be using the microphone, or the phone may be out of space."
        >
          <Button title="Try again" onPress={() => void controller.startOver()} />
        </StateMessage>
      );
  }
}
