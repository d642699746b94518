import type { Load, LoadPage } from '@dockmile/domain/load';
import type { LoadStatus } from '@dockmile/domain/status';
import { useInfiniteQuery } from '@tanstack/react-query';

import { listLoads } from '@/apis/loads';
import { loadQueryKeys } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';
import { adjustStatusCounts } from '@/lib/cache/statusCounts';
import { mergePendingLoads } from '@/lib/sync/pendingLoads';

import type { QueryView } from './queryView';
import { usePendingLoads } from './useLoads';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

interface LoadBoard extends QueryView<Load[]> {
  countsByStatus: LoadPage['countsByStatus'] | undefined;
  loadNextPage: () => void;
}

export function useLoadBoard(status: LoadStatus): LoadBoard {
  const { api } = useMember();
  const pendingLoads = usePendingLoads();
  const query = useInfiniteQuery({
    queryKey: loadQueryKeys.board(status),
    queryFn: ({ pageParam }) => listLoads(api, { status, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    ...PERSISTED_QUERY_OPTIONS,
    ...usePolling(),
  });

  const confirmedLoads = query.data?.pages.flatMap((page) => page.loads);
  const confirmedCounts = query.data?.pages[0]?.countsByStatus;
  const loads = mergePendingLoads(
    confirmedLoads ?? [],
    pendingLoads,
    (load) => load.status === status,
  );
  return {
    data: confirmedLoads || loads.length > 0 ? loads : undefined,
    countsByStatus: confirmedCounts && adjustStatusCounts(confirmedCounts, pendingLoads),
    error: query.error,
    refetch: query.refetch,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
