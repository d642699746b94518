import type { Load } from '@dockmile/domain/load';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type BoardFilter,
  createBoardQueryOptions,
  findLatestCounts,
  invalidateLaterPages,
  listCachedBoardLoads,
  listPageLoads,
  prefetchOtherTabs,
  type StatusCounts,
} from '@/lib/board/boardQuery';
import { buildBoardView } from '@/lib/board/boardView';
import { useConnectionStore } from '@/store/connectionStore';

import type { QueryView } from './queryView';
import { useDebouncedValue } from './useDebouncedValue';
import { usePendingLoads } from './useLoads';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

export interface LoadBoard extends QueryView<Load[]> {
  countsByStatus: StatusCounts | undefined;
  /** The search could not reach the server, so it covers only the loads on the phone. */
  isOfflineSearch: boolean;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

export function useLoadBoard(filter: BoardFilter): LoadBoard {
  const { status, searchText } = filter;
  const { api, queryClient } = useMember();
  const pendingLoads = usePendingLoads();
  const polling = usePolling();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const isTyping = useDebouncedValue(searchText) !== searchText && searchText !== '';
  const query = useInfiniteQuery({
    ...createBoardQueryOptions({ api, queryClient }, filter),
    ...polling,
    enabled: !isTyping,
  });

  const shouldPrefetch = polling.subscribed && searchText === '' && query.dataUpdatedAt > 0;
  useEffect(() => {
    if (shouldPrefetch) void prefetchOtherTabs({ api, queryClient }, status);
  }, [api, queryClient, status, shouldPrefetch, query.dataUpdatedAt]);

  const { loads, countsByStatus } = buildBoardView(filter, {
    serverLoads: query.data && listPageLoads(query.data.pages),
    serverCounts: findLatestCounts(queryClient, searchText),
    cachedLoads: listCachedBoardLoads(queryClient),
    pendingLoads,
  });
  const isOfflineSearch = searchText !== '' && !query.data && isOffline;
  return {
    data: loads ?? (isOfflineSearch ? [] : undefined),
    countsByStatus,
    isOfflineSearch,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    refetch: () => invalidateLaterPages(queryClient).then(() => query.refetch()),
    loadNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
