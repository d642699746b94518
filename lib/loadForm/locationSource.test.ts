import { DELIVERY_COORDINATES, offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { describeTimeZone, getLocationSource } from './locationSource';

const CENTROID = { ...PICKUP_COORDINATES, source: 'centroid', cityState: 'Denver, CO' };
const FACILITY = { ...CENTROID, source: 'facility' };
const UNKNOWN = { lat: null, lng: null, source: 'none', cityState: null };

it.each([
  ['unchecked', 'an address without a preview', null, undefined],
  ['centroid', 'an address without a pin', null, CENTROID],
  ['facility', "a pin at the facility's coordinates", PICKUP_COORDINATES, FACILITY],
  ['pin', 'a pin beside the facility', offsetNorth(PICKUP_COORDINATES, 400), FACILITY],
])('returns the source %s for %s', (expectedSource, _description, pin, preview) => {
  expect(getLocationSource(pin, preview)).toBe(expectedSource);
});

it.each([
  ['Times are local time in Denver, CO.', null, CENTROID],
  ["Times are in your company's time zone.", null, UNKNOWN],
  ["Times are in the pin's time zone.", DELIVERY_COORDINATES, CENTROID],
  ['Times are local time at this stop.', PICKUP_COORDINATES, UNKNOWN],
])('describes the time zone as %j', (expectedText, pin, preview) => {
  expect(describeTimeZone(pin, preview)).toBe(expectedText);
});
