import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { getTripTime } from '@/tests/support/readings';
import { launchRuntime } from '@/tests/support/testDevice';
import {
  createDeviceWithAccess,
  createTripLoad,
  driveTrack,
  enqueuePod,
  fetchMyLoads,
  getMember,
  startHeadlessTrip,
} from '@/tests/support/trackingDevice';

const NOTICE_TITLE = 'Sharing location for load SF-48213';
const ONE_READING = [[60, 50_000]];

function emitAppStateEvent(eventType, appState = undefined) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  calls.findLast(([type]) => type === eventType)?.[1](appState);
}

function listAlertTitles(device) {
  return device.notifications.history.filter(({ isSilent }) => !isSilent).map(({ title }) => title);
}

function unassignDriver({ admin, load }) {
  return admin.post(`/loads/${load.id}/assign`, { driverId: null });
}

function cancelLoad({ admin, load }) {
  return admin.post(`/loads/${load.id}/cancel`);
}

async function returnToForeground(device) {
  emitAppStateEvent('change', 'active');
  await device.backgroundSync.runTask();
}

function deleteStoredKeys(device, keyPrefix) {
  return device.services.storage.removeValuesByPrefix(keyPrefix);
}

function expectUpdatesStopped(device) {
  return waitFor(() => expect(device.location.notice).toBeNull());
}

describe('starting', () => {
  it('starts updates with a notice that names the in-transit load', async () => {
    const { device } = await startHeadlessTrip();

    expect(device.location.notice.title).toBe(NOTICE_TITLE);
  });

  it('posts the notice as a notification only on iOS', async () => {
    const { device } = await startHeadlessTrip();

    expect(device.notifications.listVisibleTitles()).toEqual(
      Platform.select({ ios: [NOTICE_TITLE], android: [] }),
    );
  });

  it('records each reading for both of two in-transit loads', async () => {
    const trip = await startHeadlessTrip();
    await createTripLoad(trip, { referenceNumbers: ['RT-2'] });
    await fetchMyLoads(trip.device);

    await driveTrack(trip.device, ONE_READING);

    const { loads } = await trip.driver.get('/my-loads');
    expect(loads.map((load) => load.lastPosition.recordedAt)).toEqual([60, 60].map(getTripTime));
  });

  it('restarts updates on foregrounding', async () => {
    const { device } = await startHeadlessTrip();
    await device.location.stopUpdates();

    await returnToForeground(device);

    expect(device.location.notice.title).toBe(NOTICE_TITLE);
  });
});

describe('location status', () => {
  it.each(['denied', 'services_off'])(
    'reports location off when access becomes %s',
    async (access) => {
      const { device, fetchLoad } = await startHeadlessTrip();
      device.location.access = access;

      await returnToForeground(device);

      expect((await fetchLoad()).isLocationOff).toBe(true);
    },
  );

  it('reports location off from the periodic task, with no foregrounding', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();
    device.location.access = 'services_off';

    await device.backgroundSync.runTask();

    expect((await fetchLoad()).isLocationOff).toBe(true);
  });

  it('sends queued writes from the periodic task when the access cannot be read', async () => {
    const trip = await startHeadlessTrip();
    const { sender } = getMember(trip.device).writeQueue;
    jest.spyOn(sender, 'flushLoad').mockResolvedValueOnce();
    await enqueuePod(trip);
    jest.spyOn(trip.device.location, 'getAccess').mockRejectedValue(new Error('Read failed'));

    await trip.device.backgroundSync.runTask();

    expect((await trip.fetchLoad()).status).toBe('delivered');
  });

  it('starts updates when quick settings close, which only Android reports as focus', async () => {
    const { device } = await startHeadlessTrip({}, createDeviceWithAccess('services_off'));
    device.location.access = 'always';

    emitAppStateEvent('focus');

    const expectedTitle = Platform.select({ android: NOTICE_TITLE });
    await waitFor(() => expect(device.location.notice?.title).toBe(expectedTitle));
  });

  it('reports location on when access returns', async () => {
    const { device, fetchLoad } = await startHeadlessTrip({}, createDeviceWithAccess('denied'));
    device.location.access = 'always';

    await returnToForeground(device);

    expect((await fetchLoad()).isLocationOff).toBe(false);
  });
});

