import type { Position } from '@dockmile/domain/position';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationContent } from './notifications';

/** How much of the phone's location the app can read, from least to most. */
export type LocationAccess =
  'services_off' | 'denied' | 'undetermined' | 'approximate' | 'foreground' | 'always';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Resolves with true when the permission is granted. */
  requestForegroundPermission(): Promise<boolean>;
  requestBackgroundPermission(): Promise<boolean>;
  /** Opens the phone-wide location switch. iOS lets an app open only its own Settings page. */
  openServicesSettings(): Promise<void>;
  /** Rejects without the foreground permission, or when no position arrives within 20 s. */
  getCurrentPosition(): Promise<Position>;
  /**
   * Call synchronously at start-up: the system unregisters a task that fires while undefined.
   * `readings` is empty when the system reports an error, such as a revoked permission.
   */
  defineTask(handleReadings: (readings: Position[]) => Promise<void>): void;
  /** Android shows `notice` for its foreground service, and rejects a start from the background. */
  startUpdates(notice: NotificationContent): Promise<void>;
  stopUpdates(): Promise<void>;
}

const TASK_NAME = 'record-positions';
const READING_INTERVAL_MS = 15_000;
// A jump from 300 m to 500 m within this interval still exceeds the geofence's plausible speed.
const MIN_READING_INTERVAL_MS = 5000;
const CURRENT_POSITION_TIMEOUT_MS = 20_000;

export const deviceLocation: LocationService = {
  getAccess,
  requestForegroundPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).granted,
  requestBackgroundPermission: async () =>
    (await Location.requestBackgroundPermissionsAsync()).granted,
  openServicesSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  getCurrentPosition,
  defineTask,
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      // With any distance filter a parked truck reports nothing, so its dwell never completes.
      distanceInterval: 0,
      timeInterval: READING_INTERVAL_MS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),
  async stopUpdates() {
    // Both platforms reject a stop for a task that is not registered.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

async function getAccess(): Promise<LocationAccess> {
  // iOS reports every app's permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!granted) return 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

function defineTask(handleReadings: (readings: Position[]) => Promise<void>): void {
  let lastTimestampMs = 0;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async (task) => {
    if (task.error) return handleReadings([]);
    const readings: Position[] = [];
    for (const location of task.data.locations.filter(hasValidCoordinates)) {
      // iOS ignores timeInterval, and can report every second.
      if (Math.abs(location.timestamp - lastTimestampMs) < MIN_READING_INTERVAL_MS) continue;
      lastTimestampMs = location.timestamp;
      readings.push(convertToPosition(location));
    }
    if (readings.length > 0) await handleReadings(readings);
  });
}

/** iOS marks invalid coordinates with a negative accuracy. */
function hasValidCoordinates({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

function getCurrentPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    // getCurrentPositionAsync has no timeout option, and a fix can take minutes indoors.
    const timer = setTimeout(
      () => reject(new Error(`No position arrived: timeoutMs=${CURRENT_POSITION_TIMEOUT_MS}`)),
      CURRENT_POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then((location) => resolve(convertToPosition(location)), reject)
      .finally(() => clearTimeout(timer));
  });
}

function convertToPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    recordedAt: new Date(timestamp).toISOString(),
    speedMps: coords.speed,
    heading: coords.heading,
    accuracyMeters: coords.accuracy,
  };
}
