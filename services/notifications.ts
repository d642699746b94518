import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationContent {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  /** The load that a tap opens. */
  loadId?: string;
  /** Lists the notification without a sound or a banner. */
  isSilent: boolean;
  /** The system shows it after this delay, even if the app is no longer running. */
  delaySeconds?: number;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Resolves with true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also cancels a delayed notification. */
  dismissNotification(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes the listener. */
  addTapListener(listener: (loadId: string) => void): () => void;
}

const CHANNEL_ID = 'load-updates';

// In the foreground, the default handler shows a banner for a silent notification too.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: !request.content.data?.isSilent,
    shouldPlaySound: !request.content.data?.isSilent,
    shouldShowList: true,
    shouldSetBadge: false,
  }),
});

export const deviceNotifications: NotificationService = {
  hasPermission,
  async requestPermission() {
    // Android 13 shows its permission prompt only for an app that has a channel.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async showNotification({ id, loadId, title, body, isSilent, delaySeconds }) {
    // iOS rejects a notification from an app that lacks the permission.
    if (!(await hasPermission())) return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { isSilent, ...(loadId && { loadId }) },
        sound: !isSilent,
        interruptionLevel: isSilent ? 'passive' : 'active',
      },
      trigger: createTrigger(delaySeconds),
    });
  },
  async dismissNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const loadId = response?.notification.request.content.data?.loadId;
      if (typeof loadId !== 'string') return;
      // The library keeps the last response, and would report it to the next listener too.
      Notifications.clearLastNotificationResponse();
      listener(loadId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

function createTrigger(delaySeconds?: number): Notifications.NotificationTriggerInput {
  const channel = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
  if (!delaySeconds) return channel;
  const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  return { ...channel, type, seconds: delaySeconds };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Load updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
