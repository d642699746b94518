import type { Invite } from '@dockmile/domain/invite';
import type { Role } from '@dockmile/domain/user';

import { createInvite, revokeInvite } from '@/apis/team';
import { showErrorToast } from '@/lib/errorMessages';
import { showTeamError } from '@/lib/team/showTeamError';
import { createInviteMessage } from '@/lib/team/teamText';
import { confirmAction } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServices } from './useAppRuntime';
import { useMember } from './useSession';
import { useTeamMutation } from './useTeam';

export function useShareInvite(): (invite: Invite) => Promise<void> {
  const { sharing } = useServices();
  const { company } = useMember();
  return (invite) =>
    sharing.shareText(createInviteMessage(invite, company.name)).catch(showErrorToast);
}

/** Returns a function that creates an invite and opens the share sheet, or shows why it cannot. */
export function useInviteMember(): (role: Role) => Promise<void> {
  const { mutateAsync: requestInvite } = useTeamMutation(createInvite);
  const shareInvite = useShareInvite();
  return (role) => requestInvite(role).then(shareInvite, showTeamError);
}

/** Returns a function that revokes an invite after the user confirms. */
export function useRevokeInvite(): (invite: Invite) => Promise<void> {
  const { mutateAsync: revokeCode } = useTeamMutation(revokeInvite);
  return async ({ code }) => {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invite?',
      message: `The code ${code} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeCode(code).then(() => showToast('Invite revoked', 'success'), showErrorToast);
  };
}
