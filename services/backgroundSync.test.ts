import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { deviceBackgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

it('schedules the defined task at the shortest interval, 15 minutes', async () => {
  deviceBackgroundSync.defineTask(async () => {});
  const [taskName] = TaskManager.defineTask.mock.lastCall;

  await deviceBackgroundSync.scheduleTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Keychain is locked'))],
])('reports the result %s to the system', async (expectedResult, runSync) => {
  deviceBackgroundSync.defineTask(runSync);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(expectedResult);
});
