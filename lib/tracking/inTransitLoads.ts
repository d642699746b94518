import type { Load } from '@dockmile/domain/load';

import { loadQueryKeys } from '../cache/queryKeys';
import { applyQueueItems } from '../sync/pendingLoads';
import type { TrackingDependencies } from './dependencies';

/** The user's in-transit loads, with queued writes applied. */
export function listInTransitLoads(dependencies: TrackingDependencies): Load[] {
  const { writeQueue, user } = dependencies;
  const loadIds = new Set([
    ...listOwnLoads(dependencies).map(({ id }) => id),
    ...writeQueue.storage.listLoadIds(),
  ]);
  return [...loadIds]
    .sort()
    .flatMap((loadId) => predictLoad(dependencies, loadId) ?? [])
    .filter((load) => load.status === 'in_transit' && load.driverId === user.id);
}

export function predictLoad(dependencies: TrackingDependencies, loadId: string): Load | null {
  const { writeQueue, user } = dependencies;
  const items = writeQueue.storage.getLoadItems(loadId);
  return applyQueueItems(findKnownLoad(dependencies, loadId), items, user);
}

function findKnownLoad(dependencies: TrackingDependencies, loadId: string): Load | null {
  return (
    dependencies.loadCache.findLoad(loadId) ??
    listOwnLoads(dependencies).find(({ id }) => id === loadId) ??
    null
  );
}

/** An absent cache says nothing about the loads, so the tracker's own copies take its place. */
function listOwnLoads({ queryClient, loadCache, trackedLoads }: TrackingDependencies): Load[] {
  if (queryClient.getQueryData(loadQueryKeys.myLoads)) return loadCache.listMyLoads();
  // Null is the server's answer for a load that is no longer this driver's.
  return trackedLoads
    .listLoads()
    .filter(({ id }) => queryClient.getQueryData(loadQueryKeys.detail(id)) !== null);
}
