import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { PICKUP_COORDINATES } from '@/tests/support/locations';
import { getTripTime } from '@/tests/support/readings';
import { createTestDevice, launchRuntime } from '@/tests/support/testDevice';
import { startHeadlessTrip } from '@/tests/support/trackingDevice';

import { deviceLocation } from './location';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);
const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

function mockAccess({ hasServices = true, foreground = GRANTED, background = GRANTED } = {}) {
  location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

function buildLocationAtPickup(elapsedSeconds) {
  const { lat: latitude, lng: longitude } = PICKUP_COORDINATES;
  return {
    coords: { latitude, longitude, accuracy: 8, speed: -1, heading: -1 },
    // iOS reports fractional milliseconds.
    timestamp: Date.parse(getTripTime(elapsedSeconds)) + 0.25,
  };
}

function runDefinedTask(body) {
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return executeTask(body);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockAccess();
});

describe('getAccess', () => {
  it.each([
    ['always', {}],
    ['foreground', { background: DENIED }],
    ['approximate', { foreground: { ...GRANTED, ios: { accuracy: 'reduced' } } }],
    ['approximate', { foreground: { ...GRANTED, android: { accuracy: 'coarse' } } }],
    ['undetermined', { foreground: { status: 'undetermined', granted: false } }],
    ['denied', { foreground: DENIED }],
    ['services_off', { hasServices: false, foreground: DENIED }],
  ])('returns %s for %j', async (expectedAccess, answers) => {
    mockAccess(answers);

    expect(await deviceLocation.getAccess()).toBe(expectedAccess);
  });
});

describe('startUpdates', () => {
  it('requests unfiltered, unpaused updates with a foreground service', async () => {
    await deviceLocation.startUpdates({ title: 'Title', body: 'Body' });

    expect(location.startLocationUpdatesAsync).toHaveBeenCalledWith('record-positions', {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 15_000,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
        killServiceOnDestroy: false,
      },
    });
  });
});

describe('stopUpdates', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with isRegistered=%s, stops the task %i times', async (isRegistered, expectedCount) => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(isRegistered);

    await deviceLocation.stopUpdates();

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('defineTask', () => {
  async function listDeliveredTimes(locations) {
    const handleReadings = jest.fn();
    deviceLocation.defineTask(handleReadings);
    for (const entry of locations)
      await runDefinedTask({ data: { locations: [entry] }, error: null });
    return handleReadings.mock.calls.map(([[reading]]) => reading.recordedAt);
  }

  it('delivers one reading in 5 s when the system reports every second', async () => {
    const locations = Array.from({ length: 12 }, (_, index) => buildLocationAtPickup(index));

    expect(await listDeliveredTimes(locations)).toEqual([0, 5, 10].map(getTripTime));
  });

  it('discards a location with a negative accuracy', async () => {
    const [first, second] = [0, 1].map(buildLocationAtPickup);
    const invalidLocation = { ...first, coords: { ...first.coords, accuracy: -1 } };

    expect(await listDeliveredTimes([invalidLocation, second])).toEqual([getTripTime(1)]);
  });
});

describe('openServicesSettings', () => {
  it("opens Android's location page, or the app's page on iOS", async () => {
    await deviceLocation.openServicesSettings();

    expect(
      Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
    ).toHaveBeenCalled();
  });
});

describe('getCurrentPosition', () => {
  afterEach(() => jest.useRealTimers());

  it('converts the location to a position', async () => {
    location.getCurrentPositionAsync.mockResolvedValue(buildLocationAtPickup(5));

    expect(await deviceLocation.getCurrentPosition()).toMatchObject({
      ...PICKUP_COORDINATES,
      recordedAt: getTripTime(5),
      accuracyMeters: 8,
    });
  });

  it('rejects when no location arrives within 20 s', async () => {
    jest.useFakeTimers();
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = deviceLocation.getCurrentPosition();
    jest.advanceTimersByTime(20_000);

    await expect(result).rejects.toThrow('timeoutMs=20000');
  });
});

describe('the location task in a new process with nothing rendered', () => {
  async function relaunchWithRealAdapter() {
    const device = createTestDevice();
    device.services.location = deviceLocation;
    const trip = await startHeadlessTrip({}, device);
    launchRuntime(device);
    return trip;
  }

  it('sends readings that set at_pickup on the server', async () => {
    const { fetchLoad } = await relaunchWithRealAdapter();

    await runDefinedTask({
      data: { locations: [0, 60, 120].map(buildLocationAtPickup) },
      error: null,
    });

    expect((await fetchLoad()).subStatus).toBe('at_pickup');
  });

  it('reports location off when the task fails for a revoked permission', async () => {
    const { fetchLoad } = await relaunchWithRealAdapter();
    await runDefinedTask({ data: { locations: [buildLocationAtPickup(0)] }, error: null });
    mockAccess({ foreground: DENIED });

    await runDefinedTask({ data: null, error: { code: 1, message: 'kCLErrorDenied' } });

    expect((await fetchLoad()).isLocationOff).toBe(true);
  });
});
