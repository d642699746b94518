import { getLoadLabel } from '@dockmile/domain/load';
import { STOP_KIND_LABELS } from '@dockmile/domain/statusLabels';
import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';
import { formatAppointment } from '@dockmile/domain/stopTimeFormat';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { users } from '../db/schema/accounts';
import type { Actor } from '../http/context';
import { enqueueEmail } from '../mail/outbox';
import type { StoredLoad } from './loadStore';

type DispatchEvent = 'dispatched' | 'unassigned' | 'cancelled';

/** Emails the driver of `load`, unless it has none or the driver is the actor. */
export async function notifyDriver(
  transaction: Transaction,
  actor: Actor,
  load: StoredLoad,
  event: DispatchEvent,
): Promise<void> {
  if (load.driverId === null || load.driverId === actor.user.id) return;
  const [driver] = await transaction.select().from(users).where(eq(users.id, load.driverId));
  if (!driver) throw new Error(`Driver row is missing: driverId=${load.driverId}`);

  const { subject, summary } = describeEvent(actor, getLoadLabel(load), event);
  const paragraphs = [summary, ...STOP_KINDS.map((stopKind) => describeStop(load, stopKind))];
  const message = { to: driver.email, subject, text: paragraphs.join('\n\n') };
  await enqueueEmail(transaction, message, actor.now);
}

function describeEvent(
  { user, company }: Actor,
  loadLabel: string,
  event: DispatchEvent,
): { subject: string; summary: string } {
  switch (event) {
    case 'dispatched':
      return {
        subject: `New load ${loadLabel} from ${company.name}`,
        summary: `${user.name} dispatched load ${loadLabel} to you. Open Dockmile to accept it.`,
      };
    case 'unassigned':
      return {
        subject: `Load ${loadLabel} is no longer yours`,
        summary: `${user.name} took you off load ${loadLabel}. Call them if you have picked it up.`,
      };
    case 'cancelled':
      return {
        subject: `Load ${loadLabel} is cancelled`,
        summary: `${user.name} cancelled load ${loadLabel}. Call them if you have picked it up.`,
      };
  }
}

function describeStop(load: StoredLoad, stopKind: StopKind): string {
  const stop = load[stopKind];
  return [STOP_KIND_LABELS[stopKind], stop.facilityName, stop.address, formatAppointment(stop)]
    .filter((line) => line !== null)
    .join('\n');
}
