import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { useInviteMember } from '@/hooks/useInvites';
import { confirmAction } from '@/store/dialogStore';

export function InviteDispatcherRow(): ReactElement {
  const inviteMember = useInviteMember();

  async function inviteDispatcher(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Invite a dispatcher?',
      message:
        'A dispatcher can do everything you can: see rates and revenue, send invoices, change settings and deactivate anyone, including you.',
      confirmLabel: 'Create invite',
    });
    if (isConfirmed) await inviteMember('admin');
  }

  return (
    <ListRow
      icon="person-add"
      label="Invite a dispatcher"
      description="Uses no driver seat"
      onPress={inviteDispatcher}
    />
  );
}
