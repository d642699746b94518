import type { LoadDocument } from '@dockmile/domain/document';
import { eq } from 'drizzle-orm';

import { getSingleRow } from '../db/database';
import { documents } from '../db/schema/documents';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../http/context';
import { createNotFoundError, HttpError } from '../http/errors';
import { lockCompanyLoad, touchLoad } from '../loads/loadStore';
import { createWorkerPool } from '../workers/workerPool';
import { getDocument } from './access';
import type { PdfInspection } from './inspectPdf';
import { validateFile } from './validateFile';

const inspectionPool = createWorkerPool<Uint8Array, PdfInspection>(
  'pdf_inspection',
  new URL('inspectPdf.ts', import.meta.url),
  { workerCount: 2, queueLength: 20, timeoutMs: 60_000 },
);

/** Sets `uploaded` once valid bytes are on disk. Uploaded content is never replaced. */
export async function storeContent(
  { database, mediaStore }: Dependencies,
  actor: Actor,
  documentId: string,
  bytes: Uint8Array,
): Promise<LoadDocument> {
  const document = await getDocument(database, actor, documentId);
  if (actor.user.role !== 'admin' && document.createdBy !== actor.user.id) {
    throw new HttpError(403, 'forbidden', `Document has another creator: id=${documentId}`);
  }
  if (document.uploaded) return document;
  const mime = await validateFile(bytes, inspectionPool.runTask);

  return database.transaction(async (transaction) => {
    const load = await lockCompanyLoad(transaction, actor, document.loadId);
    if (!load) throw createNotFoundError('Document', documentId);
    // A concurrent upload may have finished before the lock was granted.
    const lockedDocument = await getDocument(transaction, actor, documentId);
    if (lockedDocument.uploaded) return lockedDocument;

    await mediaStore.writeFile(document.storageKey, bytes);
    await touchLoad(transaction, load, actor.now);
    return getSingleRow(
      await transaction
        .update(documents)
        .set({ uploaded: true, mime })
        .where(eq(documents.id, documentId))
        .returning(),
    );
  });
}
