import type { Load } from '@dockmile/domain/load';
import {
  focusManager,
  notifyManager,
  type Query,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';

import { DocumentFileIndex } from './documentFileIndex';
import { chooseNewerLoad, findListedLoad, listQueryLoads, updateLists } from './loadQueries';
import { getDetailLoadId, LOAD_DATA_KEY, loadQueryKeys } from './queryKeys';
import type { QueryPersistence } from './queryPersistence';

const LOAD_DATA_FILTERS = { queryKey: [LOAD_DATA_KEY] };

/**
 * The effect of a confirmed write. Applying it twice must equal applying it once. It returns null
 * when the load is gone, and undefined when the result is unknown without a cached load.
 */
type LoadUpdate = (cachedLoad: Load | null) => Load | null | undefined;

/** Reads and updates the server's copy of a load across every query that holds it. */
export class LoadCache {
  readonly documentFiles: DocumentFileIndex;
  /** The writes confirmed during a query's current request, which its response may predate. */
  private readonly missedUpdatesByQuery = new WeakMap<Query, [string, LoadUpdate][]>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly persistence: QueryPersistence,
    private readonly userId: string,
  ) {
    this.documentFiles = new DocumentFileIndex(queryClient);
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { action, query } = event;
      if (action.type === 'fetch') this.missedUpdatesByQuery.delete(query);
      if (action.type === 'success' && !action.manual) this.reconcileResponse(query);
    });
  }

  /** Returns the newest cached version. */
  findLoad(loadId: string): Load | null {
    return chooseNewerLoad(this.getDetail(loadId), findListedLoad(this.queryClient, loadId));
  }

  listMyLoads(): Load[] {
    return this.queryClient.getQueryData<{ loads: Load[] }>(loadQueryKeys.myLoads)?.loads ?? [];
  }

  /** Stores the result of a confirmed write, or removes the load when `load` is null. */
  replaceLoad(loadId: string, load: Load | null): Promise<void> {
    // The answer to a repeated Idempotency-Key can be older than a later poll.
    return this.updateLoad(loadId, (cachedLoad) => load && chooseNewerLoad(load, cachedLoad));
  }

  /**
   * Applies a confirmed write, and resolves once the result is stored. Requests in flight are left
   * to finish, because on a slow connection frequent writes would otherwise cancel every poll.
   */
  async updateLoad(loadId: string, update: LoadUpdate): Promise<void> {
    const queryCache = this.queryClient.getQueryCache();
    for (const query of queryCache.findAll({ ...LOAD_DATA_FILTERS, fetchStatus: 'fetching' })) {
      const missedUpdates = this.missedUpdatesByQuery.get(query) ?? [];
      this.missedUpdatesByQuery.set(query, [...missedUpdates, [loadId, update]]);
    }
    this.applyUpdate(loadId, update);
    this.invalidateQueries(LOAD_DATA_FILTERS);
    await this.persistence.waitUntilSaved();
  }

  /** Restarts every query, for a change whose resulting load the phone does not have. */
  refetchLoads(): void {
    void this.queryClient.invalidateQueries(LOAD_DATA_FILTERS);
  }

  private applyUpdate(loadId: string, update: LoadUpdate): void {
    const confirmed = this.findLoad(loadId);
    const predicted = update(confirmed);
    if (predicted === undefined) return;
    notifyManager.batch(() => {
      this.queryClient.setQueryData(loadQueryKeys.detail(loadId), predicted);
      updateLists(this.queryClient, { id: loadId, confirmed, predicted }, this.userId);
    });
  }

  /** Runs before any screen or the storage sees the response. */
  private reconcileResponse(query: Query): void {
    const missedUpdates = this.missedUpdatesByQuery.get(query) ?? [];
    this.missedUpdatesByQuery.delete(query);
    for (const [loadId, update] of missedUpdates) this.applyUpdate(loadId, update);

    const detailLoadId = getDetailLoadId(query.queryKey);
    if (detailLoadId) this.copyDetailToLists(detailLoadId);
    for (const load of listQueryLoads(query)) this.copyListedLoadToDetail(load);

    if (missedUpdates.length > 0) this.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  /** Only lists are stored, so this is also what keeps a polled detail for an offline start. */
  private copyDetailToLists(loadId: string): void {
    const confirmed = findListedLoad(this.queryClient, loadId);
    const predicted = this.getDetail(loadId);
    if (!confirmed || (predicted && predicted.version < confirmed.version)) return;
    updateLists(this.queryClient, { id: loadId, confirmed, predicted }, this.userId);
  }

  /** The ETA changes without a new version, and a null detail ends when the load is assigned back. */
  private copyListedLoadToDetail(load: Load): void {
    const queryKey = loadQueryKeys.detail(load.id);
    if (!this.queryClient.getQueryState(queryKey)) return;
    this.queryClient.setQueryData(queryKey, chooseNewerLoad(load, this.getDetail(load.id)));
  }

  private getDetail(loadId: string): Load | null {
    return this.queryClient.getQueryData<Load | null>(loadQueryKeys.detail(loadId)) ?? null;
  }

  private invalidateQueries(filters: QueryFilters): void {
    // Nobody sees a screen of a backgrounded app, and foregrounding refetches all of them.
    const refetchType = focusManager.isFocused() ? 'active' : 'none';
    void this.queryClient.invalidateQueries({ ...filters, refetchType }, { cancelRefetch: false });
  }
}
