import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { TakeDetail, TakeSummary } from '@/practice/types';

import { useTakeSummary } from './useAccountState';

export interface TakeDetailModel {
  /** Undefined once the take is deleted. */
  take: TakeSummary | undefined;
  detail: TakeDetail | null;
  hasReadFailed: boolean;
  reload: () => Promise<unknown>;
}

export function useTakeDetail(takeId: string): TakeDetailModel {
  const { takes } = useAccount();
  const take = useTakeSummary(takeId);
  const isReflected = take?.status === 'reflected';
  const { data, isError, refetch } = useQuery({
    queryKey: ['takeDetail', takeId],
    queryFn: () => takes.getDetail(takeId),
    enabled: isReflected,
    // A decrypted transcript stays in memory only while a screen shows it.
    gcTime: 0,
  });
  return {
    take,
    detail: (isReflected && data) || null,
    hasReadFailed: isError,
    reload: refetch,
  };
}
