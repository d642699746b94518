import { RuleViolationError } from '@dockmile/domain/errors';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { documents } from '../db/schema/documents';
import type { Actor } from '../http/context';
import { createNotFoundError, HttpError } from '../http/errors';
import { lockCompanyLoad, touchLoad } from '../loads/loadStore';
import { getDocument, type StoredDocument } from './access';

/** Returns the storage keys to delete after the transaction commits. */
export async function deleteDocument(
  transaction: Transaction,
  actor: Actor,
  documentId: string,
): Promise<string[]> {
  const { loadId } = await getDocument(transaction, actor, documentId);
  const load = await lockCompanyLoad(transaction, actor, loadId);
  if (!load) throw createNotFoundError('Document', documentId);
  // An upload may have finished before the lock was granted.
  const document = await getDocument(transaction, actor, documentId);
  assertDeletable(actor, document);

  await transaction.delete(documents).where(eq(documents.id, documentId));
  // A page that someone else deletes is still on its creator's phone, which is going to send it.
  if (document.type === 'pod' && document.createdBy === actor.user.id) {
    await renumberRemainingPages(transaction, document);
  }
  await touchLoad(transaction, load, actor.now);
  return [document.storageKey];
}

/** Keeps the invoice from waiting for `deletedPage`, if the rest of its capture is registered. */
async function renumberRemainingPages(
  transaction: Transaction,
  deletedPage: StoredDocument,
): Promise<void> {
  const isSameCapture = and(
    eq(documents.loadId, deletedPage.loadId),
    eq(documents.type, deletedPage.type),
    eq(documents.capturedAt, deletedPage.capturedAt),
  );
  const pages = await transaction
    .select({ id: documents.id })
    .from(documents)
    .where(isSameCapture)
    .orderBy(documents.pageNumber);
  if (pages.length !== deletedPage.pageCount - 1) return;

  for (const [index, { id }] of pages.entries()) {
    await transaction
      .update(documents)
      .set({ pageCount: pages.length, pageNumber: index + 1 })
      .where(eq(documents.id, id));
  }
}

function assertDeletable({ user }: Actor, { id, type, uploaded, createdBy }: StoredDocument): void {
  if (type === 'pod' && uploaded) {
    throw new RuleViolationError(
      'pod_not_deletable',
      `An uploaded POD cannot be deleted: id=${id}`,
    );
  }
  if (user.role !== 'admin' && (uploaded || createdBy !== user.id)) {
    throw new HttpError(
      403,
      'forbidden',
      `A driver can delete only their own pending document: id=${id}`,
    );
  }
}
