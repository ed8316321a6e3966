import { useFocusEffect } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { describeRecentTrend } from '@/reflection/trend';

import {
  filterTakes,
  groupTakesByDate,
  type HistoryFilter,
  type HistoryItem,
} from './historyItems';
import { useToastAction } from './useAction';
import { useLocalDate } from './useLocalDate';

const NO_FILTER: HistoryFilter = { searchText: '', kind: null };
/** Fewer takes than this fit on a screen or two and need no search. */
const MIN_SEARCHABLE_TAKE_COUNT = 5;

interface HistoryScreenModel {
  items: HistoryItem[];
  isLoading: boolean;
  isSearchable: boolean;
  trend: string | null;
  filter: HistoryFilter;
  changeFilter: (filter: HistoryFilter) => void;
  clearFilter: () => void;
  loadMore: () => void;
}

export function useHistoryScreen(): HistoryScreenModel {
  const { takes: repository, sharing } = useAccount();
  const takes = useStore(repository.store, (state) => state.takes);
  const isLoaded = useStore(repository.store, (state) => state.isLoaded);
  const recentDigests = useStore(repository.store, (state) => state.recentDigests);
  const localDate = useLocalDate();
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const isFiltered = filter.searchText !== '' || filter.kind !== null;
  const loadAll = useToastAction(() => repository.loadAll());
  const loadMore = useToastAction(() => repository.loadMore());

  useFocusEffect(useCallback(() => void sharing.refreshShares(), [sharing]));

  const items = useMemo(
    () => groupTakesByDate(filterTakes(takes, deferredFilter), parseISO(localDate)),
    [takes, deferredFilter, localDate],
  );
  const trend = useMemo(() => describeRecentTrend(recentDigests), [recentDigests]);

  function changeFilter(nextFilter: HistoryFilter): void {
    setFilter(nextFilter);
    if (repository.store.getState().hasMore) void loadAll.run();
  }

  return {
    items,
    isLoading: !isLoaded || loadAll.isPending,
    isSearchable: isFiltered || takes.length >= MIN_SEARCHABLE_TAKE_COUNT,
    trend,
    filter,
    changeFilter,
    clearFilter: () => setFilter(NO_FILTER),
    loadMore: () => void loadMore.run(),
  };
}
