import { listMyLoads } from '@/apis/loads';
import { loadQueryKeys } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';

import { createDispatchedLoad, createTestCarrier } from './factories';
import { buildReadings, getTripTime } from './readings';
import { createTestDevice, server, signInDevice } from './testDevice';

/** A phone whose user has already answered the permission prompts. */
export function createDeviceWithAccess(access = 'always') {
  const device = createTestDevice();
  device.location.access = access;
  device.notifications.isAllowed = true;
  return device;
}

/** An in-transit load that was accepted at trip time 0. */
export async function createTripLoad(carrier, overrides = {}) {
  const load = await createDispatchedLoad(carrier, overrides);
  return carrier.driver.post(`/loads/${load.id}/accept`, { occurredAt: getTripTime(0) });
}

/** A signed-in phone that tracks one load, with nothing rendered. */
export async function startHeadlessTrip(loadOverrides = {}, device = createDeviceWithAccess()) {
  const carrier = await createTestCarrier(server);
  const load = await createTripLoad(carrier, loadOverrides);
  await signInDevice(device, carrier.driver);
  await fetchMyLoads(device);
  return { ...carrier, load, device, fetchLoad: () => carrier.admin.get(`/loads/${load.id}`) };
}

export function getMember(device) {
  return device.runtime.sessionManager.store.getState().member;
}

/** Fills the cache as the My Loads screen does, and waits for the tracker to follow. */
export async function fetchMyLoads(device) {
  const { api, queryClient, tracker } = getMember(device);
  // fetchQuery would otherwise join a request that predates the test's changes.
  await queryClient.cancelQueries({ queryKey: loadQueryKeys.myLoads });
  await queryClient.fetchQuery({
    queryKey: loadQueryKeys.myLoads,
    queryFn: () => listMyLoads(api),
    ...PERSISTED_QUERY_OPTIONS,
  });
  await tracker.sharing.waitUntilIdle();
}

/** Runs the location task once for each reading of `track`. */
export async function driveTrack(device, track, origin = undefined) {
  for (const reading of buildReadings(track, origin)) await device.location.emitReadings([reading]);
}

export async function enqueuePod({ device, load }) {
  const { writeQueue } = getMember(device);
  const uri = await device.files.copyToCache('tests/fixtures/photo.jpg', 'pod.jpg');
  const capture = { type: 'pod', files: [{ uri, mime: 'image/jpeg' }] };
  await writeQueue.enqueueChanges(load, [capture]);
}

export function parkAt(device, coordinates, startSeconds) {
  const track = [0, 150, 300].map((seconds) => [startSeconds + seconds, 0]);
  return driveTrack(device, track, coordinates);
}
