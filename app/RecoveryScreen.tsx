import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <StateMessage
        icon="bandage"
        title="Saywell lost its place."
        message="Your saved takes are safe."
      >
        <Button title="Reopen Saywell" onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}
