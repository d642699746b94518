import type { Load } from '@dockmile/domain/load';
import type { ReactElement } from 'react';

import { DetailRow } from '@/components/core/DetailRow';
import { Notice } from '@/components/core/Notice';
import { formatMinutes } from '@/lib/detention/detentionText';
import { formatOptionalCents } from '@/lib/loadForm/formValues';

export function LockedBillingTerms({ load }: { load: Load }): ReactElement {
  const { rateCents, detentionFreeMinutes, detentionHourlyRateCents } = load;
  const instruction =
    load.status === 'paid'
      ? 'This load is paid. Undo the payment'
      : 'This load is invoiced. Void the invoice';
  return (
    <>
      <DetailRow label="Rate" value={formatOptionalCents(rateCents)} />
      {detentionFreeMinutes !== null && (
        <DetailRow label="Detention free time" value={formatMinutes(detentionFreeMinutes)} />
      )}
      {detentionHourlyRateCents !== null && (
        <DetailRow
          label="Detention hourly rate"
          value={formatOptionalCents(detentionHourlyRateCents)}
        />
      )}
      <Notice
        tone="neutral"
        icon="lock-outline"
        message={`${instruction} to change the rate or detention terms.`}
      />
    </>
  );
}
