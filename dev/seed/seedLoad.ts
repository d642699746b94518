import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { calculateDistanceMeters } from '@dockmile/domain/geometry';
import { MAX_POSITIONS_PER_BATCH, type Position } from '@dockmile/domain/position';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, shiftTimestamp } from '@dockmile/domain/time';

import type { ApiClient } from '../apiClient';
import { interpolateCoordinates } from '../truckSimulator';
import { DEMO_STAGES, type DemoLoad } from './demoLoads';

export interface SeedContext {
  admin: ApiClient;
  driver: ApiClient;
  now: string;
  /** Sets the seeding server's clock, so that past loads get past dates. */
  setServerTime: (timestamp: string) => void;
}

const POD_PHOTO_URL = new URL('../../tests/fixtures/photo.jpg', import.meta.url);
const POSITION_INTERVAL_MS = 4 * MINUTE_MS;
const LOADING_DURATION_MS = 90 * MINUTE_MS;
const TRUCK_SPEED_MPS = 25;

/** Takes one load through the real API as far as its stage. */
export async function seedLoad(
  { admin, driver, now, setServerTime }: SeedContext,
  demoLoad: DemoLoad,
): Promise<void> {
  const hasReached = (stage: DemoLoad['stage']): boolean =>
    DEMO_STAGES.indexOf(demoLoad.stage) >= DEMO_STAGES.indexOf(stage);
  const loadId = randomUUID();
  const pickupAt = shiftTimestamp(now, demoLoad.pickupOffsetHours * HOUR_MS);
  const [pickup, delivery] = demoLoad.route;
  const createAppointment = hasReached('at_pickup')
    ? createEnclosingAppointment
    : createDaytimeAppointment;

  setServerTime(shiftTimestamp(pickupAt < now ? pickupAt : now, -HOUR_MS));
  await admin.post('/loads', {
    ...demoLoad.broker,
    id: loadId,
    referenceNumbers: [demoLoad.reference],
    rateCents: demoLoad.rateCents,
    pickup: { ...pickup, ...createAppointment(pickupAt) },
    delivery: { ...delivery, ...createAppointment(shiftTimestamp(pickupAt, DAY_MS)) },
  });
  if (demoLoad.isCancelled) await admin.post(`/loads/${loadId}/cancel`);
  if (!hasReached('dispatched')) return;
  const session = await driver.get<{ user: { id: string } }>('/auth/session');
  await admin.post(`/loads/${loadId}/assign`, { driverId: session.user.id });

  if (!hasReached('at_pickup')) return;
  await driver.post(`/loads/${loadId}/accept`);
  const positions = createTrip(demoLoad, pickupAt, now).map((position) => ({
    ...position,
    loadId,
  }));
  const tripEndedAt = positions.at(-1)?.recordedAt ?? now;
  setServerTime(tripEndedAt);
  await driver.post('/positions', { positions });

  if (!hasReached('delivered')) return;
  const pod = { id: randomUUID(), loadId, type: 'pod', mime: 'image/jpeg' };
  const { uploadUrl } = await driver.post<{ uploadUrl: string }>('/documents', pod);
  await driver.put(uploadUrl, await readFile(POD_PHOTO_URL));

  if (!hasReached('invoiced')) return;
  const invoiceId = randomUUID();
  await admin.post('/invoices', { id: invoiceId, loadId });
  await admin.post(`/invoices/${invoiceId}/mark-sent`);

  if (!hasReached('paid')) return;
  setServerTime(shiftTimestamp(tripEndedAt, 5 * DAY_MS));
  await admin.post(`/loads/${loadId}/mark-paid`);
}

/** A window that holds `timestamp` in both the Mountain and the Central zone. */
function createEnclosingAppointment(timestamp: string): Record<string, string> {
  const start = shiftTimestamp(timestamp, -7 * HOUR_MS);
  const end = shiftTimestamp(timestamp, -4 * HOUR_MS);
  return {
    localDate: start.slice(0, 10),
    localStartTime: `${start.slice(11, 13)}:00`,
    localEndTime: `${end.slice(11, 13)}:00`,
  };
}

function createDaytimeAppointment(timestamp: string): Record<string, string> {
  return {
    ...createEnclosingAppointment(timestamp),
    localStartTime: '08:00',
    localEndTime: '14:00',
  };
}

/** Waits at the pickup, then drives straight to the delivery, ending there or at `now`. */
function createTrip(
  { route: [from, to], stage }: DemoLoad,
  pickupAt: string,
  now: string,
): Position[] {
  const drivingDurationMs = (calculateDistanceMeters(from, to) / TRUCK_SPEED_MPS) * SECOND_MS;
  const positions: Position[] = [];
  let progress = 0;
  while (progress < 1 && positions.length < MAX_POSITIONS_PER_BATCH) {
    const elapsedMs = positions.length * POSITION_INTERVAL_MS;
    const recordedAt = shiftTimestamp(pickupAt, elapsedMs);
    if (recordedAt > now) break;
    const drivenMs = stage === 'at_pickup' ? 0 : Math.max(0, elapsedMs - LOADING_DURATION_MS);
    progress = Math.min(1, drivenMs / drivingDurationMs);
    positions.push({ ...interpolateCoordinates(from, to, progress), recordedAt });
  }
  return positions;
}
