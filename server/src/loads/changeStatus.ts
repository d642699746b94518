import type { Load, LoadChange } from '@dockmile/domain/load';
import type { SetSubStatusInput } from '@dockmile/domain/loadInput';
import { applyManualSubStatus } from '@dockmile/domain/subStatus';
import { applyTransition } from '@dockmile/domain/transitions';

import type { Transaction } from '../db/database';
import { type Actor, resolveActionTime } from '../http/context';
import { HttpError } from '../http/errors';
import { applySavedFacility, recordDriverLocation } from '../stops/refineLocation';
import { lockLoad, saveLoadChange, type StoredLoad } from './loadStore';
import { notifyDriver } from './notifyDriver';
import { getLoad } from './readLoads';

/** Locks the load, saves the change that `getChange` derives from it, and returns the result. */
export async function changeLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  getChange: (load: StoredLoad) => LoadChange<StoredLoad> | Promise<LoadChange<StoredLoad>>,
): Promise<Load> {
  const load = await lockLoad(transaction, actor, loadId);
  await saveLoadChange(transaction, load, await getChange(load), actor.now);
  return getLoad(transaction, actor, loadId);
}

export function acceptLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  occurredAt?: string,
): Promise<Load> {
  return changeLoad(transaction, actor, loadId, async (load) => {
    assertAssignedDriver(actor, load);
    const pickup = await applySavedFacility(transaction, actor, load.pickup);
    const delivery = await applySavedFacility(transaction, actor, load.delivery);
    const acceptedAt = resolveActionTime(actor, occurredAt);
    return applyTransition({ ...load, pickup, delivery }, { type: 'accept' }, acceptedAt);
  });
}

export function cancelLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  occurredAt?: string,
): Promise<Load> {
  return changeLoad(transaction, actor, loadId, async (load) => {
    const change = applyTransition(load, { type: 'cancel' }, resolveActionTime(actor, occurredAt));
    await notifyDriver(transaction, actor, load, 'cancelled');
    return change;
  });
}

export function setSubStatus(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  input: SetSubStatusInput,
): Promise<Load> {
  return changeLoad(transaction, actor, loadId, async (load) => {
    // Only the assigned driver's position says where the dock is.
    const position = load.driverId === actor.user.id ? input.position : undefined;
    const occurredAt = resolveActionTime(actor, input.occurredAt);
    const change = applyManualSubStatus(load, { ...input, position }, occurredAt);
    const pickup = await recordDriverLocation(transaction, actor, load.pickup, change.load.pickup);
    const delivery = await recordDriverLocation(
      transaction,
      actor,
      load.delivery,
      change.load.delivery,
    );
    return { ...change, load: { ...change.load, pickup, delivery } };
  });
}

export function setLocationStatus(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
  isLocationOff: boolean,
): Promise<Load> {
  return changeLoad(transaction, actor, loadId, (load) => {
    assertAssignedDriver(actor, load);
    return { load: { ...load, isLocationOff }, statusEvents: [] };
  });
}

function assertAssignedDriver(actor: Actor, load: StoredLoad): void {
  if (load.driverId === actor.user.id) return;
  throw new HttpError(
    403,
    'not_assigned_driver',
    `Action requires the assigned driver: loadId=${load.id}, userId=${actor.user.id}`,
  );
}
