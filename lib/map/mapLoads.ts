import type { Coordinates } from '@dockmile/domain/geometry';
import { getCurrentStopKind, type Load } from '@dockmile/domain/load';
import { isRecordedAfter, type Position } from '@dockmile/domain/position';
import { getCoordinates } from '@dockmile/domain/stop';

import { mergePendingLoads, type PendingLoad } from '../sync/pendingLoads';

export interface Truck {
  /** The in-transit load that the driver accepted first. */
  load: Load;
  /** The newest position among the driver's loads. */
  position: Position;
}

/** The active loads with queued writes applied: in transit by acceptance time, then dispatched. */
export function listActiveLoads(
  confirmedLoads: readonly Load[],
  pendingLoads: readonly PendingLoad[],
): Load[] {
  const loads = mergePendingLoads(confirmedLoads, pendingLoads, () => true);
  return [
    ...loads.filter((load) => load.status === 'in_transit').sort(compareAcceptedAt),
    ...loads.filter((load) => load.status === 'dispatched'),
  ];
}

/** One truck for each driver with a position. `activeLoads` is a result of `listActiveLoads`. */
export function listTrucks(activeLoads: readonly Load[]): Truck[] {
  const positionByDriverId = new Map<Load['driverId'], Position>();
  for (const { driverId, lastPosition } of activeLoads) {
    if (lastPosition && isRecordedAfter(lastPosition, positionByDriverId.get(driverId) ?? null)) {
      positionByDriverId.set(driverId, lastPosition);
    }
  }
  return [...positionByDriverId].flatMap(([driverId, position]) => {
    const load = activeLoads.find((activeLoad) => activeLoad.driverId === driverId);
    return load ? [{ load, position }] : [];
  });
}

/** The load's last position, followed by the located stops that it has yet to leave. */
export function listRemainingPoints(load: Load): Coordinates[] {
  const pickup = getCurrentStopKind(load) === 'pickup' ? getCoordinates(load.pickup) : null;
  return [load.lastPosition, pickup, getCoordinates(load.delivery)].filter(
    (point) => point !== null,
  );
}

/** `Truck 12`, or the driver's name when they have no truck number. */
export function getTruckName({ driver }: Pick<Load, 'driver'>): string {
  return driver?.truckNumber ? `Truck ${driver.truckNumber}` : (driver?.name ?? 'Truck');
}

function compareAcceptedAt(left: Load, right: Load): number {
  return (left.acceptedAt ?? '') < (right.acceptedAt ?? '') ? -1 : 1;
}
