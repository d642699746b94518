import type { Company } from '@dockmile/domain/company';
import type { Detention } from '@dockmile/domain/detention';
import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { formatAppointment, formatStopTime } from '@dockmile/domain/stopTimeFormat';

import type { MailDraft } from '@/services/mail';

import { formatMinutes, STOP_TIME_SOURCE_LABELS } from './detentionText';

interface DetentionNoticeInput {
  load: Load;
  /** A running clock. */
  detention: Detention;
  company: Pick<Company, 'name'>;
  trackingUrl: string;
}

export function buildDetentionNotice({
  load,
  detention,
  company,
  trackingUrl,
}: DetentionNoticeInput): MailDraft {
  const { stopKind, arrival, freeMinutes, freeTimeEndsAt, hourlyRateCents } = detention;
  const stop = load[stopKind];
  const [loadNumber] = load.referenceNumbers;
  const loadName = loadNumber ? `load ${loadNumber}` : 'your load';
  const freeTimeVerb = detention.billableMinutes > 0 ? 'ended' : 'ends';
  const rateText = hourlyRateCents === null ? '' : ` at ${formatCents(hourlyRateCents)} per hour`;
  return {
    recipients: load.brokerEmail ? [load.brokerEmail] : [],
    subject: `Detention notice: ${loadName} at ${stopKind}`,
    body: [
      'Hello,',
      '',
      `Our truck on ${loadName} is still waiting at the ${stopKind}.`,
      '',
      `Location: ${[stop.facilityName, stop.address].filter(Boolean).join(', ')}`,
      `Appointment: ${formatAppointment(stop)}`,
      `Arrived: ${formatStopTime(arrival.at, stop)} (${STOP_TIME_SOURCE_LABELS[arrival.source]})`,
      `Free time (${formatMinutes(freeMinutes)}) ${freeTimeVerb}: ${formatStopTime(freeTimeEndsAt, stop)}`,
      '',
      `Detention is billed${rateText} from then until the truck leaves. Please confirm by reply.`,
      '',
      `Live tracking: ${trackingUrl}`,
      '',
      'Thank you,',
      company.name,
    ].join('\n'),
  };
}
