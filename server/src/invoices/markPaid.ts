import type { Load } from '@dockmile/domain/load';
import { applyPayment, getAmountDueCents, type MarkPaidInput } from '@dockmile/domain/payment';
import { shiftDate } from '@dockmile/domain/time';

import type { Transaction } from '../db/database';
import { type Actor, resolveActionTime } from '../http/context';
import { createValidationError } from '../http/errors';
import { lockLoad, saveLoadChange } from '../loads/loadStore';
import { getLoad } from '../loads/readLoads';
import { convertLocalTime, getLocalDate } from '../timeZones';

export async function markLoadPaid(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  input: MarkPaidInput,
): Promise<Load> {
  const lockedLoad = await lockLoad(transaction, actor, loadId);
  const amountDueCents = getAmountDueCents(await getLoad(transaction, actor, loadId));
  const change = applyPayment(lockedLoad, input, amountDueCents, resolvePaidAt(actor, input));
  await saveLoadChange(transaction, lockedLoad, change, actor.now);
  return getLoad(transaction, actor, loadId);
}

function resolvePaidAt(actor: Actor, { occurredAt, paidDate }: MarkPaidInput): string {
  const { timeZone } = actor.company;
  const actionTime = resolveActionTime(actor, occurredAt);
  if (!paidDate) return actionTime;
  // The current date of a phone east of the company can be the company's tomorrow.
  if (paidDate > shiftDate(getLocalDate(actor.now, timeZone), 1)) {
    throw createValidationError({ paidDate: "The payment date can't be in the future" });
  }
  if (paidDate >= getLocalDate(actionTime, timeZone)) return actionTime;
  // Noon falls on the same date for a phone in any other US time zone.
  return convertLocalTime(paidDate, '12:00', timeZone);
}
