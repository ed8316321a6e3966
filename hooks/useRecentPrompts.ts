import { parseISO, subDays } from 'date-fns';

import { formatLocalDate } from '@/constants/format';
import { useAccount } from '@/contexts/AccountContext';
import type { Prompt } from '@/practice/types';

import { formatRelativeDay } from './historyItems';
import { useDailyPrompt } from './useDailyPrompt';
import { useLocalDate } from './useLocalDate';

const RECENT_DAY_COUNT = 7;

export interface DatedPrompt {
  dayText: string;
  prompt: Prompt;
}

/** The daily prompts of the last week, starting with today's. */
export function useRecentPrompts(): DatedPrompt[] {
  const { prompts } = useAccount();
  const localDate = useLocalDate();
  const todaysPrompt = useDailyPrompt(localDate);
  const today = parseISO(localDate);
  return Array.from({ length: RECENT_DAY_COUNT }, (_, dayCount) => {
    const date = subDays(today, dayCount);
    return {
      dayText: formatRelativeDay(date, today),
      prompt: dayCount === 0 ? todaysPrompt : prompts.getDailyPrompt(formatLocalDate(date)),
    };
  });
}
