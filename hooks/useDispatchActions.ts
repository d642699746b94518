import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { router } from 'expo-router';

import { listMenuOptions, listStatusOptions, type LoadMenuAction } from '@/lib/loadDetail/loadMenu';
import { goBack } from '@/lib/navigation';
import { chooseOption, confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServices } from './useAppRuntime';
import { useAssignDriver } from './useAssignDriver';
import { useMember } from './useSession';
import { useTrackingLink } from './useTrackingLink';
import { useSaveChanges } from './useWriteQueue';

/** An action that needs a connection rejects with ApiError or NetworkError. */
export interface DispatchActions {
  assignDriver: () => Promise<void>;
  shareTrackingLink: () => Promise<void>;
  confirmRevokeLink: () => Promise<void>;
  openMenu: () => Promise<void>;
}

/** What an admin can do with a load, apart from billing and documents. */
export function useDispatchActions(load: Load): DispatchActions {
  const { company, user } = useMember();
  const { sharing } = useServices();
  const saveChanges = useSaveChanges();
  const assignDriver = useAssignDriver(load);
  const { getTrackingUrl, revokeTrackingLink } = useTrackingLink(load);

  async function shareTrackingLink(): Promise<void> {
    const url = await getTrackingUrl();
    const [loadNumber] = load.referenceNumbers;
    const subject = loadNumber ? `load ${loadNumber}` : 'your load';
    await sharing.shareText(`Track ${subject} with ${company.name}: ${url}`);
  }

  async function confirmRevokeLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke the tracking link?',
      message: 'Anyone who opens it will see "Link expired". You can share a new link afterward.',
      confirmLabel: 'Revoke link',
      cancelLabel: 'Keep link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeTrackingLink();
    showToast('Tracking link revoked', 'success');
  }

  async function updateStatus(): Promise<void> {
    const subStatus = await chooseOption({
      title: 'Update status',
      message: "Use this when GPS missed a step. A status can't be moved back.",
      options: listStatusOptions(load),
    });
    if (subStatus === 'delivered') router.navigate(`/loads/${load.id}/pod`);
    else if (subStatus) await saveChanges(load, { type: 'set_sub_status', input: { subStatus } });
  }

  function appendDriverNote(message: string): string {
    if (!load.driver || load.driver.id === user.id) return message;
    return `${message}\n\n${load.driver.name} gets an email. Call them if they are on the road.`;
  }

  async function confirmUnassign(): Promise<void> {
    const effect =
      load.status === 'in_transit'
        ? 'The load goes back to New. Tracking stops, and its arrival and departure times are cleared.'
        : 'The load goes back to New.';
    const isConfirmed = await confirmAction({
      title: 'Unassign the driver?',
      message: appendDriverNote(effect),
      confirmLabel: 'Unassign',
      cancelLabel: 'Keep driver',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveChanges(load, {
      type: 'assign_driver',
      driver: null,
      previousDriverId: load.driverId,
    });
  }

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Cancel this load?',
      message: appendDriverNote(
        "It moves to Cancelled, and any tracking link stops working. This can't be undone.",
      ),
      confirmLabel: 'Cancel load',
      cancelLabel: 'Keep load',
      isDestructive: true,
    });
    if (isConfirmed) await saveChanges(load, { type: 'cancel_load' });
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this load?',
      message: "The load and its documents are removed. This can't be undone.",
      confirmLabel: 'Delete load',
      cancelLabel: 'Keep load',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from showing that its load is gone.
    goBack();
    if (await saveChanges(load, { type: 'delete_load' })) showToast('Load deleted', 'success');
  }

  const handlerByAction: Record<LoadMenuAction, () => Promise<void> | void> = {
    edit: () => router.navigate(`/loads/${load.id}/edit`),
    update_status: updateStatus,
    reassign: assignDriver,
    unassign: confirmUnassign,
    share_link: shareTrackingLink,
    revoke_link: confirmRevokeLink,
    cancel: confirmCancel,
    delete: confirmDelete,
  };

  async function openMenu(): Promise<void> {
    const action = await chooseOption({
      title: `Load ${getLoadLabel(load)}`,
      options: listMenuOptions(load, new Date().toISOString()),
    });
    if (action) await handlerByAction[action]();
  }

  return { assignDriver, shareTrackingLink, confirmRevokeLink, openMenu };
}
