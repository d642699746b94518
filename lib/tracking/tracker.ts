import { removeQuestion } from '@dockmile/domain/arrivalQuestion';
import type { Load } from '@dockmile/domain/load';
import { type Position, sortByRecordedAt } from '@dockmile/domain/position';
import type { StopKind } from '@dockmile/domain/stop';
import { calculateElapsedMs, MINUTE_MS } from '@dockmile/domain/time';
import { Mutex } from 'async-mutex';

import type { TrackingDependencies } from './dependencies';
import { listInTransitLoads } from './inTransitLoads';
import { canReadLocation } from './locationAccess';
import { formatNoticeTitle, LocationSharing } from './locationSharing';
import { dismissClosedQuestions } from './questionNotification';
import { recordReading } from './recordReading';
import type { TrackedLoads } from './trackedLoads';
import { listWithdrawnLoads, showWithdrawalNotification } from './withdrawnLoads';

// Android ends a location task after 15 s.
const SEND_TIMEOUT_MS = 10_000;
const MAX_FRESH_READING_AGE_MS = MINUTE_MS;
const MAX_YARD_SPEED_MPS = 5;

/** Tracks one user's in-transit loads. It follows the cache and the write queue, not a screen. */
export class Tracker {
  readonly sharing: LocationSharing;
  readonly trackedLoads: TrackedLoads;
  private readonly mutex = new Mutex();
  private unsubscribeFunctions: (() => void)[] = [];
  private sharedLoadsKey: string | null = null;

  constructor(private readonly dependencies: TrackingDependencies) {
    this.sharing = new LocationSharing(dependencies);
    this.trackedLoads = dependencies.trackedLoads;
  }

  startTracking(): void {
    const { queryClient, writeQueue, services } = this.dependencies;
    this.unsubscribeFunctions = [
      writeQueue.storage.store.subscribe(() => this.updateLoads()),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') this.updateLoads();
      }),
      this.trackedLoads.store.subscribe((state, previousState) =>
        dismissClosedQuestions(services.notifications, previousState.entries, state.entries),
      ),
    ];
    this.updateLoads();
  }

  /** Stops location updates and deletes the tracking state. Queued positions stay. */
  async stopTracking(): Promise<void> {
    this.trackedLoads.setLoads([]);
    this.removeListeners();
    await Promise.all([this.sharing.refreshUpdates(), this.trackedLoads.saveEntries()]);
  }

  removeListeners(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  /** The body of the location task: it stores first, and then sends for a limited time. */
  async handleReadings(readings: Position[]): Promise<void> {
    const recordedCount = await this.mutex.runExclusive(() => this.recordReadings(readings));
    // Readings without a tracked load mean that an earlier stop failed.
    if (this.trackedLoads.listLoads().length === 0) return this.sharing.refreshUpdates();

    const hasTaskFailed = readings.length === 0;
    if (hasTaskFailed || !canReadLocation(this.sharing.store.getState().access)) {
      await this.sharing.refreshIfAccessChanged();
    }
    if (hasTaskFailed || recordedCount > 0) {
      await waitWithTimeout(this.dependencies.writeQueue.sender.flushAll(), SEND_TIMEOUT_MS);
    }
  }

  /** Returns the latest accurate reading, unless it is too old or too fast to be at a stop. */
  findArrivalPosition(loadId: string): Position | undefined {
    const reading = this.trackedLoads.findEntry(loadId)?.previousReading;
    if (!reading || (reading.speedMps ?? 0) > MAX_YARD_SPEED_MPS) return undefined;
    const ageMs = calculateElapsedMs(reading.recordedAt, new Date().toISOString());
    return ageMs <= MAX_FRESH_READING_AGE_MS ? reading : undefined;
  }

  dismissQuestion(loadId: string, stopKind: StopKind): Promise<void> {
    this.trackedLoads.updateEntry(loadId, ({ dwell }) => ({
      dwell: removeQuestion(dwell, stopKind),
    }));
    return this.trackedLoads.saveEntries();
  }

  private async recordReadings(readings: Position[]): Promise<number> {
    let recordedCount = 0;
    for (const reading of sortByRecordedAt(readings)) {
      for (const { id } of this.trackedLoads.listLoads()) {
        recordedCount += await recordReading(this.dependencies, id, reading);
      }
    }
    return recordedCount;
  }

  private updateLoads(): void {
    const previousLoads = this.trackedLoads.listLoads();
    const loads = listInTransitLoads(this.dependencies);
    this.trackedLoads.setLoads(loads);

    const sharedLoadsKey = [formatNoticeTitle(loads), ...loads.map(({ id }) => id)].join();
    if (sharedLoadsKey === this.sharedLoadsKey) return;
    this.sharedLoadsKey = sharedLoadsKey;
    this.trackedLoads.saveEntries().catch(console.warn);
    this.refreshSharing(listWithdrawnLoads(this.dependencies, previousLoads)).catch(console.warn);
  }

  private async refreshSharing(withdrawnLoads: Load[]): Promise<void> {
    await this.sharing.refreshUpdates();
    // A list response that predates an accept removes its load until LoadCache corrects the list.
    for (const load of withdrawnLoads.filter(({ id }) => !this.trackedLoads.findEntry(id))) {
      await showWithdrawalNotification(this.dependencies.services.notifications, load);
    }
  }
}

/** Resolves when `promise` does, or after `timeoutMs`. The work behind `promise` continues. */
async function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
