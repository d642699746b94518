import {
  hashKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '@/services/storage';

/** Spread into the options of a query that must be readable after an offline restart. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

/** Keeps each persisted query under its own key, because Android cannot read a value above 2 MB. */
export class QueryPersistence {
  private readonly mutex = new Mutex();
  private readonly savedDataByQuery = new WeakMap<Query, unknown>();
  private readonly keyPrefix: string;
  private stopSaving?: () => void;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `cache:${userId}:`;
  }

  /** Restores the stored queries as stale, and then saves every change. */
  async restoreQueries(): Promise<void> {
    // The server can resend the cache, so an unreadable one must not keep the app from starting.
    const storedQueries = await this.storage
      .listValues<StoredQuery>(this.keyPrefix)
      .catch(() => []);
    for (const { queryKey, data } of storedQueries) {
      this.queryClient.setQueryDefaults(queryKey, PERSISTED_QUERY_OPTIONS);
      this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    }
    this.stopSaving = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') this.saveQuery(event.query);
    });
  }

  waitUntilSaved(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  /** Also stops saving, so that a response still in flight does not store the user's data again. */
  deleteStoredQueries(): Promise<void> {
    this.stopSaving?.();
    return this.mutex.runExclusive(() => this.storage.removeValuesByPrefix(this.keyPrefix));
  }

  private saveQuery(query: Query): void {
    if (!query.meta?.isPersisted) return;
    this.mutex
      .runExclusive(async () => {
        // Reading the data this late skips a response that LoadCache has corrected since.
        const { queryKey, state } = query;
        if (this.savedDataByQuery.get(query) === state.data) return;
        const storedQuery: StoredQuery = { queryKey, data: keepFirstPage(state.data) };
        await this.storage.setValues({ [this.keyPrefix + hashKey(queryKey)]: storedQuery });
        this.savedDataByQuery.set(query, state.data);
      })
      // The next poll tries again.
      .catch(() => undefined);
  }
}

function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
