import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Calls the latest `listener` when the app moves to or from the foreground. */
export function useLifecycleListener(listener: (isForeground: boolean) => void): void {
  const { lifecycle } = useServices();
  const notifyListener = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribe((isForeground) => notifyListener(isForeground)), [lifecycle]);
}
