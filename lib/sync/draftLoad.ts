import { INITIAL_GEOFENCE_STATE, type Load } from '@dockmile/domain/load';
import type { CreateLoadInput, UpdateLoadInput } from '@dockmile/domain/loadInput';
import {
  EMPTY_STOP_TIMES,
  getCoordinates,
  type Stop,
  type StopInput,
  type StopLocation,
} from '@dockmile/domain/stop';

const UNKNOWN_LOCATION: StopLocation = { lat: null, lng: null, locationPrecision: 'unknown' };

const EMPTY_STOP: Stop = {
  ...UNKNOWN_LOCATION,
  ...EMPTY_STOP_TIMES,
  address: '',
  facilityName: null,
  cityState: null,
  localDate: null,
  localStartTime: null,
  localEndTime: null,
  windowStart: null,
  windowEnd: null,
  timeZone: null,
  timeZoneAbbreviation: null,
  utcOffsetMinutes: null,
};

/** The load as it shows before the server has located its stops. */
export function createDraftLoad(
  input: CreateLoadInput,
  companyId: string,
  createdAt: string,
): Load {
  return {
    companyId,
    status: 'new',
    subStatus: 'none',
    currency: 'USD',
    brokerEmail: null,
    driverId: null,
    driver: null,
    acceptedAt: null,
    deliveredAt: null,
    paidAt: null,
    paidAmountCents: null,
    shortPayReason: null,
    detentionFreeMinutes: null,
    detentionHourlyRateCents: null,
    lastPosition: null,
    geofenceState: INITIAL_GEOFENCE_STATE,
    isLocationOff: false,
    eta: null,
    trackingToken: null,
    trackingActive: false,
    invoiceId: null,
    invoice: null,
    documents: [],
    statusEvents: [],
    version: 0,
    createdAt,
    updatedAt: createdAt,
    ...input,
    pickup: applyStopInput(EMPTY_STOP, input.pickup),
    delivery: applyStopInput(EMPTY_STOP, input.delivery),
  };
}

export function applyLoadInput(load: Load, { pickup, delivery, ...fields }: UpdateLoadInput): Load {
  return {
    ...load,
    ...fields,
    pickup: pickup ? applyStopInput(load.pickup, pickup) : load.pickup,
    delivery: delivery ? applyStopInput(load.delivery, delivery) : load.delivery,
  };
}

function applyStopInput(stop: Stop, input: StopInput): Stop {
  const hasSameAddress = input.address === stop.address;
  const coordinates = getCoordinates(input);
  // Omitted coordinates keep the location, and null ones remove a pin.
  const isPinRemoved = input.lat === null && stop.locationPrecision === 'precise';
  return {
    ...stop,
    ...(!hasSameAddress && { ...UNKNOWN_LOCATION, cityState: null, timeZoneAbbreviation: null }),
    ...(isPinRemoved && UNKNOWN_LOCATION),
    ...(coordinates && { ...coordinates, locationPrecision: input.locationPrecision ?? 'precise' }),
    address: input.address,
    facilityName: input.facilityName ?? null,
    localDate: input.localDate ?? null,
    localStartTime: input.localStartTime ?? null,
    localEndTime: input.localEndTime ?? null,
    windowStart: null,
    windowEnd: null,
  };
}
