import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Toast } from '@/components/ui/Toast';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ToastContext');

export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && <Toast message={message} />}
    </ToastContext>
  );
}
