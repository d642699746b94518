import { RuleViolationError } from '@dockmile/domain/errors';
import { and, eq, isNull } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { invoices } from '../db/schema/invoices';
import type { StoredLoad } from './loadStore';

const BILLING_TERM_FIELDS = [
  'rateCents',
  'detentionFreeMinutes',
  'detentionHourlyRateCents',
] as const;

/** Refuses an edit that would make the load disagree with its payment or its current invoice. */
export async function assertBillingTermsEditable(
  transaction: Transaction,
  lockedLoad: StoredLoad,
  editedLoad: StoredLoad,
): Promise<void> {
  const changedField = BILLING_TERM_FIELDS.find((field) => editedLoad[field] !== lockedLoad[field]);
  if (!changedField) return;

  const details = `loadId=${lockedLoad.id}, field=${changedField}`;
  if (lockedLoad.status === 'paid') {
    throw new RuleViolationError('load_paid', `Field is read-only on a paid load: ${details}`);
  }
  const isCurrentInvoice = and(eq(invoices.loadId, lockedLoad.id), isNull(invoices.voidedAt));
  if ((await transaction.$count(invoices, isCurrentInvoice)) > 0) {
    throw new RuleViolationError(
      'load_invoiced',
      `Field is read-only until the current invoice is voided: ${details}`,
    );
  }
}
