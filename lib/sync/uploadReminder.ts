import { Mutex } from 'async-mutex';

import type { LocalNotification, NotificationService } from '@/services/notifications';

import type { QueueItem } from './queueItem';
import type { QueueStorage } from './queueStorage';

const REMINDER: LocalNotification = {
  id: 'pod-upload',
  title: 'POD not uploaded yet',
  body: 'Open Dockmile when you have signal to finish sending it.',
  isSilent: true,
};

/**
 * Lists a notification while a POD is queued. Delivery ends the location task, and the system can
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
    mutex
      .runExclusive(() =>
        isPodQueued
          ? notifications.showNotification(REMINDER)
          : notifications.dismissNotification(REMINDER.id),
      )
      .catch(console.warn);
  });
}

function hasPodItem(items: QueueItem[]): boolean {
  return items.some(({ write }) => write.type === 'add_document' && write.input.type === 'pod');
}
