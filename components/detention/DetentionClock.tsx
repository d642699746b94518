import { isPositionGap } from '@dockmile/domain/departure';
import { type Detention, isDetentionNoticeDue } from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import type { ReactElement } from 'react';

import { Notice } from '@/components/core/Notice';
import { useMember } from '@/hooks/useSession';

import { DepartureActions } from './DepartureActions';
import { DetentionDetails } from './DetentionDetails';
import { DetentionNoticeButton } from './DetentionNoticeButton';
import { FreeTimeBar } from './FreeTimeBar';

interface DetentionClockProps {
  load: Load;
  detention: Detention;
  now: string;
}

export function DetentionClock({ load, detention, now }: DetentionClockProps): ReactElement {
  const { user } = useMember();
  const { stopKind, departure } = detention;
  const stop = load[stopKind];
  const isBilled = load.invoiceId !== null || load.status === 'paid';
  return (
    <>
      {!departure && <FreeTimeBar detention={detention} />}
      <DetentionDetails detention={detention} stop={stop} />
      {!departure && stop.lastInsideAt !== null && isPositionGap(stop.lastInsideAt, now) && (
        <Notice
          tone="neutral"
          icon="gps-off"
          message={`No location since ${formatStopTime(stop.lastInsideAt, stop)}. The truck may have left.`}
        />
      )}
      {user.role === 'admin' && isDetentionNoticeDue(detention) && (
        <DetentionNoticeButton load={load} detention={detention} />
      )}
      {!isBilled && <DepartureActions load={load} detention={detention} now={now} />}
    </>
  );
}
