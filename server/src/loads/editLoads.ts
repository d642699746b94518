import { RuleViolationError } from '@dockmile/domain/errors';
import type { Load } from '@dockmile/domain/load';
import { findDeletionBlocker } from '@dockmile/domain/loadDeletion';
import {
  type CreateLoadInput,
  hasOrderedStopDates,
  STOP_DATE_ORDER_ISSUE,
  type UpdateLoadInput,
} from '@dockmile/domain/loadInput';
import { buildSearchableText } from '@dockmile/domain/loadSearch';
import { STOP_KINDS } from '@dockmile/domain/stop';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { documents } from '../db/schema/documents';
import { loads } from '../db/schema/loads';
import { STOP_SEQUENCE_NUMBERS, stops } from '../db/schema/stops';
import type { Actor } from '../http/context';
import { createValidationError } from '../http/errors';
import { resolveEditedStop, resolveStop } from '../stops/resolveStop';
import { assertBillingTermsEditable } from './billingTerms';
import { lockLoad, saveLoadChange } from './loadStore';
import { getLoad } from './readLoads';

/** Repeating an `id` returns the existing load unchanged. */
export async function createLoad(
  transaction: Transaction,
  actor: Actor,
  input: CreateLoadInput,
): Promise<Load> {
  const { pickup, delivery, ...loadFields } = input;
  const resolvedStops = {
    pickup: await resolveStop(transaction, actor, pickup),
    delivery: await resolveStop(transaction, actor, delivery),
  };
  const insertion = await transaction
    .insert(loads)
    .values({
      ...loadFields,
      searchableText: buildSearchableText({ ...loadFields, ...resolvedStops }),
      companyId: actor.company.id,
      createdAt: actor.now,
      updatedAt: actor.now,
    })
    .onConflictDoNothing();
  if (insertion.rowCount === 1) {
    await transaction.insert(stops).values(
      STOP_KINDS.map((stopKind) => ({
        ...resolvedStops[stopKind],
        loadId: input.id,
        sequenceNumber: STOP_SEQUENCE_NUMBERS[stopKind],
      })),
    );
  }
  return getLoad(transaction, actor, input.id);
}

export async function updateLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  { pickup, delivery, ...loadFields }: UpdateLoadInput,
): Promise<Load> {
  const lockedLoad = await lockLoad(transaction, actor, loadId);
  const load = {
    ...lockedLoad,
    ...loadFields,
    pickup: await resolveEditedStop(transaction, actor, lockedLoad.pickup, pickup),
    delivery: await resolveEditedStop(transaction, actor, lockedLoad.delivery, delivery),
  };
  if (!hasOrderedStopDates(load)) {
    const { path, message } = STOP_DATE_ORDER_ISSUE;
    throw createValidationError({ [path.join('.')]: message });
  }
  await assertBillingTermsEditable(transaction, lockedLoad, load);
  await saveLoadChange(transaction, lockedLoad, { load, statusEvents: [] }, actor.now);
  return getLoad(transaction, actor, loadId);
}

/** Returns the storage keys of the load's files, to be deleted after the transaction commits. */
export async function deleteLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
): Promise<string[]> {
  const { status } = await lockLoad(transaction, actor, loadId);
  const loadDocuments = await transaction
    .select()
    .from(documents)
    .where(eq(documents.loadId, loadId));
  const blocker = findDeletionBlocker({ status, documents: loadDocuments });
  if (blocker) {
    throw new RuleViolationError(
      blocker,
      `Load cannot be deleted: loadId=${loadId}, status=${status}, blocker=${blocker}`,
    );
  }
  await transaction.delete(loads).where(eq(loads.id, loadId));
  return loadDocuments.map((document) => document.storageKey);
}
