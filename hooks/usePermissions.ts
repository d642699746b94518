import { useQuery } from '@tanstack/react-query';

import { confirmLocationDisclosure } from '@/lib/tracking/locationDisclosure';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';
import { useSharingState } from './useTracking';

/** Returns a function that opens the prompt or the Settings page where location access changes. */
export function useChangeLocationAccess(): () => Promise<void> {
  const { location, system } = useServices();
  const { tracker } = useMember();
  const { access } = useSharingState();

  return async () => {
    if (access === 'services_off') return location.openServicesSettings();
    if (access !== 'undetermined') return system.openAppSettings();
    if (await confirmLocationDisclosure('Continue')) await tracker.sharing.requestPermissions();
  };
}

interface NotificationPermission {
  isAllowed: boolean | undefined;
  changePermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, system } = useServices();
  // Queries refetch on foregrounding, which covers a return from Settings.
  const { data: isAllowed, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
  });

  async function changePermission(): Promise<void> {
    if (!isAllowed && (await notifications.requestPermission())) await refetch();
    else await system.openAppSettings();
  }

  return { isAllowed, changePermission };
}
