import type { Team, TeamMember } from '@dockmile/domain/team';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { ListSection } from '@/components/core/ListSection';

import { InviteDispatcherRow } from './InviteDispatcherRow';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';
import { SeatsCard } from './SeatsCard';

export function TeamSections({ team }: { team: Team }): ReactElement {
  const drivers = team.users.filter((user) => user.active && user.hasDriverRole);
  const dispatchers = team.users.filter((user) => user.active && !user.hasDriverRole);
  const inactiveMembers = team.users.filter((user) => !user.active);
  return (
    <>
      <SeatsCard team={team} />
      {team.openInvites.length > 0 && (
        <ListSection title="Open invites">
          {team.openInvites.map((invite) => (
            <InviteRow key={invite.code} invite={invite} />
          ))}
        </ListSection>
      )}
      <ListSection title="Drivers">
        {drivers.map(renderMemberRow)}
        {drivers.length === 0 && (
          <ListRow
            icon="local-shipping"
            tone="neutral"
            label="No drivers yet"
            description='Invite one, or turn on "I also drive" in Settings.'
          />
        )}
      </ListSection>
      <ListSection title="Dispatchers">
        {dispatchers.map(renderMemberRow)}
        <InviteDispatcherRow />
      </ListSection>
      {inactiveMembers.length > 0 && (
        <ListSection title="Deactivated">{inactiveMembers.map(renderMemberRow)}</ListSection>
      )}
    </>
  );
}

function renderMemberRow(member: TeamMember): ReactElement {
  return <MemberRow key={member.id} member={member} />;
}
