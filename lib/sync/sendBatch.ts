import type { LoadDocument } from '@dockmile/domain/document';
import type { User } from '@dockmile/domain/user';

import { deleteDocument, registerDocument, uploadContent } from '@/apis/documents';
import { findLoad } from '@/apis/loads';
import { deleteLoad, sendLoadWrite } from '@/apis/loadWrites';
import { sendPositions } from '@/apis/positions';

import { type DocumentFileDependencies, moveUploadedFileToCache } from '../documents/documentFiles';
import { applyQueueItems } from './pendingLoads';
import type { DocumentWrite, QueueItem } from './queueItem';

/** One write, or several consecutive positions of one load. */
export type Batch = [QueueItem, ...QueueItem[]];

export interface SendDependencies extends DocumentFileDependencies {
  user: User;
}

/**
 * Sends the batch and caches its result, so that the screen is the same once the batch is removed.
 * `assertSending` throws once the session has ended, when the batch's file belongs to the next one.
 */
export async function sendBatch(
  dependencies: SendDependencies,
  batch: Batch,
  assertSending: () => void,
): Promise<void> {
  const { api, loadCache } = dependencies;
  const [item] = batch;
  const { write } = item;
  switch (write.type) {
    case 'record_position':
      return sendPositionBatch(dependencies, batch);
    case 'add_document': {
      const document = await sendDocument(dependencies, write, assertSending);
      return applyToCachedLoad(dependencies, batch, document);
    }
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

export async function refreshLoad(
  { api, loadCache }: SendDependencies,
  loadId: string,
): Promise<void> {
  await loadCache.replaceLoad(loadId, await findLoad(api, loadId));
}

async function sendPositionBatch(dependencies: SendDependencies, batch: Batch): Promise<void> {
  const { loadId } = batch[0];
  const positions = batch.flatMap(({ write }) =>
    write.type === 'record_position' ? write.position : [],
  );
  const { loads } = await sendPositions(dependencies.api, loadId, positions);
  if (loads.every((load) => load.shouldTrack)) return applyToCachedLoad(dependencies, batch);

  // The load was cancelled, delivered or taken from this driver.
  await refreshLoad(dependencies, loadId);
}

/**
 * The original is deleted before its item. After a crash in between, the repeated registration
 * reports the document as uploaded, so the file is not needed and none is left behind.
 */
async function sendDocument(
  dependencies: SendDependencies,
  { input, fileName }: DocumentWrite,
  assertSending: () => void,
): Promise<LoadDocument> {
  const { api, files } = dependencies;
  const registration = await registerDocument(api, input);
  assertSending();
  const document = await uploadContent(api, registration, files.getDurableUri(fileName));
  assertSending();
  await moveUploadedFileToCache(dependencies, document, fileName);
  return document;
}

/** For a write whose response is not a load: the phone applies the rules that the server applied. */
async function applyToCachedLoad(
  { loadCache, user }: SendDependencies,
  batch: Batch,
  confirmedDocument?: LoadDocument,
): Promise<void> {
  const { loadId } = batch[0];
  await loadCache.updateLoad(loadId, (cachedLoad) => {
    const load = applyQueueItems(cachedLoad, batch, user);
    if (!load) return undefined;
    const documents = load.documents.map((document) =>
      document.id === confirmedDocument?.id ? confirmedDocument : document,
    );
    return { ...load, documents };
  });
}
