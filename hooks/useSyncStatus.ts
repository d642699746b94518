import { useEffect, useState } from 'react';

import { listRefusedItems } from '@/lib/sync/queueItem';
import { summarizeItems } from '@/lib/sync/queueLabels';
import { useConnectionStore } from '@/store/connectionStore';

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
