import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { appStateLifecycle } from '../lifecycle/appStateLifecycle';
import type { Connectivity } from './Connectivity';

/** Counts an unknown state as online, so that a request is attempted at launch. */
export function createNetInfoConnectivity(): Connectivity {
  const isOnlineStore = createStore(() => true);
  // NetInfo's reachability check would poll a Google server; failed API calls give the same signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  // iOS sends no change event while the app is in the background.
  appStateLifecycle.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    isOnline: isOnlineStore.getState,
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
