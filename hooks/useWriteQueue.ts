import { useStore } from 'zustand';

import type { QueueItem, Write } from '@/lib/sync/queueItem';
import type { Capture, WriteTarget } from '@/lib/sync/writeQueue';
import { showToast } from '@/store/toastStore';

import { useMember } from './useSession';

export function showStorageErrorToast(): void {
  showToast("Couldn't save on this phone. Free up some storage and try again.", 'error');
}

export function useQueueItems(): QueueItem[] {
  return useStore(useMember().writeQueue.storage.store, (state) => state.items);
}

/** Resolves with true once everything is stored on the phone, or with false after an error toast. */
type SaveChanges = (load: WriteTarget, ...changes: (Write | Capture)[]) => Promise<boolean>;

export function useSaveChanges(): SaveChanges {
  const { writeQueue } = useMember();

  return async (load, ...changes) => {
    try {
      await writeQueue.enqueueChanges(load, changes);
      return true;
    } catch {
      showStorageErrorToast();
      return false;
    }
  };
}
