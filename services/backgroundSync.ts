import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundSyncService {
  /** Call synchronously at start-up: the system unregisters a task that fires while undefined. */
  defineTask(runSync: () => Promise<void>): void;
  scheduleTask(): Promise<void>;
}

const TASK_NAME = 'flush-write-queue';
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundSync: BackgroundSyncService = {
  defineTask(runSync) {
    TaskManager.defineTask(TASK_NAME, () =>
      runSync().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  scheduleTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
