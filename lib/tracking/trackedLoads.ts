import {
  type DwellState,
  INITIAL_DWELL_STATE,
  removeObsoleteQuestions,
} from '@dockmile/domain/arrivalQuestion';
import type { Load } from '@dockmile/domain/load';
import type { RecordingState } from '@dockmile/domain/positionRecording';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

export interface TrackedLoad extends RecordingState {
  load: Load;
  dwell: DwellState;
}

/** What tracking remembers about each of one user's in-transit loads, in memory and in storage. */
export class TrackedLoads {
  readonly store: StoreApi<{ entries: TrackedLoad[] }>;
  private readonly mutex = new Mutex();

  static async open(storage: KeyValueStorage, userId: string): Promise<TrackedLoads> {
    const key = `tracking:${userId}`;
    // The cache supplies the loads again, so an unreadable value must not keep the app from starting.
    const entries = await storage.getValue<TrackedLoad[]>(key).catch(() => null);
    return new TrackedLoads(storage, key, entries ?? []);
  }

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    entries: TrackedLoad[],
  ) {
    this.store = createStore(() => ({ entries }));
  }

  listLoads(): Load[] {
    return this.store.getState().entries.map(({ load }) => load);
  }

  findEntry(loadId: string): TrackedLoad | undefined {
    return this.store.getState().entries.find(({ load }) => load.id === loadId);
  }

  /** Tracks exactly `loads`, and keeps the state of those that are already tracked. */
  setLoads(loads: Load[]): void {
    const entries = loads.map((load) => {
      const entry = this.findEntry(load.id);
      if (!entry) return { load, previousReading: null, dwell: INITIAL_DWELL_STATE };
      return { ...entry, load, dwell: removeObsoleteQuestions(entry.dwell, load) };
    });
    this.store.setState({ entries });
  }

  updateEntry(loadId: string, getChanges: (entry: TrackedLoad) => Partial<TrackedLoad>): void {
    this.store.setState(({ entries }) => ({
      entries: entries.map((entry) =>
        entry.load.id === loadId ? { ...entry, ...getChanges(entry) } : entry,
      ),
    }));
  }

  saveEntries(): Promise<void> {
    return this.mutex.runExclusive(() => {
      const { entries } = this.store.getState();
      if (entries.length === 0) return this.storage.removeValues([this.key]);
      return this.storage.setValues({ [this.key]: entries });
    });
  }
}
