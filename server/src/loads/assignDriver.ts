import { RuleViolationError } from '@dockmile/domain/errors';
import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { applyTransition, type Transition } from '@dockmile/domain/transitions';
import type { User } from '@dockmile/domain/user';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { loadAssignments } from '../db/schema/loads';
import { type Actor, resolveActionTime } from '../http/context';
import { createNotFoundError } from '../http/errors';
import type { EmailMessage } from '../mail/mailer';
import { enqueueEmail } from '../mail/outbox';
import { lockLoad, saveLoadChange, type StoredLoad } from './loadStore';
import { getLoad } from './readLoads';

/** Assigns or reassigns the load, or unassigns it when `driverId` is null. */
export async function assignDriver(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  { driverId, occurredAt }: { driverId: string | null; occurredAt?: string },
): Promise<Load> {
  const load = await lockLoad(transaction, actor, loadId);
  const isAwaitingPickup = load.status === 'new' || load.status === 'dispatched';
  if (isAwaitingPickup && load.driverId === driverId) return getLoad(transaction, actor, loadId);

  const assignedAt = resolveActionTime(actor, occurredAt);
  const transition: Transition = driverId ? { type: 'assign', driverId } : { type: 'unassign' };
  const change = applyTransition(load, transition, assignedAt);
  if (driverId) {
    const driver = await lockAssignableDriver(transaction, actor, driverId);
    await transaction.insert(loadAssignments).values({ loadId, driverId, assignedAt });
    if (driver.id !== actor.user.id) {
      await enqueueEmail(transaction, createDispatchEmail(actor, driver, load), actor.now);
    }
  }
  await saveLoadChange(transaction, load, change, actor.now);
  return getLoad(transaction, actor, loadId);
}

/** The share lock makes a concurrent deactivation wait, and then find this load. */
async function lockAssignableDriver(
  transaction: Transaction,
  actor: Actor,
  driverId: string,
): Promise<User> {
  const [driver] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, driverId), eq(users.companyId, actor.company.id)))
    .for('share');
  if (!driver) throw createNotFoundError('User', driverId);
  if (!driver.active || !driver.hasDriverRole) {
    throw new RuleViolationError(
      'driver_unavailable',
      `User is not an active driver: driverId=${driverId}`,
    );
  }
  return driver;
}

function createDispatchEmail(actor: Actor, driver: User, load: StoredLoad): EmailMessage {
  return {
    to: driver.email,
    subject: `New load ${getLoadLabel(load)} from ${actor.company.name}`,
    text: [
      `${actor.user.name} dispatched load ${getLoadLabel(load)} to you.`,
      `Pickup: ${load.pickup.address}`,
      `Delivery: ${load.delivery.address}`,
      'Open Dockmile to accept it.',
    ].join('\n\n'),
  };
}
