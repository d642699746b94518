import type { Load, LoadPage } from '@dockmile/domain/load';
import { LOAD_STATUSES, type LoadStatus } from '@dockmile/domain/status';
import { MINUTE_MS } from '@dockmile/domain/time';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { listLoads } from '@/apis/loads';

import { LOAD_DATA_KEY, loadQueryKeys } from '../cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '../cache/queryPersistence';
import type { MemberRuntime } from '../session/memberRuntime';

export interface BoardFilter {
  status: LoadStatus;
  /** Empty for no search. */
  searchText: string;
}

export type StatusCounts = LoadPage['countsByStatus'];

type Clients = Pick<MemberRuntime, 'api' | 'queryClient'>;

/** Null for the first page. A change of `loadCount` keeps the cached later pages from matching. */
type PageParam = { cursor: string; loadCount: number | undefined } | null;

interface BoardQueryOptions {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: PageParam }) => Promise<LoadPage>;
  initialPageParam: PageParam;
  getNextPageParam: (lastPage: LoadPage, pages: LoadPage[]) => PageParam;
}

const LATER_PAGES_KEY = [LOAD_DATA_KEY, 'laterPage'];
const UNPOLLED_PAGE_MAX_AGE_MS = 5 * MINUTE_MS;

export function createBoardQueryOptions(clients: Clients, filter: BoardFilter): BoardQueryOptions {
  return {
    queryKey: getQueryKey(filter),
    queryFn: ({ pageParam }) => fetchPage(clients, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }, [firstPage]) =>
      nextCursor === null
        ? null
        : { cursor: nextCursor, loadCount: firstPage?.countsByStatus[filter.status] },
    ...(filter.searchText === '' && PERSISTED_QUERY_OPTIONS),
  };
}

/** Makes the next refetch request every loaded page. */
export function invalidateLaterPages(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LATER_PAGES_KEY });
}

/** Requests the first page of each other tab, unless its copy is recent and has the latest counts. */
export async function prefetchOtherTabs(clients: Clients, openStatus: LoadStatus): Promise<void> {
  const { queryClient } = clients;
  const latestCounts = findLatestCounts(queryClient, '');
  const requests = LOAD_STATUSES.filter((status) => status !== openStatus).map((status) => {
    const filter = { status, searchText: '' };
    const counts = listCachedPages(queryClient, filter)[0]?.countsByStatus;
    const hasLatestCounts = LOAD_STATUSES.every((key) => counts?.[key] === latestCounts?.[key]);
    return queryClient.infiniteQuery({
      ...createBoardQueryOptions(clients, filter),
      pages: 1,
      staleTime: hasLatestCounts ? UNPOLLED_PAGE_MAX_AGE_MS : 0,
    });
  });
  // A tab that fails is tried again after the next poll.
  await Promise.allSettled(requests);
}

/** Every tab's response has the counts of all tabs, so the newest response serves them all. */
export function findLatestCounts(
  queryClient: QueryClient,
  searchText: string,
): StatusCounts | undefined {
  const [latestState] = LOAD_STATUSES.flatMap(
    (status) =>
      queryClient.getQueryState<InfiniteData<LoadPage>>(getQueryKey({ status, searchText })) ?? [],
  )
    .filter((state) => state.data)
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt);
  return latestState?.data?.pages[0]?.countsByStatus;
}

export function listCachedBoardLoads(queryClient: QueryClient): Load[] {
  return listPageLoads(
    LOAD_STATUSES.flatMap((status) => listCachedPages(queryClient, { status, searchText: '' })),
  );
}

/** Pages of different ages can hold the same load, so this keeps its newest version. */
export function listPageLoads(pages: readonly LoadPage[]): Load[] {
  const loads = pages
    .flatMap((page) => page.loads)
    .sort((left, right) => left.version - right.version);
  return [...new Map(loads.map((load) => [load.id, load])).values()];
}

/** A refetch walks through every loaded page, so the later pages have a cache of their own. */
function fetchPage(
  { api, queryClient }: Clients,
  filter: BoardFilter,
  pageParam: PageParam,
): Promise<LoadPage> {
  if (!pageParam) return listLoads(api, filter);
  return queryClient.query({
    queryKey: [...LATER_PAGES_KEY, filter, pageParam],
    queryFn: () => listLoads(api, { ...filter, cursor: pageParam.cursor }),
    // In-transit loads change with each position, and the fleet's size limits their number.
    staleTime: filter.status === 'in_transit' ? 0 : UNPOLLED_PAGE_MAX_AGE_MS,
  });
}

function listCachedPages(queryClient: QueryClient, filter: BoardFilter): LoadPage[] {
  return queryClient.getQueryData<InfiniteData<LoadPage>>(getQueryKey(filter))?.pages ?? [];
}

function getQueryKey({ status, searchText }: BoardFilter): QueryKey {
  return searchText === '' ? loadQueryKeys.board(status) : loadQueryKeys.search(status, searchText);
}
