import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

export const appStateLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" for system dialogs and Control Centre; the app is still on screen.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
