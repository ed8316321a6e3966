import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { createSession, type Session } from '@/practice/session';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export { useSession };

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  useEffect(() => {
    void session.restore();
    return () => session.dispose();
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
