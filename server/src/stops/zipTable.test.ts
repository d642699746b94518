import { expect, it } from 'vitest';

import { findCity, findStateCode, findZipCode } from './zipTable';

it.each(['02108', '02108-1234'])('finds ZIP code %s', (zipCode) => {
  expect(findZipCode(zipCode)).toEqual({
    city: 'Boston',
    stateCode: 'MA',
    lat: 42.3576,
    lng: -71.0684,
  });
});

it.each(['', '2108', '00000', '09001'])('finds no locality for ZIP code %j', (zipCode) => {
  expect(findZipCode(zipCode)).toBeNull();
});

it.each([
  ['st. louis', 'mo', 'Saint Louis'],
  ['FT WORTH', 'TX', 'Fort Worth'],
  ['Mt. Vernon', 'IL', 'Mount Vernon'],
  ['Mc Allen', 'TX', 'McAllen'],
  ['Winston-Salem', 'NC', 'Winston-Salem'],
  ['Cañon City', 'CO', 'Canon City'],
])('finds %s, %s as %s', (spelling, stateCode, city) => {
  expect(findCity(spelling, stateCode)).toEqual({ ...findCity(city, stateCode) });
});

it.each([
  ['co', 'CO'],
  ['New  Mexico', 'NM'],
  ['N.Y.', 'NY'],
  ['Ontario', null],
  ['', null],
])('maps state %j to %s', (nameOrCode, expected) => {
  expect(findStateCode(nameOrCode)).toBe(expected);
});
