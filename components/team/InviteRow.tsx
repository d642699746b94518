import type { Invite } from '@dockmile/domain/invite';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { useRevokeInvite, useShareInvite } from '@/hooks/useInvites';
import { formatFullDate } from '@/lib/formatDates';
import { ROLE_LABELS } from '@/lib/team/teamText';

export function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const shareInvite = useShareInvite();
  const revokeInvite = useRevokeInvite();
  return (
    <ListRow
      icon="share"
      label={invite.code}
      description={`${ROLE_LABELS[invite.role]} · tap to share\nExpires ${formatFullDate(invite.expiresAt)}`}
      onPress={() => shareInvite(invite)}
      accessory={
        <IconButton
          icon="delete-outline"
          color="error"
          label={`Revoke invite ${invite.code}`}
          onPress={() => revokeInvite(invite)}
        />
      }
    />
  );
}
