import type { LoadDocument } from '@dockmile/domain/document';
import type { User } from '@dockmile/domain/user';

import type { HttpClient } from '@/apis/client';
import { deleteDocument, uploadDocument } from '@/apis/documents';
import { ApiError } from '@/apis/errors';
import { findLoad } from '@/apis/loads';
import { deleteLoad, sendLoadWrite } from '@/apis/loadWrites';
import { sendPositions } from '@/apis/positions';
import type { FileService } from '@/services/files';

import type { LoadCache } from '../cache/loadCache';
import { applyQueueItems } from './pendingLoads';
import type { QueueItem, Write } from './queueItem';

/** One write, or several consecutive positions of one load. */
export type Batch = [QueueItem, ...QueueItem[]];

export interface SendDependencies {
  api: HttpClient;
  files: FileService;
  loadCache: LoadCache;
  user: User;
}

/** Sends the batch and caches its result, so that the screen is the same once the batch is removed. */
export async function sendBatch(dependencies: SendDependencies, batch: Batch): Promise<void> {
  const { api, loadCache } = dependencies;
  const [item] = batch;
  const { write } = item;
  switch (write.type) {
    case 'record_position':
      return sendPositionBatch(dependencies, batch);
    case 'add_document':
      return applyToCachedLoad(dependencies, batch, await sendDocument(dependencies, write));
    case 'delete_document':
      await deleteDocument(api, write.documentId, item.idempotencyKey);
      return applyToCachedLoad(dependencies, batch);
    case 'delete_load':
      await deleteLoad(api, item);
      return loadCache.replaceLoad(item.loadId, null);
    default:
      return loadCache.replaceLoad(item.loadId, await sendLoadWrite(api, write, item));
  }
}

async function sendPositionBatch(dependencies: SendDependencies, batch: Batch): Promise<void> {
  const { api, loadCache } = dependencies;
  const { loadId } = batch[0];
  const positions = batch.flatMap(({ write }) =>
    write.type === 'record_position' ? write.position : [],
  );
  const { loads } = await sendPositions(api, loadId, positions);
  if (loads.every((load) => load.shouldTrack)) return applyToCachedLoad(dependencies, batch);

  // The load was cancelled, delivered or taken from this driver.
  await loadCache.replaceLoad(loadId, await findLoad(api, loadId));
}

function sendDocument(
  { api, files }: SendDependencies,
  { input, fileName }: Extract<Write, { type: 'add_document' }>,
): Promise<LoadDocument> {
  const uri = files.getDurableUri(fileName);
  if (!files.hasFile(uri)) {
    throw new ApiError(410, 'file_missing', `Queued file does not exist: fileName=${fileName}`);
  }
  return uploadDocument(api, input, uri);
}

/** For a write whose response is not a load: the phone applies the rules that the server applied. */
async function applyToCachedLoad(
  { loadCache, user }: SendDependencies,
  batch: Batch,
  confirmedDocument?: LoadDocument,
): Promise<void> {
  const load = applyQueueItems(loadCache.findLoad(batch[0].loadId), batch, user);
  if (!load) return;
  const documents = load.documents.map((document) =>
    document.id === confirmedDocument?.id ? confirmedDocument : document,
  );
  await loadCache.replaceLoad(load.id, { ...load, documents });
}
