import { getLoadLabel, INITIAL_GEOFENCE_STATE } from '@dockmile/domain/load';
import type { ActiveLoadSummary } from '@dockmile/domain/team';
import { applyTransition } from '@dockmile/domain/transitions';
import { and, eq, inArray, like, sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { idempotencyKeys } from '../db/schema/idempotency';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { lockLoad, saveLoadChange } from '../loads/loadStore';
import type { EmailMessage } from '../mail/mailer';
import { enqueueEmail } from '../mail/outbox';
import { findDriverActiveLoads } from '../team/activeLoads';
import { revokeAdminInvites } from '../team/invites';
import { findActiveAdmins, lockMember } from '../team/memberStore';

/** Deletes `actor.user` from the locked company, which keeps its loads, documents and invoices. */
export async function deleteMember(transaction: Transaction, actor: Actor): Promise<void> {
  const { user, company, now } = actor;
  const isOwnLoad = eq(loads.driverId, user.id);
  // Loads are locked before the user, in the same order as in assignDriver.
  await transaction.select({ id: loads.id }).from(loads).where(isOwnLoad).for('no key update');
  await lockMember(transaction, company.id, user.id);

  await unassignActiveLoads(transaction, actor);
  await transaction
    .update(loads)
    .set({
      driverId: null,
      lastPosition: null,
      geofenceState: INITIAL_GEOFENCE_STATE,
      version: sql`${loads.version} + 1`,
      updatedAt: now,
    })
    .where(isOwnLoad);
  if (user.active && user.role === 'admin') await revokeAdminInvites(transaction, actor);
  await deleteStoredResponses(transaction, actor);
  // Cascades to the user's positions, assignments and idempotency keys.
  await transaction.delete(users).where(eq(users.id, user.id));
}

/** A driver cannot unassign a load, so refusing here would let the company block the deletion. */
async function unassignActiveLoads(transaction: Transaction, actor: Actor): Promise<void> {
  const admins = await findActiveAdmins(transaction, actor.company.id);
  const otherAdmins = admins.filter((admin) => admin.id !== actor.user.id);
  for (const { id } of await findDriverActiveLoads(transaction, actor.user.id)) {
    const load = await lockLoad(transaction, actor, id);
    const change = applyTransition(load, { type: 'unassign' }, actor.now);
    await saveLoadChange(transaction, load, change, actor.now);
    for (const admin of otherAdmins) {
      await enqueueEmail(transaction, createUnassignedEmail(admin.email, load), actor.now);
    }
  }
}

function createUnassignedEmail(adminEmail: string, load: ActiveLoadSummary): EmailMessage {
  return {
    to: adminEmail,
    subject: `Load ${getLoadLabel(load)} needs a driver`,
    text: [
      `The driver of load ${getLoadLabel(load)} deleted their Dockmile account before delivering it.`,
      'The load is back under New. Open Dockmile to assign a driver.',
    ].join('\n\n'),
  };
}

/** The responses stored for other members' writes hold this user's name, phone and position. */
async function deleteStoredResponses(
  transaction: Transaction,
  { user, company }: Actor,
): Promise<void> {
  const memberIds = transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.companyId, company.id));
  const mentionsUser = like(sql`${idempotencyKeys.responseBody}::text`, `%${user.id}%`);
  await transaction
    .delete(idempotencyKeys)
    .where(and(inArray(idempotencyKeys.userId, memberIds), mentionsUser));
}
