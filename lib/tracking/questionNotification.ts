import type { ArrivalQuestion } from '@dockmile/domain/arrivalQuestion';
import { getLoadLabel, type Load } from '@dockmile/domain/load';

import type { NotificationService } from '@/services/notifications';

import type { TrackedLoad } from './trackedLoads';

export function formatQuestionTitle({ stopKind, departedAt }: ArrivalQuestion): string {
  return departedAt ? `Were you at the ${stopKind}?` : `Are you at the ${stopKind}?`;
}

export function showQuestionNotification(
  notifications: NotificationService,
  load: Load,
  question: ArrivalQuestion,
): Promise<void> {
  return notifications.showNotification({
    id: getNotificationId(load, question),
    loadId: load.id,
    title: formatQuestionTitle(question),
    body: `Tap to confirm your arrival for load ${getLoadLabel(load)}.`,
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
  return entries.flatMap(({ load, dwell }) =>
    dwell.questions.map((question) => getNotificationId(load, question)),
  );
}

function getNotificationId(load: Load, { stopKind }: ArrivalQuestion): string {
  return `arrival-question:${load.id}:${stopKind}`;
}
