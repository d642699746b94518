import { getLoadLabel } from '@dockmile/domain/load';
import type { ActiveLoadSummary, TeamMember } from '@dockmile/domain/team';
import { router } from 'expo-router';

import { deactivateMember, reactivateMember } from '@/apis/team';
import { showTeamError } from '@/lib/team/showTeamError';
import { chooseOption, confirmAction, type OptionRequest } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useMember } from './useSession';
import { useTeamMutation } from './useTeam';

type MenuOptions = OptionRequest<() => unknown>['options'];

/** Returns a function that offers the actions on `member`, and runs the chosen one. */
export function useMemberMenu(member: TeamMember, onEdit: () => void): () => Promise<void> {
  const { user } = useMember();
  const deactivation = useTeamMutation(deactivateMember);
  const reactivation = useTeamMutation(reactivateMember);

  async function handleDeactivate(): Promise<void> {
    if (member.currentLoad) return offerActiveLoad(member.name, member.currentLoad);
    const isConfirmed = await confirmAction({
      title: `Deactivate ${member.name}?`,
      message:
        "They'll be signed out and can't send any photos still on their phone, so check that their last POD has arrived. Their past loads stay, and you can reactivate them later.",
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deactivation.mutateAsync(member.id);
    showToast(`${member.name} was deactivated.`, 'success');
  }

  async function handleReactivate(): Promise<void> {
    await reactivation.mutateAsync(member.id);
    showToast(`${member.name} can sign in again.`, 'success');
  }

  function listOptions(): MenuOptions {
    if (!member.active)
      return [{ value: handleReactivate, label: 'Reactivate', icon: 'how-to-reg' }];
    const options: MenuOptions = [];
    const { currentLoad } = member;
    if (currentLoad) {
      options.push({
        value: () => router.push(`/loads/${currentLoad.id}`),
        label: 'Open current load',
        description: getLoadLabel(currentLoad),
        icon: 'local-shipping',
      });
    }
    const editLabel = member.hasDriverRole ? 'Edit truck and phone' : 'Edit phone';
    options.push({ value: onEdit, label: editLabel, icon: 'edit' });
    if (member.id !== user.id) {
      options.push({
        value: handleDeactivate,
        label: 'Deactivate',
        icon: 'person-off',
        isDestructive: true,
      });
    }
    return options;
  }

  return async () => {
    const runAction = await chooseOption({
      title: member.name,
      message: member.email,
      options: listOptions(),
    });
    try {
      await runAction?.();
    } catch (error) {
      await showTeamError(error);
    }
  };
}

async function offerActiveLoad(driverName: string, load: ActiveLoadSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'This driver has an active load',
    message: `Deliver or unassign load ${getLoadLabel(load)} before you deactivate ${driverName}.`,
    confirmLabel: 'Open load',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) router.push(`/loads/${load.id}`);
}
