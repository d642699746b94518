import * as z from 'zod';

import { allowBlank, createTextSchema, dateSchema, timeOfDaySchema } from './fields';
import { type Coordinates, coordinatesSchema } from './geometry';
import type { EventSource } from './status';

export const STOP_KINDS = ['pickup', 'delivery'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

export const LOCATION_PRECISIONS = ['precise', 'approximate', 'unknown'] as const;
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

export const ARRIVAL_RADIUS_METERS = 300;
export const DEPARTURE_RADIUS_METERS = 500;
/** The maximum distance between a stop's stored coordinates and its real dock. */
export const VICINITY_RADIUS_METERS = 15_000;

export interface StopLocation {
  lat: number | null;
  lng: number | null;
  locationPrecision: LocationPrecision;
}

/** The location that the server gives to an address without coordinates. */
export interface StopLocationPreview extends StopLocation {
  source: 'facility' | 'centroid' | 'none';
  cityState: string | null;
  timeZone: string;
}

export interface StopTimes {
  arrivedAt: string | null;
  arrivalSource: EventSource | null;
  departedAt: string | null;
  departureSource: EventSource | null;
  /** The time of the latest position within DEPARTURE_RADIUS_METERS since the arrival. */
  lastInsideAt: string | null;
}

export interface Stop extends StopLocation, StopTimes {
  address: string;
  facilityName: string | null;
  /** `Denver, CO`, when the address names a known city or ZIP code. */
  cityState: string | null;
  localDate: string | null;
  localStartTime: string | null;
  localEndTime: string | null;
  /** For a date without times, the window is the whole local day. */
  windowStart: string | null;
  windowEnd: string | null;
  /** The three zone fields are null only on the phone, until a queued stop reaches the server. */
  timeZone: string | null;
  /** The abbreviation and offset in force at the appointment. */
  timeZoneAbbreviation: string | null;
  utcOffsetMinutes: number | null;
}

export const EMPTY_STOP_TIMES: StopTimes = {
  arrivedAt: null,
  arrivalSource: null,
  departedAt: null,
  departureSource: null,
  lastInsideAt: null,
};

export const addressSchema = createTextSchema(300).min(1, 'Enter an address, or a city and state');

export const stopInputSchema = z
  .object({
    address: addressSchema,
    facilityName: allowBlank(createTextSchema(120)).optional(),
    lat: coordinatesSchema.shape.lat.nullish(),
    lng: coordinatesSchema.shape.lng.nullish(),
    locationPrecision: z.enum(LOCATION_PRECISIONS).nullish(),
    localDate: allowBlank(dateSchema).optional(),
    localStartTime: allowBlank(timeOfDaySchema).optional(),
    localEndTime: allowBlank(timeOfDaySchema).optional(),
  })
  .refine((stop) => (stop.lat == null) === (stop.lng == null), {
    path: ['lat'],
    message: 'Give both latitude and longitude',
  })
  .refine((stop) => stop.localDate || !(stop.localStartTime || stop.localEndTime), {
    path: ['localDate'],
    message: 'Choose the date of this appointment',
  });
export type StopInput = z.output<typeof stopInputSchema>;

export function getCoordinates(stop: Pick<StopInput, 'lat' | 'lng'>): Coordinates | null {
  return stop.lat == null || stop.lng == null ? null : { lat: stop.lat, lng: stop.lng };
}

/** Only a precise stop has a geofence: a ZIP centroid is a median 2 km from the address. */
export function getGeofenceCenter(stop: StopLocation): Coordinates | null {
  return stop.locationPrecision === 'precise' ? getCoordinates(stop) : null;
}
