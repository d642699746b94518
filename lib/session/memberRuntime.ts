import type { User } from '@dockmile/domain/user';
import { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from '@/apis/client';
import type { Services } from '@/services/services';

import { LoadCache } from '../cache/loadCache';
import { QueryPersistence } from '../cache/queryPersistence';
import { PodDrafts } from '../pod/podDrafts';
import { QueueSender } from '../sync/queueSender';
import { QueueStorage } from '../sync/queueStorage';
import { WriteQueue } from '../sync/writeQueue';
import { TrackedLoads } from '../tracking/trackedLoads';
import { Tracker } from '../tracking/tracker';

/** One user's cache, write queue, POD drafts and tracker, bound to their token. Needs no screen. */
export interface MemberRuntime {
  api: HttpClient;
  queryClient: QueryClient;
  loadCache: LoadCache;
  writeQueue: WriteQueue;
  podDrafts: PodDrafts;
  tracker: Tracker;
  /** Stops tracking and deletes the cache. Unsent writes stay until the same user signs in again. */
  close(): Promise<void>;
}

export function createQueryClient(): QueryClient {
  // Connectivity is only a hint, so requests are always tried. Polling takes the place of retries.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: { ...options, gcTime: 0 } },
  });
}

export async function openMemberRuntime(
  services: Services,
  api: HttpClient,
  user: User,
): Promise<MemberRuntime> {
  const queryClient = createQueryClient();
  const persistence = new QueryPersistence(queryClient, services.storage, user.id);
  const [queueStorage, trackedLoads] = await Promise.all([
    QueueStorage.open(services.storage, user.id),
    TrackedLoads.open(services.storage, user.id),
    persistence.restoreQueries(),
  ]);
  const loadCache = new LoadCache(queryClient, persistence, user.id);
  const sender = new QueueSender(queueStorage, { api, files: services.files, loadCache, user });
  const writeQueue = new WriteQueue(services, queueStorage, sender);
  const tracker = new Tracker({ services, user, queryClient, loadCache, writeQueue, trackedLoads });
  tracker.startTracking();
  void sender.flushAll();

  return {
    api,
    queryClient,
    loadCache,
    writeQueue,
    podDrafts: new PodDrafts(services, writeQueue, user.id),
    tracker,
    async close() {
      sender.stopSending();
      queryClient.clear();
      services.files.clearCache();
      await Promise.all([tracker.stopTracking(), persistence.deleteStoredQueries()]);
    },
  };
}
