import { useFocusEffect } from '@react-navigation/native';
import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { FeedItem, FeedPage } from '@/api/types';
import { useAccount } from '@/contexts/AccountContext';

import type { PlaybackController } from './playback/PlaybackController';
import { usePlaybackController } from './playback/usePlaybackController';
import { type Action, useAction } from './useAction';
import { useIsOnline } from './useIsOnline';

export interface Feed {
  items: FeedItem[];
  status: 'offline' | 'loading' | 'error' | 'ready';
  /** The failure of the latest request, also when earlier pages are still shown. */
  error: Error | null;
  isLoadingMore: boolean;
  controller: PlaybackController;
  refresh: Action;
  loadMore: () => void;
  /** Removes a card at once, then refetches, since a block can remove others. */
  removeItem: (publicTakeId: string) => void;
}

export function useFeed(promptId: string): Feed {
  const { community } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const controller = usePlaybackController(community);
  const queryKey = ['feed', promptId];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => community.getFeedPage(promptId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: isOnline,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  useFocusEffect(
    useCallback(
      () => void queryClient.invalidateQueries({ queryKey: ['feed'] }, { cancelRefetch: false }),
      [queryClient],
    ),
  );

  const activeId = useStore(controller.store, ({ sourceId }) => sourceId);
  const activeIndex = items.findIndex(({ id }) => id === activeId);
  const isActiveCardGone = activeId !== null && (activeIndex === -1 || !isOnline);
  // With no card active, this is the first card.
  const nextId = items.at(activeIndex + 1)?.id;
  useEffect(() => {
    if (isActiveCardGone) controller.release();
  }, [isActiveCardGone, controller]);
  useEffect(() => {
    if (nextId) community.prefetchAudio(nextId);
  }, [nextId, community]);

  function removeItem(publicTakeId: string): void {
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter(({ id }) => id !== publicTakeId),
          })),
        },
    );
    void queryClient.invalidateQueries({ queryKey: ['feed'] });
  }

  function getStatus(): Feed['status'] {
    if (!isOnline) return 'offline';
    if (query.data) return 'ready';
    return query.isError ? 'error' : 'loading';
  }

  return {
    items,
    status: getStatus(),
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    controller,
    refresh: useAction(() => query.refetch()),
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    removeItem,
  };
}
