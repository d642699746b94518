import { showErrorToast } from '@/lib/errorMessages';
import { confirmAction } from '@/store/dialogStore';

import { useAppRuntime } from './useAppRuntime';
import { useSessionState } from './useSession';

/** Returns a function that signs out after the user confirms. */
export function useSignOut(): () => Promise<void> {
  const { sessionManager } = useAppRuntime();
  const { member } = useSessionState();

  return async () => {
    const hasUnsentWork = (member?.writeQueue.storage.getItems().length ?? 0) > 0;
    const isConfirmed = await confirmAction({
      title: hasUnsentWork ? 'Sign out with unsent work?' : 'Sign out?',
      message: hasUnsentWork
        ? "Some photos or updates haven't been sent. They stay on this phone, and are sent only when you sign in here again."
        : "You'll need a new email code to sign in again.",
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut().catch(showErrorToast);
  };
}
