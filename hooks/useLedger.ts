import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LedgerPage } from '@/api/types';
import { useAccount } from '@/contexts/AccountContext';

/** The ledger's pages, refetched whenever the wallet changes. */
export function useLedger(): UseInfiniteQueryResult<InfiniteData<LedgerPage>> {
  const { wallet } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['ledger'],
    queryFn: ({ pageParam }) => wallet.getLedgerPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => wallet.store.subscribe(() => void refetch()), [wallet, refetch]);
  return query;
}
