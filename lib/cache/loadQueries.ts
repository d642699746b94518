import type { Load, LoadPage } from '@dockmile/domain/load';
import { LOAD_STATUSES, type LoadStatus } from '@dockmile/domain/status';
import {
  type InfiniteData,
  partialMatchKey,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import { mergePendingLoads, type PendingLoad } from '../sync/pendingLoads';
import { loadQueryKeys } from './queryKeys';
import { adjustStatusCounts } from './statusCounts';

type LoadPages = InfiniteData<LoadPage>;

/** The loads in a board, search or My Loads query. Any other query has none. */
export function listQueryLoads({ queryKey, state: { data } }: Query): Load[] {
  if (!data) return [];
  if (partialMatchKey(queryKey, loadQueryKeys.myLoads)) return (data as { loads: Load[] }).loads;
  const hasPages = [loadQueryKeys.allBoards, loadQueryKeys.allSearches].some((key) =>
    partialMatchKey(queryKey, key),
  );
  return hasPages ? (data as LoadPages).pages.flatMap((page) => page.loads) : [];
}

/** Returns the newest version of the load that any cached list holds. */
export function findListedLoad(queryClient: QueryClient, loadId: string): Load | null {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(listQueryLoads)
    .filter((load) => load.id === loadId)
    .reduce<Load | null>(chooseNewerLoad, null);
}

/** Returns `preferred` unless `other` has a higher version. */
export function chooseNewerLoad(preferred: Load | null, other: Load | null): Load | null {
  if (!preferred || !other) return preferred ?? other;
  return other.version > preferred.version ? other : preferred;
}

/** Moves the load between the cached lists, and adjusts the board's counts. */
export function updateLists(queryClient: QueryClient, change: PendingLoad, userId: string): void {
  queryClient.setQueryData<{ loads: Load[] }>(
    loadQueryKeys.myLoads,
    (data) =>
      data && {
        loads: mergePendingLoads(data.loads, [change], (load) => load.driverId === userId),
      },
  );
  for (const status of LOAD_STATUSES) {
    queryClient.setQueryData<LoadPages>(
      loadQueryKeys.board(status),
      (data) => data && updateBoard(data, change, status),
    );
  }
  queryClient.setQueriesData<LoadPages>(
    { queryKey: loadQueryKeys.allSearches },
    (data) => data && updateSearchResults(data, change),
  );
}

function updateBoard(data: LoadPages, change: PendingLoad, status: LoadStatus): LoadPages {
  // A load older than every fetched page is left out, because a later page is going to repeat it.
  const createdAt = change.predicted?.createdAt ?? '';
  const pageIndex = data.pages.findIndex(
    (page) => page.nextCursor === null || page.loads.some((load) => load.createdAt <= createdAt),
  );
  const pages = data.pages.map((page, index) => ({
    ...page,
    loads: mergePendingLoads(
      page.loads,
      [change],
      (load) => index === pageIndex && load.status === status,
    ),
    countsByStatus: adjustStatusCounts(page.countsByStatus, [change]),
  }));
  return { ...data, pages };
}

/** Only the server knows what matches a search, so a result is updated or removed but never added. */
function updateSearchResults(data: LoadPages, { id, predicted }: PendingLoad): LoadPages {
  const pages = data.pages.map((page) => ({
    ...page,
    loads: page.loads.flatMap((load) => {
      if (load.id !== id) return load;
      return predicted?.status === load.status ? predicted : [];
    }),
  }));
  return { ...data, pages };
}
