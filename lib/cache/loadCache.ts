import type { Load, LoadPage } from '@dockmile/domain/load';
import { LOAD_STATUSES, type LoadStatus } from '@dockmile/domain/status';
import { type InfiniteData, notifyManager, type QueryClient } from '@tanstack/react-query';

import { mergePendingLoads, type PendingLoad } from '../sync/pendingLoads';
import { DocumentFileIndex } from './documentFileIndex';
import { LOAD_DATA_KEY, loadQueryKeys } from './queryKeys';
import type { QueryPersistence } from './queryPersistence';
import { adjustStatusCounts } from './statusCounts';

type LoadPages = InfiniteData<LoadPage>;

/** Reads and updates the server's copy of a load across every query that holds it. */
export class LoadCache {
  readonly documentFiles: DocumentFileIndex;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly persistence: QueryPersistence,
    private readonly userId: string,
  ) {
    this.documentFiles = new DocumentFileIndex(queryClient);
  }

  /** Returns the newest cached version. */
  findLoad(loadId: string): Load | null {
    let newest = this.queryClient.getQueryData<Load | null>(loadQueryKeys.detail(loadId)) ?? null;
    for (const load of this.listCachedLoads()) {
      if (load.id === loadId && (!newest || load.version > newest.version)) newest = load;
    }
    return newest;
  }

  listMyLoads(): Load[] {
    return this.queryClient.getQueryData<{ loads: Load[] }>(loadQueryKeys.myLoads)?.loads ?? [];
  }

  /** Stores the result of a confirmed write, or removes the load when `load` is null. */
  async replaceLoad(loadId: string, load: Load | null): Promise<void> {
    // A response that was requested before the write would undo it.
    await this.queryClient.cancelQueries({ queryKey: [LOAD_DATA_KEY] });
    const cachedLoad = this.findLoad(loadId);
    // The answer to a repeated Idempotency-Key can be older than a later poll.
    const isOutdated = load !== null && cachedLoad !== null && load.version < cachedLoad.version;
    const change = { id: loadId, confirmed: cachedLoad, predicted: isOutdated ? cachedLoad : load };
    notifyManager.batch(() => this.updateQueries(change));
    await this.persistence.waitUntilSaved();
    this.refetchLoads();
  }

  refetchLoads(): void {
    void this.queryClient.invalidateQueries({ queryKey: [LOAD_DATA_KEY] });
  }

  private updateQueries(change: PendingLoad): void {
    const { queryClient, userId } = this;
    queryClient.setQueryData(loadQueryKeys.detail(change.id), change.predicted);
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
        (data) => data && updatePages(data, change, status),
      );
    }
    queryClient.setQueriesData<LoadPages>(
      { queryKey: loadQueryKeys.allSearches },
      (data) => data && updatePages(data, change, null),
    );
  }

  private listCachedLoads(): Load[] {
    const boards = LOAD_STATUSES.map((status) =>
      this.queryClient.getQueryData<LoadPages>(loadQueryKeys.board(status)),
    );
    const searches = this.queryClient
      .getQueriesData<LoadPages>({ queryKey: loadQueryKeys.allSearches })
      .map(([, data]) => data);
    const pages = [...boards, ...searches].flatMap((data) => data?.pages ?? []);
    return [...this.listMyLoads(), ...pages.flatMap((page) => page.loads)];
  }
}

/** Removes the load from every page, and adds it to the first when it has `listedStatus`. */
function updatePages(
  data: LoadPages,
  change: PendingLoad,
  listedStatus: LoadStatus | null,
): LoadPages {
  const pages = data.pages.map((page, index) => ({
    ...page,
    loads: mergePendingLoads(
      page.loads,
      [change],
      (load) => index === 0 && load.status === listedStatus,
    ),
    countsByStatus: listedStatus
      ? adjustStatusCounts(page.countsByStatus, [change])
      : page.countsByStatus,
  }));
  return { ...data, pages };
}
