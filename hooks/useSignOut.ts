import { showErrorToast } from '@/lib/errorMessages';
import { confirmAction } from '@/store/dialogStore';

import { useAppRuntime } from './useAppRuntime';
import { useSessionState } from './useSession';

/** Returns a function that signs out after the user confirms. */
export function useSignOut(): () => Promise<void> {
  const { sessionManager } = useAppRuntime();
  const { member } = useSessionState();

  async function countUnsentWork(): Promise<number> {
    if (!member) return 0;
    // Unreadable storage must not prevent signing out.
    const drafts = await member.podDrafts.listDrafts().catch(() => []);
    return member.writeQueue.storage.getItems().length + drafts.length;
  }

  return async () => {
    const hasUnsentWork = (await countUnsentWork()) > 0;
    const isSharingLocation = Boolean(member?.tracker.sharing.store.getState().noticeTitle);
    const message = hasUnsentWork
      ? "Some photos or updates haven't been sent. They stay on this phone, and are sent only when you sign in here again."
      : "You'll need a new email code to sign in again.";
    const isConfirmed = await confirmAction({
      title: hasUnsentWork ? 'Sign out with unsent work?' : 'Sign out?',
      message: isSharingLocation
        ? `Location sharing stops, so your load's status and ETA won't update.\n\n${message}`
        : message,
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut().catch(showErrorToast);
  };
}
