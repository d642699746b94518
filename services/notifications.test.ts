import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;
const QUESTION = {
  id: 'question',
  loadId: 'load-1',
  title: 'Title',
  body: 'Body',
  isSilent: false,
};

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
});

it('shows a notification at once under its own id', async () => {
  await deviceNotifications.showNotification(QUESTION);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'question',
    content: expect.objectContaining({ title: 'Title', body: 'Body', sound: true }),
    trigger: Platform.OS === 'android' ? { channelId: 'load-updates' } : null,
  });
});

it('schedules a delayed notification with a time interval', async () => {
  await deviceNotifications.showNotification({ ...QUESTION, delaySeconds: 1800 });

  const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toMatchObject({ type: 'timeInterval', seconds: 1800 });
});

it('shows nothing without the permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await deviceNotifications.showNotification(QUESTION);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  [true, false],
  [false, true],
])(
  'with isSilent=%s, sets shouldShowBanner=%s in the foreground',
  async (isSilent, shouldShowBanner) => {
    await deviceNotifications.showNotification({ ...QUESTION, isSilent });
    const [request] = notifications.scheduleNotificationAsync.mock.lastCall;

    expect(await handleNotification({ request })).toMatchObject({
      shouldShowBanner,
      shouldShowList: true,
    });
  },
);

it('creates a channel for the permission prompt only on Android', async () => {
  await deviceNotifications.requestPermission();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

it('resolves with false when the permission is refused', async () => {
  expect(await deviceNotifications.requestPermission()).toBe(false);
});

it('dismisses a notification by its id', async () => {
  await deviceNotifications.dismissNotification('question');

  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('question');
});

it('cancels a delayed notification when it is dismissed', async () => {
  await deviceNotifications.dismissNotification('question');

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('question');
});

describe('addTapListener', () => {
  async function createTapResponse() {
    await deviceNotifications.showNotification(QUESTION);
    const [request] = notifications.scheduleNotificationAsync.mock.lastCall;
    return { notification: { request } };
  }

  it('reports the load of a tapped notification', async () => {
    const listener = jest.fn();
    deviceNotifications.addTapListener(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(await createTapResponse());

    expect(listener.mock.calls).toEqual([['load-1']]);
  });

  it('reports and clears the tap that launched the app', async () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(await createTapResponse());
    const listener = jest.fn();

    deviceNotifications.addTapListener(listener);

    expect(listener).toHaveBeenCalledWith('load-1');
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
