import { randomUUID } from 'node:crypto';

import type { CreateDocumentInput, LoadDocument } from '@dockmile/domain/document';
import { RuleViolationError } from '@dockmile/domain/errors';
import { applyTransition, canTransition } from '@dockmile/domain/transitions';
import { and, eq, isNull } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { documents } from '../db/schema/documents';
import { invoices } from '../db/schema/invoices';
import { type Actor, resolveActionTime } from '../http/context';
import { createNotFoundError, HttpError } from '../http/errors';
import { lockCompanyLoad, saveLoadChange, type StoredLoad, touchLoad } from '../loads/loadStore';
import { saveFacilities } from '../stops/facilities';
import { canAccessDocumentType, getDocument, wasEverAssigned } from './access';

/** Registers a document before its bytes are uploaded. The first POD page delivers the load. */
export async function createDocument(
  transaction: Transaction,
  actor: Actor,
  input: CreateDocumentInput,
): Promise<LoadDocument> {
  const load = await lockTargetLoad(transaction, actor, input);
  const capturedAt = resolveActionTime(actor, input.capturedAt);
  const [document] = await transaction
    .insert(documents)
    .values({
      ...input,
      invoiceId: input.type === 'invoice' ? await getCurrentInvoiceId(transaction, input) : null,
      // A phone can register a deleted id again. A repeat of that delete must miss the new file.
      storageKey: `${actor.company.id}/${randomUUID()}`,
      createdBy: actor.user.id,
      capturedAt,
      createdAt: actor.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!document) return getRepeatedDocument(transaction, actor, input);

  if (input.type === 'pod' && (await canDeliver(transaction, actor, load, capturedAt))) {
    const change = applyTransition(load, { type: 'deliver' }, capturedAt);
    await saveLoadChange(transaction, load, change, actor.now);
    await saveFacilities(transaction, actor, [load.pickup, load.delivery]);
  } else {
    await touchLoad(transaction, load, actor.now);
  }
  return document;
}

/** A former driver keeps this access, because they can take a POD offline after losing the load. */
async function lockTargetLoad(
  transaction: Transaction,
  actor: Actor,
  { loadId, type }: CreateDocumentInput,
): Promise<StoredLoad> {
  const load = await lockCompanyLoad(transaction, actor, loadId);
  const isOrWasDriver = await wasEverAssigned(transaction, actor, loadId);
  if (!load || (actor.user.role !== 'admin' && !isOrWasDriver)) {
    throw createNotFoundError('Load', loadId);
  }
  if (!canAccessDocumentType(actor, type)) {
    throw new HttpError(403, 'forbidden', `Document type requires role admin: type=${type}`);
  }
  const isAwaitingPickup = load.status === 'new' || load.status === 'dispatched';
  if (type === 'pod' && isAwaitingPickup && !isOrWasDriver) {
    throw new RuleViolationError(
      'invalid_status_transition',
      `A POD requires an accepted load: loadId=${loadId}, status=${load.status}`,
    );
  }
  return load;
}

async function canDeliver(
  transaction: Transaction,
  actor: Actor,
  load: StoredLoad,
  capturedAt: string,
): Promise<boolean> {
  if (!canTransition(load.status, 'deliver')) return false;
  if (load.driverId === actor.user.id) return true;
  if (actor.user.role !== 'admin') return false;
  // An admin who drove the load before its current driver did counts as a former driver.
  const isBeforeAcceptance = load.acceptedAt !== null && capturedAt < load.acceptedAt;
  return !(isBeforeAcceptance && (await wasEverAssigned(transaction, actor, load.id)));
}

async function getCurrentInvoiceId(
  transaction: Transaction,
  { loadId, invoiceId }: CreateDocumentInput,
): Promise<string> {
  const [invoice] = await transaction
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.loadId, loadId), isNull(invoices.voidedAt)));
  if (!invoice || (invoiceId && invoiceId !== invoice.id)) {
    throw new RuleViolationError(
      'invoice_not_current',
      `An invoice document requires the load's current invoice: loadId=${loadId}`,
    );
  }
  return invoice.id;
}

async function getRepeatedDocument(
  transaction: Transaction,
  actor: Actor,
  input: CreateDocumentInput,
): Promise<LoadDocument> {
  const document = await getDocument(transaction, actor, input.id);
  if (document.loadId !== input.loadId || document.type !== input.type) {
    throw new RuleViolationError('id_conflict', `Another document has this id: id=${input.id}`);
  }
  return document;
}
