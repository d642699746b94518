import type { Load } from '@dockmile/domain/load';
import { useQuery } from '@tanstack/react-query';

import { listMapLoads } from '@/apis/map';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';
import { listActiveLoads } from '@/lib/map/mapLoads';

import type { QueryView } from './queryView';
import { usePendingLoads } from './useLoads';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

/** The company's dispatched and in-transit loads, with queued writes applied. */
export function useMapLoads(): QueryView<Load[]> {
  const { api } = useMember();
  const pendingLoads = usePendingLoads();
  const { data, error, refetch } = useQuery({
    queryKey: [LOAD_DATA_KEY, 'map'],
    queryFn: () => listMapLoads(api),
    ...PERSISTED_QUERY_OPTIONS,
    ...usePolling(),
  });
  return { data: data && listActiveLoads(data.loads, pendingLoads), error, refetch };
}
