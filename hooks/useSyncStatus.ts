import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type DocumentItem, isDocumentItem, listRefusedItems } from '@/lib/sync/queueItem';
import { summarizeItems } from '@/lib/sync/queueLabels';
import { listOtherUsersItems } from '@/lib/sync/queueStorage';
import { useConnectionStore } from '@/store/connectionStore';

import { useServices } from './useAppRuntime';
import { useSessionState } from './useSession';
import { useQueueItems } from './useWriteQueue';

// Long enough for an ordinary online write to be confirmed without ever showing as waiting.
const WAITING_THRESHOLD_MS = 5000;

interface SyncStatus {
  isOffline: boolean;
  /** `2 photos, 1 update`, or an empty string. */
  waitingSummary: string;
  refusedSummary: string;
}

export function useSyncStatus(): SyncStatus {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const items = useQueueItems();
  const waitingItems = items.filter(
    ({ refusalCode, write }) => !refusalCode && write.type !== 'record_position',
  );
  const isDelayed = useHasLasted(waitingItems.length > 0, WAITING_THRESHOLD_MS);
  return {
    isOffline,
    waitingSummary: isOffline || isDelayed ? summarizeItems(waitingItems) : '',
    refusedSummary: summarizeItems(listRefusedItems(items)),
  };
}

/** The queued documents of users who are not signed in. */
export function useOtherUsersDocuments(): DocumentItem[] {
  const { storage } = useServices();
  const userId = useSessionState().session?.user?.id;
  const { data: items = [] } = useQuery({
    queryKey: ['otherUsersItems', userId],
    queryFn: () => listOtherUsersItems(storage, userId),
    gcTime: 0,
  });
  return items.filter(isDocumentItem);
}

/** True once `condition` has held for `durationMs` without interruption. */
function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs]);
  return hasLasted;
}
