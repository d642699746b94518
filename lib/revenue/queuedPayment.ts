import type { QueueItem } from '../sync/queueItem';

/** Reads the write queue alone, because the load of an old invoice may not be in the load cache. */
export function hasQueuedPayment(items: readonly QueueItem[], loadId: string): boolean {
  const writeTypes = items
    .filter((item) => item.loadId === loadId && !item.refusalCode)
    .map((item) => item.write.type);
  return writeTypes.lastIndexOf('mark_paid') > writeTypes.lastIndexOf('undo_paid');
}
