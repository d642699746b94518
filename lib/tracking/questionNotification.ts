import { getLoadLabel, type Load } from '@dockmile/domain/load';
import type { StopKind } from '@dockmile/domain/stop';

import type { NotificationService } from '@/services/notifications';

import type { TrackedLoad } from './trackedLoads';

export function formatQuestionTitle(stopKind: StopKind): string {
  return `Are you at the ${stopKind}?`;
}

export function showQuestionNotification(
  notifications: NotificationService,
  load: Load,
  stopKind: StopKind,
): Promise<void> {
  return notifications.showNotification({
    id: getNotificationId(load.id),
    title: formatQuestionTitle(stopKind),
    body: `Open Dockmile to confirm your arrival for load ${getLoadLabel(load)}.`,
    isSilent: false,
  });
}

/** Dismisses the notification of each question that `previousEntries` has and `entries` lacks. */
export function dismissClosedQuestions(
  notifications: NotificationService,
  previousEntries: TrackedLoad[],
  entries: TrackedLoad[],
): void {
  const openIds = listNotificationIds(entries);
  for (const id of listNotificationIds(previousEntries)) {
    if (!openIds.includes(id)) notifications.dismissNotification(id).catch(console.warn);
  }
}

function listNotificationIds(entries: TrackedLoad[]): string[] {
  return entries
    .filter(({ dwell }) => dwell.question)
    .map(({ load }) => getNotificationId(load.id));
}

function getNotificationId(loadId: string): string {
  return `arrival-question:${loadId}`;
}
