import { Mutex } from 'async-mutex';

import type { LocalNotification, NotificationService } from '@/services/notifications';

import type { QueueItem } from './queueItem';
import type { QueueStorage } from './queueStorage';

const BODY = 'Open Dockmile when you have signal to finish sending it.';
const REMINDERS: LocalNotification[] = [
  { id: 'pod-upload', title: 'POD not uploaded yet', body: BODY, isSilent: true },
  {
    id: 'pod-upload-delayed',
    title: 'A POD is still on this phone',
    body: BODY,
    isSilent: false,
    delaySeconds: 30 * 60,
  },
];

/**
 * Notifies the driver while a POD is queued. Delivery ends the location task, and the system can
 * delay the background task for hours, so a locked phone may not upload until the app is opened.
 */
export function startUploadReminder(
  storage: QueueStorage,
  notifications: NotificationService,
): void {
  const mutex = new Mutex();
  let wasPodQueued = hasPodItem(storage.getItems());
  storage.store.subscribe(({ items }) => {
    const isPodQueued = hasPodItem(items);
    if (isPodQueued === wasPodQueued) return;
    wasPodQueued = isPodQueued;
    mutex.runExclusive(() => updateReminders(notifications, isPodQueued)).catch(console.warn);
  });
}

async function updateReminders(
  notifications: NotificationService,
  isPodQueued: boolean,
): Promise<void> {
  for (const reminder of REMINDERS) {
    if (isPodQueued) await notifications.showNotification(reminder);
    else await notifications.dismissNotification(reminder.id);
  }
}

function hasPodItem(items: QueueItem[]): boolean {
  return items.some(({ write }) => write.type === 'add_document' && write.input.type === 'pod');
}
