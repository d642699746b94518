import type { Load, LoadDriver } from '@dockmile/domain/load';
import { router } from 'expo-router';

import { getTeam } from '@/apis/team';
import { listDriverOptions } from '@/lib/loadDetail/driverOptions';
import { showTeamError } from '@/lib/team/showTeamError';
import { chooseOption } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';
import { useUpdateProfile } from './useSettings';
import { useTeam } from './useTeam';
import { useSaveChanges } from './useWriteQueue';

const INVITE_OPTION = { value: 'invite', icon: 'person-add', label: 'Invite a driver' } as const;
const DRIVE_OPTION = {
  value: 'drive',
  icon: 'local-shipping',
  label: 'I also drive',
  description: 'Assigns this load to you, and uses one driver seat',
} as const;

/** Returns a function that asks for a driver, and assigns or reassigns `load` to them. */
export function useAssignDriver(load: Load): () => Promise<void> {
  const { api, user } = useMember();
  const { haptics } = useServices();
  const storedTeam = useTeam().data;
  const saveChanges = useSaveChanges();
  const { mutateAsync: updateProfile } = useUpdateProfile();

  async function saveAssignment(driver: LoadDriver): Promise<void> {
    const previousDriverId = load.driverId;
    if (!(await saveChanges(load, { type: 'assign_driver', driver, previousDriverId }))) return;
    haptics.playSuccess();
    showToast(`Assigned to ${driver.name}`, 'success');
  }

  async function assignToSelf(): Promise<void> {
    try {
      await updateProfile({ hasDriverRole: true });
    } catch (error) {
      return showTeamError(error);
    }
    await saveAssignment(user);
  }

  async function offerToAddDriver(): Promise<void> {
    const choice = await chooseOption({
      title: load.driver ? 'No other drivers' : 'No drivers yet',
      options: user.hasDriverRole ? [INVITE_OPTION] : [INVITE_OPTION, DRIVE_OPTION],
    });
    if (choice === 'invite') router.dismissTo('/drivers');
    if (choice === 'drive') await assignToSelf();
  }

  return async () => {
    const team = storedTeam ?? (await getTeam(api));
    const options = listDriverOptions(team.users, load.driverId);
    if (options.length === 0) return offerToAddDriver();

    const driver = await chooseOption({ title: 'Choose a driver', options });
    if (driver) await saveAssignment(driver);
  };
}
