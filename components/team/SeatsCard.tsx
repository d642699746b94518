import type { Team } from '@dockmile/domain/team';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Row';
import { SeatMeter } from '@/components/plans/SeatMeter';
import { useInviteMember } from '@/hooks/useInvites';

export function SeatsCard({ team }: { team: Team }): ReactElement {
  const inviteMember = useInviteMember();
  return (
    <Card
      onPress={() => router.push('/settings/plan')}
      footer={
        <Button label="Invite a driver" icon="person-add" onPress={() => inviteMember('driver')} />
      }
    >
      <Row>
        <SeatMeter plan={team.plan} seats={team.seats} />
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}
