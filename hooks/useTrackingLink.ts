import type { Load } from '@dockmile/domain/load';

import { NetworkError } from '@/apis/errors';
import { deleteTrackingLink, getOrCreateTrackingUrl } from '@/apis/trackingLinks';

import { useMember } from './useSession';

/** Both methods need a connection, and reject with ApiError or NetworkError. */
interface TrackingLink {
  /** Resolves with the URL of the load's link, and creates the link when there is none. */
  getTrackingUrl: () => Promise<string>;
  revokeTrackingLink: () => Promise<void>;
}

export function useTrackingLink({ id: loadId }: Pick<Load, 'id'>): TrackingLink {
  const { api, loadCache, writeQueue } = useMember();

  function isCreationQueued(): boolean {
    return writeQueue.storage
      .getLoadItems(loadId)
      .some(({ write }) => write.type === 'create_load');
  }

  return {
    async getTrackingUrl() {
      if (isCreationQueued()) await writeQueue.sender.flushLoad(loadId);
      if (isCreationQueued()) throw new NetworkError(`Load is still queued: loadId=${loadId}`);
      const url = await getOrCreateTrackingUrl(api, loadId);
      loadCache.refetchLoads();
      return url;
    },
    async revokeTrackingLink() {
      await deleteTrackingLink(api, loadId);
      loadCache.refetchLoads();
    },
  };
}
