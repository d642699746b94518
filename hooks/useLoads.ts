import type { Load } from '@dockmile/domain/load';
import { useQuery } from '@tanstack/react-query';

import { findLoad, listMyLoads } from '@/apis/loads';
import { loadQueryKeys } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';
import {
  applyQueueItems,
  listPendingLoads,
  mergePendingLoads,
  type PendingLoad,
} from '@/lib/sync/pendingLoads';

import type { QueryView } from './queryView';
import { usePolling } from './usePolling';
import { useMember } from './useSession';
import { useQueueItems } from './useWriteQueue';

export function usePendingLoads(): PendingLoad[] {
  const { loadCache, user } = useMember();
  return listPendingLoads(useQueueItems(), (loadId) => loadCache.findLoad(loadId), user);
}

/** The load with its queued writes applied. `data` is null when the load is gone for this user. */
export function useLoad(loadId: string): QueryView<Load | null> {
  const { api, loadCache, user } = useMember();
  const items = useQueueItems().filter((item) => item.loadId === loadId);
  const { data, error, refetch } = useQuery({
    queryKey: loadQueryKeys.detail(loadId),
    queryFn: () => findLoad(api, loadId),
    ...usePolling(),
  });
  // A list's copy shows at once, and whenever it is newer than this query's.
  const load = applyQueueItems(loadCache.findLoad(loadId), items, user);
  return { data: load ?? (data === undefined ? undefined : null), error, refetch };
}

/** The user's active loads and recent deliveries, with queued writes applied. */
export function useMyLoads(): QueryView<Load[]> {
  const { api, user } = useMember();
  const pendingLoads = usePendingLoads();
  const { data, error, refetch } = useQuery({
    queryKey: loadQueryKeys.myLoads,
    queryFn: () => listMyLoads(api),
    enabled: user.hasDriverRole,
    ...PERSISTED_QUERY_OPTIONS,
    ...usePolling(),
  });
  const loads = mergePendingLoads(
    data?.loads ?? [],
    pendingLoads,
    (load) => load.driverId === user.id,
  );
  return { data: data || loads.length > 0 ? loads : undefined, error, refetch };
}
