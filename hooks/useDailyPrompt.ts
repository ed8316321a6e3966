import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Prompt } from '@/practice/types';

/** Returns the cached or bundled prompt at once, then the server's when it arrives. */
export function useDailyPrompt(localDate: string): Prompt {
  const { prompts } = useAccount();
  return useQuery({
    queryKey: ['dailyPrompt', localDate],
    queryFn: () => prompts.refreshDailyPrompt(localDate),
    initialData: () => prompts.getDailyPrompt(localDate),
  }).data;
}
