import { AppState } from 'react-native';

import { appStateLifecycle } from '../lifecycle/appStateLifecycle';

function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appStateLifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Starts `operation` in the foreground. When it rejects or resolves to null after the app has moved
 * to the background, it starts again on the next foreground.
 */
export async function retryAfterBackground<Result>(
  operation: () => Promise<Result | null>,
): Promise<Result | null> {
  await waitUntilForeground();
  let wasInBackground = false;
  const unsubscribe = appStateLifecycle.subscribe((isForeground) => {
    wasInBackground ||= !isForeground;
  });
  try {
    const result = await operation();
    if (result !== null || !wasInBackground) return result;
  } catch (error) {
    if (!wasInBackground) throw error;
  } finally {
    unsubscribe();
  }
  return retryAfterBackground(operation);
}