describe('a launch for the location task', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });
  afterEach(() => {
    AppState.currentState = 'active';
  });

  it('records although Android refuses a start from the background', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();
    jest.spyOn(device.location, 'startUpdates').mockRejectedValue(new Error('Start not allowed'));
    launchRuntime(device);

    await driveTrack(device, ONE_READING);

    expect((await fetchLoad()).lastPosition.recordedAt).toBe(getTripTime(60));
  });

  it('leaves polling paused', () => {
    launchRuntime(createDeviceWithAccess());

    expect(focusManager.isFocused()).toBe(false);
  });

  it('keeps recording when the cache is absent', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();
    launchRuntime(device);
    await deleteStoredKeys(device, 'cache:');

    await driveTrack(device, [...ONE_READING, [180, 50_000]]);

    expect((await fetchLoad()).lastPosition.recordedAt).toBe(getTripTime(180));
  });

  it('records the next reading after a keychain read fails', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();
    jest.spyOn(device.services.tokenStorage, 'getToken').mockRejectedValueOnce(new Error('Locked'));
    launchRuntime(device);
    await driveTrack(device, ONE_READING).catch(() => undefined);

    await driveTrack(device, [[75, 50_000]]);

    expect((await fetchLoad()).lastPosition.recordedAt).toBe(getTripTime(75));
  });

  it('stops itself when there is no session', async () => {
    const { device } = await startHeadlessTrip();
    launchRuntime(device);
    await deleteStoredKeys(device, 'session');

    await driveTrack(device, ONE_READING);

    await expectUpdatesStopped(device);
  });
});

describe('stopping', () => {
  it('stops when a POD is captured offline', async () => {
    const trip = await startHeadlessTrip();
    trip.device.network.setOnline(false);

    await enqueuePod(trip);

    await expectUpdatesStopped(trip.device);
  });

  it('stops at the first position after a cancellation', async () => {
    const trip = await startHeadlessTrip();
    await cancelLoad(trip);

    await driveTrack(trip.device, ONE_READING);

    await expectUpdatesStopped(trip.device);
  });

  it('repeats a failed stop at the next reading', async () => {
    const trip = await startHeadlessTrip();
    jest.spyOn(trip.device.location, 'stopUpdates').mockRejectedValueOnce(new Error('Stop failed'));
    trip.device.network.setOnline(false);
    await enqueuePod(trip);

    await driveTrack(trip.device, ONE_READING);

    await expectUpdatesStopped(trip.device);
  });

  it('stops on reconnecting after the driver was unassigned while offline', async () => {
    const trip = await startHeadlessTrip();
    trip.device.network.setOnline(false);
    await unassignDriver(trip);
    await driveTrack(trip.device, ONE_READING);

    trip.device.network.setOnline(true);

    await expectUpdatesStopped(trip.device);
  });

  it('stops after an unassignment when the cache is absent', async () => {
    const trip = await startHeadlessTrip();
    await unassignDriver(trip);
    launchRuntime(trip.device);
    await deleteStoredKeys(trip.device, 'cache:');

    await driveTrack(trip.device, ONE_READING);

    await expectUpdatesStopped(trip.device);
  });

  it('stops when the session has expired', async () => {
    const { device, driver } = await startHeadlessTrip();
    await driver.delete('/auth/session');

    await driveTrack(device, ONE_READING);

    await expectUpdatesStopped(device);
  });

  it('stops on sign-out', async () => {
    const { device } = await startHeadlessTrip();

    await device.runtime.sessionManager.signOut();

    await expectUpdatesStopped(device);
  });

  it('leaves no notification after sign-out', async () => {
    const { device } = await startHeadlessTrip();

    await device.runtime.sessionManager.signOut();

    expect(device.notifications.listVisibleTitles()).toEqual([]);
  });

  it('deletes the stored readings on sign-out', async () => {
    const { device } = await startHeadlessTrip();
    await driveTrack(device, ONE_READING);

    await device.runtime.sessionManager.signOut();

    expect(await device.services.storage.listValues('tracking:')).toEqual([]);
  });
});

describe('the notification that a load was withdrawn', () => {
  it.each([
    ['a cancellation', cancelLoad],
    ['an unassignment', unassignDriver],
  ])('follows the first position after %s', async (_, withdrawLoad) => {
    const trip = await startHeadlessTrip();
    await withdrawLoad(trip);

    await driveTrack(trip.device, ONE_READING);

    await waitFor(() =>
      expect(listAlertTitles(trip.device)).toEqual(['Load SF-48213 was cancelled or reassigned']),
    );
  });

  it.each([
    ['a delivery', enqueuePod],
    [
      "the user's own cancellation",
      ({ device, load }) =>
        getMember(device).writeQueue.enqueueWrites(load, [{ type: 'cancel_load' }]),
    ],
  ])('does not follow %s', async (_, endTrip) => {
    const trip = await startHeadlessTrip();
    trip.device.network.setOnline(false);

    await endTrip(trip);
    await trip.device.backgroundSync.runTask();

    expect(listAlertTitles(trip.device)).toEqual([]);
  });
});
