import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { Account } from '@/practice/account';

import { createRequiredContext } from './createRequiredContext';

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export { useAccount };

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Key this by user id, so that no cached query outlives its account. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(
    // Screens show their own offline and retry states, so queries fail at once instead of pausing.
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
