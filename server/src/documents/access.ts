import { type DocumentType, isVisibleToDriver } from '@dockmile/domain/document';
import { and, eq } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { documents } from '../db/schema/documents';
import { loadAssignments, loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { createNotFoundError } from '../http/errors';

export type StoredDocument = typeof documents.$inferSelect;

export function canAccessDocumentType(actor: Actor, type: DocumentType): boolean {
  return actor.user.role === 'admin' || isVisibleToDriver(type);
}

export async function wasEverAssigned(
  executor: QueryExecutor,
  actor: Actor,
  loadId: string,
): Promise<boolean> {
  const isOwnAssignment = and(
    eq(loadAssignments.loadId, loadId),
    eq(loadAssignments.driverId, actor.user.id),
  );
  return (await executor.$count(loadAssignments, isOwnAssignment)) > 0;
}

/** A driver reads the documents of their current loads, and those that they created. */
export async function getDocument(
  executor: QueryExecutor,
  actor: Actor,
  documentId: string,
): Promise<StoredDocument> {
  const [row] = await executor
    .select({ document: documents, driverId: loads.driverId })
    .from(documents)
    .innerJoin(loads, eq(loads.id, documents.loadId))
    .where(and(eq(documents.id, documentId), eq(loads.companyId, actor.company.id)));
  const { id: userId, role } = actor.user;
  const isInvolved =
    role === 'admin' || row?.driverId === userId || row?.document.createdBy === userId;
  if (!row || !isInvolved || !canAccessDocumentType(actor, row.document.type)) {
    throw createNotFoundError('Document', documentId);
  }
  return row.document;
}
