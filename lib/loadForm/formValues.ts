import type { Load } from '@dockmile/domain/load';
import { formatCents } from '@dockmile/domain/money';
import { getGeofenceCenter, type Stop } from '@dockmile/domain/stop';

import { formatFreeHours } from '../freeHours';
import type { LoadFormValues, StopValues } from './formSchema';

const EMPTY_STOP_VALUES: StopValues = {
  facilityName: '',
  address: '',
  pin: null,
  localDate: '',
  localStartTime: '',
  localEndTime: '',
};

export const EMPTY_FORM_VALUES: LoadFormValues = {
  brokerName: '',
  brokerEmail: '',
  referenceNumbers: '',
  rateCents: '',
  pickup: EMPTY_STOP_VALUES,
  delivery: EMPTY_STOP_VALUES,
  detentionFreeMinutes: '',
  detentionHourlyRateCents: '',
};

export function createFormValues(load: Load): LoadFormValues {
  return {
    brokerName: load.brokerName,
    brokerEmail: load.brokerEmail ?? '',
    referenceNumbers: load.referenceNumbers.join(', '),
    rateCents: formatOptionalCents(load.rateCents),
    pickup: createStopValues(load.pickup),
    delivery: createStopValues(load.delivery),
    detentionFreeMinutes:
      load.detentionFreeMinutes === null ? '' : formatFreeHours(load.detentionFreeMinutes),
    detentionHourlyRateCents: formatOptionalCents(load.detentionHourlyRateCents),
  };
}

export function formatOptionalCents(amountCents: number | null): string {
  return amountCents === null ? '' : formatCents(amountCents);
}

function createStopValues(stop: Stop): StopValues {
  const coordinates = getGeofenceCenter(stop);
  return {
    facilityName: stop.facilityName ?? '',
    address: stop.address,
    pin: coordinates && { ...coordinates, address: stop.address },
    localDate: stop.localDate ?? '',
    localStartTime: stop.localStartTime ?? '',
    localEndTime: stop.localEndTime ?? '',
  };
}
