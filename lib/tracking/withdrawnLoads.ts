import { getLoadLabel, type Load } from '@dockmile/domain/load';

import type { NotificationService } from '@/services/notifications';

import type { TrackingDependencies } from './dependencies';
import { predictLoad } from './inTransitLoads';

/** The loads among `previousLoads` whose tracking someone else ended before the delivery. */
export function listWithdrawnLoads(
  dependencies: TrackingDependencies,
  previousLoads: Load[],
): Load[] {
  return previousLoads.filter(
    ({ id }) =>
      !dependencies.trackedLoads.findEntry(id) &&
      !predictLoad(dependencies, id)?.deliveredAt &&
      !hasQueuedWithdrawal(dependencies, id),
  );
}

/** A driver whose phone is locked would otherwise keep driving to the stop. */
export function showWithdrawalNotification(
  notifications: NotificationService,
  load: Load,
): Promise<void> {
  return notifications.showNotification({
    id: `load-withdrawn:${load.id}`,
    loadId: load.id,
    title: `Load ${getLoadLabel(load)} was cancelled or reassigned`,
    body: 'Your location is no longer shared for it. Check with dispatch.',
    isSilent: false,
  });
}

/** An owner-operator can cancel or unassign their own load. */
function hasQueuedWithdrawal({ writeQueue }: TrackingDependencies, loadId: string): boolean {
  return writeQueue.storage
    .getLoadItems(loadId)
    .some(({ write }) => write.type === 'cancel_load' || write.type === 'assign_driver');
}
