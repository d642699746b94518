import type { BackgroundSyncService } from '@/services/backgroundSync';

export class FakeBackgroundSync implements BackgroundSyncService {
  /** Runs the task, as the system does every 15 minutes or more. */
  runTask: (() => Promise<void>) | null = null;

  defineTask(runSync: () => Promise<void>): void {
    this.runTask = runSync;
  }

  async scheduleTask(): Promise<void> {}
}
