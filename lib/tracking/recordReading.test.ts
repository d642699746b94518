import { waitFor } from '@testing-library/react-native';

import { PICKUP_ADDRESS, PICKUP_COORDINATES } from '@/tests/support/locations';
import { buildReadings, buildTrack, getTripTime } from '@/tests/support/readings';
import { launchRuntime } from '@/tests/support/testDevice';
import {
  driveTrack,
  enqueuePod,
  getMember,
  startHeadlessTrip,
} from '@/tests/support/trackingDevice';

const ARRIVAL_TRACK = buildTrack(10, [{ count: 8, intervalSeconds: 15 }]);
// About 900 positions to the pickup, 200 at it, and 900 away from it.
const OUTAGE_TRACK = buildTrack(-468_000, [
  { count: 1800, intervalSeconds: 10, stepMeters: 260 },
  { count: 400, intervalSeconds: 60 },
  { count: 1800, intervalSeconds: 10, stepMeters: 260 },
]);
const APPROXIMATE_PICKUP = {
  pickup: { address: PICKUP_ADDRESS, ...PICKUP_COORDINATES, locationPrecision: 'approximate' },
};

async function driveWithRestarts(device, track) {
  for (const entry of track) {
    launchRuntime(device);
    await driveTrack(device, [entry]);
  }
}

async function flushQueue(device) {
  await device.backgroundSync.runTask();
}

function listSentTimes(fetchSpy) {
  return fetchSpy.mock.calls
    .filter(([url]) => String(url).endsWith('/positions'))
    .flatMap(([, init]) => JSON.parse(init.body).positions.map(({ recordedAt }) => recordedAt));
}

describe.each([
  ['in one process', driveTrack],
  ['with a restart before each reading', driveWithRestarts],
])('raw readings %s', (_, emitTrack) => {
  it('stays at_pickup after readings 10 m, 718 m and 10 m from the stop, 12 s apart', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();

    await emitTrack(device, [...ARRIVAL_TRACK, [200, 10], [212, 718], [224, 10]]);

    expect(await fetchLoad()).toMatchObject({
      subStatus: 'at_pickup',
      lastPosition: { recordedAt: getTripTime(224) },
    });
  });

  it('dates the arrival before and the departure after a position gap of 3 hours', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();

    await emitTrack(device, [
      [0, 10],
      [10_800, 600],
    ]);

    expect((await fetchLoad()).pickup).toMatchObject({
      arrivedAt: getTripTime(0),
      departedAt: getTripTime(10_800),
    });
  });

  it('notifies once during a dwell of 20 minutes near an approximate pickup', async () => {
    const { device } = await startHeadlessTrip(APPROXIMATE_PICKUP);

    await emitTrack(device, buildTrack(2000, [{ count: 20, intervalSeconds: 60 }]));

    expect(device.notifications.history.filter(({ isSilent }) => !isSilent)).toMatchObject([
      { title: 'Are you at the pickup?' },
    ]);
  });
});

describe('raw readings in one task run', () => {
  it('sorts them, and discards repeats and readings from before acceptance', async () => {
    const { device } = await startHeadlessTrip();
    const fetchSpy = jest.spyOn(device.services, 'fetch');
    const track = [240, -600, 0, 120, 120].map((elapsedSeconds) => [elapsedSeconds, 9000]);

    await device.location.emitReadings(buildReadings(track));

    expect(listSentTimes(fetchSpy)).toEqual([0, 120, 240].map(getTripTime));
  });
});

