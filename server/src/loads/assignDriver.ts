import { RuleViolationError } from '@dockmile/domain/errors';
import type { Load } from '@dockmile/domain/load';
import type { AssignDriverInput } from '@dockmile/domain/loadInput';
import { applyTransition, canTransition, type Transition } from '@dockmile/domain/transitions';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { loadAssignments } from '../db/schema/loads';
import { type Actor, resolveActionTime } from '../http/context';
import { createNotFoundError } from '../http/errors';
import { lockLoad, saveLoadChange, type StoredLoad } from './loadStore';
import { notifyDriver } from './notifyDriver';
import { getLoad } from './readLoads';

/** Assigns or reassigns the load, or unassigns it when `driverId` is null. */
export async function assignDriver(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  { driverId, previousDriverId, occurredAt }: AssignDriverInput,
): Promise<Load> {
  const load = await lockLoad(transaction, actor, loadId);
  const isUnchanged = canTransition(load.status, 'assign') && load.driverId === driverId;
  if (isUnchanged) return getLoad(transaction, actor, loadId);
  if (previousDriverId !== undefined) assertCurrentDriver(load, previousDriverId);

  const assignedAt = resolveActionTime(actor, occurredAt);
  const transition: Transition = driverId ? { type: 'assign', driverId } : { type: 'unassign' };
  const change = applyTransition(load, transition, assignedAt);
  if (driverId) {
    await lockAssignableDriver(transaction, actor, driverId);
    await transaction.insert(loadAssignments).values({ loadId, driverId, assignedAt });
  }
  await saveLoadChange(transaction, load, change, actor.now);
  await notifyDriver(transaction, actor, load, 'unassigned');
  await notifyDriver(transaction, actor, change.load, 'dispatched');
  return getLoad(transaction, actor, loadId);
}

/** Keeps a write that was queued offline from removing a driver whom another admin has assigned. */
function assertCurrentDriver(load: StoredLoad, previousDriverId: string | null): void {
  if (load.driverId === previousDriverId) return;
  throw new RuleViolationError(
    'invalid_status_transition',
    `Driver has changed: loadId=${load.id}, previousDriverId=${previousDriverId}, driverId=${load.driverId}`,
  );
}

/** The share lock makes a concurrent deactivation wait, and then find this load. */
async function lockAssignableDriver(
  transaction: Transaction,
  actor: Actor,
  driverId: string,
): Promise<void> {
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
}
