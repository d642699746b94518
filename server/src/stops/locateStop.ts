import type { Coordinates } from '@dockmile/domain/geometry';
import {
  getCoordinates,
  getGeofenceCenter,
  type LocationPrecision,
  type StopInput,
  type StopLocation,
} from '@dockmile/domain/stop';

import { createAddressKey } from './addressKey';
import { isNearLocality, parseAddress } from './parseAddress';
import type { StoredStop } from './stopRows';

export type StoredLocation = Pick<
  StoredStop,
  keyof StopLocation | 'isFacilityCopy' | 'replacedLocation'
>;
type LocationInput = Pick<StopInput, 'address' | keyof StopLocation>;
type OptionalCoordinates = Pick<StopInput, 'lat' | 'lng'>;

/** Prefers precise coordinates in `input`, then `facility`, then an approximate location. */
export function locateStop(input: LocationInput, facility: Coordinates | null): StoredLocation {
  const preciseCoordinates = getPin(input) ?? facility;
  if (preciseCoordinates) {
    const isFacilityCopy = hasSameCoordinates(preciseCoordinates, facility);
    return { ...createLocation(preciseCoordinates, 'precise'), isFacilityCopy };
  }
  const inputCentroid = input.locationPrecision === 'approximate' ? getCoordinates(input) : null;
  const centroid = inputCentroid ?? parseAddress(input.address).locality;
  return createLocation(centroid, centroid ? 'approximate' : 'unknown');
}

/** An edit form sends back the coordinates that it loaded, which can be out of date by now. */
export function locateEditedStop(
  stop: StoredStop,
  input: LocationInput,
  facility: Coordinates | null,
): StoredLocation {
  if (hasNewPin(stop, input)) return locateStop(input, facility);
  if (!shouldKeepLocation(stop, input, facility)) {
    return locateStop({ address: input.address }, facility);
  }
  const { lat, lng, locationPrecision, replacedLocation } = stop;
  const isFacilityCopy = stop.isFacilityCopy && hasSameAddress(stop, input);
  return { lat, lng, locationPrecision, isFacilityCopy, replacedLocation };
}

export function hasSameCoordinates(
  left: OptionalCoordinates,
  right: OptionalCoordinates | null,
): boolean {
  return right !== null && left.lat === right.lat && left.lng === right.lng;
}

function hasNewPin(stop: StoredStop, input: LocationInput): boolean {
  const pin = getPin(input);
  const knownLocations = [stop, stop.replacedLocation, parseAddress(stop.address).locality];
  return pin !== null && !knownLocations.some((location) => hasSameCoordinates(pin, location));
}

function shouldKeepLocation(
  stop: StoredStop,
  input: LocationInput,
  facility: Coordinates | null,
): boolean {
  const hasUnchangedCoordinates = hasSameCoordinates(input, stop);
  const pin = getGeofenceCenter(stop);
  if (!pin) return hasUnchangedCoordinates && input.address === stop.address;

  if (hasSameAddress(stop, input)) {
    const isConfirmedByDriver = stop.replacedLocation !== null;
    return isConfirmedByDriver || hasUnchangedCoordinates || input.lat === undefined;
  }
  // A pin survives a corrected address, but not a change to another city or a saved facility.
  const { locality } = parseAddress(input.address);
  return hasUnchangedCoordinates && !facility && (!locality || isNearLocality(pin, locality));
}

function hasSameAddress(stop: StoredStop, input: LocationInput): boolean {
  return createAddressKey(input.address) === createAddressKey(stop.address);
}

function getPin(input: LocationInput): Coordinates | null {
  return (input.locationPrecision ?? 'precise') === 'precise' ? getCoordinates(input) : null;
}

function createLocation(
  coordinates: Coordinates | null,
  locationPrecision: LocationPrecision,
): StoredLocation {
  return {
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    locationPrecision,
    isFacilityCopy: false,
    replacedLocation: null,
  };
}
