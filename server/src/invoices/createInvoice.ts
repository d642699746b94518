import type { Detention } from '@dockmile/domain/detention';
import { RuleViolationError } from '@dockmile/domain/errors';
import {
  buildLineItems,
  calculateTotalCents,
  type CreateInvoiceInput,
  type Invoice,
  NONPOSITIVE_TOTAL_MESSAGE,
} from '@dockmile/domain/invoice';
import { listInvoiceBlockers, sumDetentionCents } from '@dockmile/domain/invoiceDraft';
import type { Load } from '@dockmile/domain/load';
import { eq } from 'drizzle-orm';

import { lockCompany } from '../companies/lockCompany';
import type { Transaction } from '../db/database';
import { invoices } from '../db/schema/invoices';
import type { Actor } from '../http/context';
import { createValidationError } from '../http/errors';
import { lockLoad, touchLoad } from '../loads/loadStore';
import { getLoad } from '../loads/readLoads';
import { buildSnapshot } from './buildSnapshot';
import { allocateNumberAndDates } from './invoiceNumbers';
import { validateLineItemReferences } from './lineItemReferences';
import { findInvoices, getInvoice } from './readInvoices';

/** Repeating an `id` returns the existing invoice and uses no number. */
export async function createInvoice(
  transaction: Transaction,
  actor: Actor,
  input: CreateInvoiceInput,
): Promise<Invoice> {
  const { id, loadId, extraLineItems = [] } = input;
  const company = await lockCompany(transaction, actor.company.id);
  const lockedLoad = await lockLoad(transaction, actor, loadId);
  const [existingInvoice] = await findInvoices(transaction, actor, eq(invoices.id, id));
  if (existingInvoice?.loadId === loadId) {
    assertExpectedTotal(existingInvoice.totalCents, input);
    return existingInvoice;
  }

  const load = await getLoad(transaction, actor, loadId);
  assertInvoiceable(load, input);
  const snapshot = buildSnapshot(load, company, input, actor.now);
  validateLineItemReferences(extraLineItems, load.documents, snapshot.detentions);
  assertExpectedDetention(snapshot.detentions, input);
  const lineItems = buildLineItems(lockedLoad.rateCents, extraLineItems);
  const totalCents = calculateTotalCents(lineItems);
  assertExpectedTotal(totalCents, input);
  if (totalCents <= 0) {
    throw createValidationError({ extraLineItems: NONPOSITIVE_TOTAL_MESSAGE });
  }

  const insertion = await transaction
    .insert(invoices)
    .values({
      ...(await allocateNumberAndDates(transaction, company, actor.now)),
      id,
      companyId: company.id,
      loadId,
      lineItems,
      totalCents,
      snapshot,
      createdAt: actor.now,
    })
    .onConflictDoNothing({ target: invoices.id });
  if (insertion.rowCount === 0) {
    throw new RuleViolationError('id_conflict', `Another invoice has this id: id=${id}`);
  }
  await touchLoad(transaction, lockedLoad, actor.now);
  return getInvoice(transaction, actor, id);
}

function assertInvoiceable(load: Load, { allowPartialPod }: CreateInvoiceInput): void {
  for (const blocker of listInvoiceBlockers(load)) {
    if (blocker === 'pod_incomplete' && allowPartialPod) continue;
    throw new RuleViolationError(
      blocker,
      `Load cannot be invoiced: loadId=${load.id}, status=${load.status}, blocker=${blocker}`,
    );
  }
}

function assertExpectedTotal(totalCents: number, { expectedTotalCents }: CreateInvoiceInput): void {
  if (expectedTotalCents === undefined || expectedTotalCents === totalCents) return;
  throw new RuleViolationError(
    'total_changed',
    `Unexpected invoice total: totalCents=${totalCents}, expectedTotalCents=${expectedTotalCents}`,
  );
}

/** The phone sends the amount, and the snapshot holds the times that the PDF prints beside it. */
function assertExpectedDetention(
  detentions: Detention[],
  { expectedDetentionCents }: CreateInvoiceInput,
): void {
  if (expectedDetentionCents === undefined) return;
  if (expectedDetentionCents === sumDetentionCents(detentions)) return;
  throw createValidationError({
    expectedDetentionCents: 'The detention just changed. Check the new total and try again.',
  });
}