describe('position batches', () => {
  /** Collects the server's answers to `POST /positions`, and loses the first `lostCount` of them. */
  function collectBatchResults(device, lostCount = 0) {
    const results = [];
    device.network.interceptor = async ({ url }, forwardRequest) => {
      const response = await forwardRequest();
      if (!url.endsWith('/positions')) return response;
      results.push(await response.clone().json());
      if (results.length <= lostCount) throw new TypeError('Network request failed');
      return response;
    };
    return results;
  }

  it('stores each row and each StatusEvent once when a lost response repeats a batch', async () => {
    const { device, fetchLoad } = await startHeadlessTrip();
    device.network.setOnline(false);
    await driveTrack(device, ARRIVAL_TRACK);
    const results = collectBatchResults(device, 1);

    device.network.setOnline(true);

    await waitFor(() => expect(results).toMatchObject([{ storedCount: 2 }, { storedCount: 0 }]));
    const { statusEvents } = await fetchLoad();
    expect(statusEvents.filter(({ source }) => source === 'gps')).toHaveLength(1);
  });

  it('stores the positions on both sides of latitude 999, and the POD after them', async () => {
    const trip = await startHeadlessTrip();
    const results = collectBatchResults(trip.device);
    const [first, second, third] = buildReadings(ARRIVAL_TRACK);
    const writes = [first, { ...second, lat: 999 }, third].map((position) => ({
      type: 'record_position',
      position,
    }));

    await getMember(trip.device).writeQueue.enqueueWrites(trip.load, writes);
    await enqueuePod(trip);
    await flushQueue(trip.device);

    expect(results).toMatchObject([{ storedCount: 2, rejectedCount: 1 }]);
    expect((await trip.fetchLoad()).documents).toMatchObject([{ type: 'pod', uploaded: true }]);
  });
});

describe('2,000 positions during an outage that spans the pickup, then a restart', () => {
  async function startOutage() {
    const trip = await startHeadlessTrip();
    trip.device.network.setOnline(false);
    return trip;
  }

  async function restartOnline(device) {
    launchRuntime(device);
    device.network.setOnline(true);
    await flushQueue(device);
  }

  it('buffers at most 500 positions', async () => {
    const { device } = await startOutage();
    const itemCounts = [];
    getMember(device).writeQueue.storage.store.subscribe(({ items }) =>
      itemCounts.push(items.length),
    );

    await driveTrack(device, OUTAGE_TRACK);

    expect(Math.max(...itemCounts)).toBe(500);
  });

  it('sends the buffered positions in order', async () => {
    const { device } = await startOutage();
    await driveTrack(device, OUTAGE_TRACK);
    const bufferedTimes = getMember(device)
      .writeQueue.storage.getItems()
      .map(({ write }) => write.position.recordedAt);
    const fetchSpy = jest.spyOn(device.services, 'fetch');

    await restartOnline(device);

    expect(bufferedTimes.length).toBeGreaterThan(250);
    expect(listSentTimes(fetchSpy)).toEqual(bufferedTimes.sort());
  });

  it('gives the same stop times as a phone that stayed online', async () => {
    const onlineTrip = await startHeadlessTrip();
    await onlineTrip.device.location.emitReadings(buildReadings(OUTAGE_TRACK));
    await flushQueue(onlineTrip.device);
    const { pickup: expectedPickup } = await onlineTrip.fetchLoad();
    const { device, fetchLoad } = await startOutage();
    await driveTrack(device, OUTAGE_TRACK);

    await restartOnline(device);

    expect(await fetchLoad()).toMatchObject({ subStatus: 'loaded', pickup: expectedPickup });
  });
});

describe('cost of recording', () => {
  async function measureStoredBytes(bufferedCount) {
    const { device } = await startHeadlessTrip();
    device.network.setOnline(false);
    const track = buildTrack(20_000, [{ count: bufferedCount, intervalSeconds: 120 }]);
    await driveTrack(device, track.slice(0, -1));
    const setValues = jest.spyOn(device.services.storage, 'setValues');
    await driveTrack(device, track.slice(-1));
    return JSON.stringify(setValues.mock.calls).length;
  }

  it('stores as many bytes for a position with 499 buffered as with 10', async () => {
    const ratio = (await measureStoredBytes(499)) / (await measureStoredBytes(10));

    expect(ratio).toBeCloseTo(1);
  });
});
