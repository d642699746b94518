import { ApiError } from '@/apis/errors';
import { showToast } from '@/store/toastStore';

import { getDocumentLabel } from '../documents/documentLabels';
import { getErrorMessage } from '../errorMessages';
import { isDocumentItem, type QueueItem } from './queueItem';
import { describeDocumentRefusal } from './queueLabels';
import type { QueueStorage } from './queueStorage';
import { type Batch, refreshLoad, type SendDependencies } from './sendBatch';

// These statuses describe the session or the server's load, not the write.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Drops the refused writes, keeps refused documents for the user, and shows the reason once. */
export async function handleRefusal(
  storage: QueueStorage,
  dependencies: SendDependencies,
  batch: Batch,
  error: ApiError,
): Promise<void> {
  const [firstItem] = batch;
  const wasDiscardedMeanwhile = !storage.getItems().includes(firstItem);
  if (wasDiscardedMeanwhile) return;

  // Every later write of a load that was never created would be refused too, hiding this reason.
  const isLoadMissing = firstItem.write.type === 'create_load';
  const items = isLoadMissing ? storage.getLoadItems(firstItem.loadId) : batch;
  const refusalCode = isLoadMissing ? 'not_found' : error.code;
  for (const item of items.filter(isDocumentItem)) {
    await storage.replaceItem(item, { ...item, refusalCode });
  }
  await storage.removeItems(items.filter((item) => !isDocumentItem(item)));
  showToast(`Load ${firstItem.loadLabel}: ${describeRefusal(firstItem, error)}`, 'error');

  // A refusal usually means that the cached load is outdated, and no screen may be there to poll.
  await refreshLoad(dependencies, firstItem.loadId).catch(() => undefined);
}

function describeRefusal(item: QueueItem, error: ApiError): string {
  if (!isDocumentItem(item)) return getErrorMessage(error);
  const label = getDocumentLabel(item.write.input);
  return `"${label}" wasn't sent. ${describeDocumentRefusal(error.code)}`;
}
