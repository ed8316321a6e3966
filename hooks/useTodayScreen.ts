import { format, parseISO } from 'date-fns';
import { useStore } from 'zustand';

import { formatLocalDate } from '@/constants/format';
import { useAccount } from '@/contexts/AccountContext';
import type { Prompt, TakeSummary } from '@/practice/types';
import { INSUFFICIENT_SPEECH_KIND } from '@/reflection/createReflection';

import { useIsPaidTier, useSettingsState } from './useAccountState';
import { useDailyPrompt } from './useDailyPrompt';
import { useIsOnline } from './useIsOnline';
import { useLocalDate } from './useLocalDate';

interface TodayScreenModel {
  dateText: string;
  prompt: Prompt;
  lastTip: string | undefined;
  /** The latest take, when it was recorded today. */
  todaysTake: TakeSummary | undefined;
  isHistoryEmpty: boolean;
  isPaidTier: boolean;
  isCloudMode: boolean;
  isOnline: boolean;
}

export function useTodayScreen(): TodayScreenModel {
  const { store } = useAccount().takes;
  const localDate = useLocalDate();
  const latestTake = useStore(store, ({ takes }) => takes.at(0));
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const isLatestFromToday =
    latestTake && formatLocalDate(parseISO(latestTake.createdAt)) === localDate;
  return {
    dateText: format(parseISO(localDate), 'EEEE, d MMMM'),
    prompt: useDailyPrompt(localDate),
    lastTip: useStore(
      store,
      ({ recentDigests }) =>
        recentDigests
          .map(({ reflection }) => reflection.tryNext)
          .find(({ kind }) => kind !== INSUFFICIENT_SPEECH_KIND)?.text,
    ),
    todaysTake: isLatestFromToday ? latestTake : undefined,
    isHistoryEmpty: isLoaded && !latestTake,
    isPaidTier: useIsPaidTier(),
    isCloudMode: useSettingsState().reflectionMode === 'cloud',
    isOnline: useIsOnline(),
  };
}
