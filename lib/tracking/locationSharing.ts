import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { LocationAccess } from '@/services/location';

import type { TrackingDependencies, TrackingServices } from './dependencies';
import { canReadLocation } from './locationAccess';

const NOTICE_ID = 'location-sharing';
const NOTICE_BODY = 'Sharing stops when you deliver.';

export interface SharingState {
  /** Null until the first check. */
  access: LocationAccess | null;
  /** The title of the persistent notice. Null while no location is shared. */
  noticeTitle: string | null;
  hasFailed: boolean;
}

export function formatNoticeTitle(loads: Load[]): string {
  const noun = loads.length === 1 ? 'load' : 'loads';
  return `Sharing location for ${noun} ${loads.map(getLoadLabel).sort().join(', ')}`;
}

export async function stopLocationUpdates(services: TrackingServices): Promise<void> {
  await services.location.stopUpdates();
  await services.notifications.dismissNotification(NOTICE_ID);
}

/** Keeps the device's location updates and the persistent notice in step with the tracked loads. */
export class LocationSharing {
  readonly store = createStore<SharingState>(() => ({
    access: null,
    noticeTitle: null,
    hasFailed: false,
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: TrackingDependencies) {}

  /**
   * Rechecks the access, and then starts or stops updates. It repeats a start, because a registered
   * task may not be receiving readings. Never rejects.
   */
  refreshUpdates(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        this.store.setState({ noticeTitle: await this.startOrStopUpdates(), hasFailed: false });
      } catch {
        // Android refuses a start from the background. The next foregrounding repeats it.
        this.store.setState({ noticeTitle: null, hasFailed: true });
      }
    });
  }

  /** Resolves once every start and stop requested so far has finished. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  /** For a change of access that can happen without a foregrounding. Never rejects. */
  async refreshIfAccessChanged(): Promise<void> {
    await this.waitUntilIdle();
    const access = await this.dependencies.services.location.getAccess().catch(() => null);
    if (access !== this.store.getState().access) await this.refreshUpdates();
  }

  /** Shows the system's prompts, and then shares as much as the answers allow. */
  async requestPermissions(): Promise<void> {
    const { location, notifications } = this.dependencies.services;
    try {
      if (!(await location.requestForegroundPermission())) return;
      // Android's background prompt is a Settings page, from which the driver may not return.
      await this.refreshUpdates();
      await location.requestBackgroundPermission();
      await notifications.requestPermission();
    } finally {
      await this.refreshUpdates();
    }
  }

  /** Resolves with the title of the notice, or with null when no location is shared. */
  private async startOrStopUpdates(): Promise<string | null> {
    const { services, trackedLoads } = this.dependencies;
    const access = await services.location.getAccess();
    this.store.setState({ access });
    const loads = trackedLoads.listLoads();
    if (loads.length === 0) {
      await stopLocationUpdates(services);
      return null;
    }

    // The access is undetermined while the first prompt is open, and on a driver's second device.
    if (access !== 'undetermined') await this.reportStatus(loads, !canReadLocation(access));
    if (!canReadLocation(access)) {
      // The task stays registered, so that readings resume when location is turned on again.
      await services.notifications.dismissNotification(NOTICE_ID);
      return null;
    }

    const notice = { title: formatNoticeTitle(loads), body: NOTICE_BODY };
    await services.location.startUpdates(notice);
    if (Platform.OS === 'ios') {
      await services.notifications
        .showNotification({ ...notice, id: NOTICE_ID, isSilent: true })
        .catch(console.warn);
    }
    return notice.title;
  }

  private async reportStatus(loads: Load[], isLocationOff: boolean): Promise<void> {
    for (const load of loads.filter((other) => other.isLocationOff !== isLocationOff)) {
      await this.dependencies.writeQueue.enqueueWrites(load, [
        { type: 'set_location_status', isLocationOff },
      ]);
    }
  }
}
