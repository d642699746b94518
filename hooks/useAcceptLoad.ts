import { getLoadLabel, type Load } from '@dockmile/domain/load';
import { router } from 'expo-router';

import { confirmLocationDisclosure } from '@/lib/tracking/locationDisclosure';
import { confirmAction } from '@/store/dialogStore';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';
import { useSharingState } from './useTracking';
import { useSaveChanges } from './useWriteQueue';

/** Returns a function that accepts `load`, opens it, and asks for the permissions of tracking. */
export function useAcceptLoad(load: Load): () => Promise<void> {
  const { haptics } = useServices();
  const { tracker } = useMember();
  const { access } = useSharingState();
  const saveChanges = useSaveChanges();

  return async () => {
    const [activeLoad] = tracker.trackedLoads.listLoads();
    if (activeLoad && !(await confirmSecondLoad(load, activeLoad))) return;
    if (access !== 'always' && !(await confirmLocationDisclosure('Accept and continue'))) return;
    // The write is stored first, so that no answer to a prompt can lose it.
    if (!(await saveChanges(load, { type: 'accept_load' }))) return;
    haptics.playSuccess();
    router.navigate(`/loads/${load.id}/drive`);
    await tracker.sharing.requestPermissions();
  };
}

function confirmSecondLoad(load: Load, activeLoad: Load): Promise<boolean> {
  return confirmAction({
    title: 'Accept another load?',
    message: `Load ${getLoadLabel(activeLoad)} isn't delivered yet. Accepting starts sharing your location for load ${getLoadLabel(load)} too.`,
    confirmLabel: 'Accept now',
  });
}
