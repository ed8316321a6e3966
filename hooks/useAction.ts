import { useRef, useState } from 'react';

import { getErrorMessage, UserFacingError } from '@/api/errors';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects, and does nothing while an earlier run is pending. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Tracks a user-initiated operation, and reports failures that are not `UserFacingError`s. */
export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>,
  onError?: (message: string) => void,
): Action<Args> {
  const { errorReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Two presses can arrive before the next render, so the guard cannot be state.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await operation(...args);
    } catch (error) {
      if (!(error instanceof UserFacingError)) errorReporter.reportError(error);
      const message = getErrorMessage(error);
      setErrorMessage(message);
      onError?.(message);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage };
}

/** An action that shows its failure in a toast. A sheet would cover it, so use none inside one. */
export function useToastAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction(operation, useShowToast());
}
