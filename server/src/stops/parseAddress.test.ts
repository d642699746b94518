import { coordinatesSchema } from '@dockmile/domain/geometry';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseAddress } from './parseAddress';
import { findCity, findZipCode, listLocalities } from './zipTable';

it.each([
  '4800 Dahlia St, Denver, CO 80216-3121',
  '4800 Dahlia St, Denver, CO 80216, U.S.A.',
  '4800 Dahlia St, Denver, CO, US 80216',
  '4800 dahlia st denver co 802163121',
  '4800 Dahlia St\r\nDenver, Colorado 80216\nUnited States',
  '4800 Dahlia St, Denvr, CO 80216',
  '4800 dahlia st denver co 80216 dock 4',
  '4800 Dahlia St, Denver, CO 80216 (303) 555-0100',
  '4800 Dahlia St, Denver, CO 80216, PU# 60616',
  '12 Oak Ct 80216',
  '80216',
])('locates %j at its ZIP code', (address) => {
  expect(parseAddress(address).locality).toEqual({ ...findZipCode('80216') });
});

it.each([
  ['only a city and state', 'denver, colorado'],
  ['a house number that is also a ZIP code', '10001 E 40th Ave, Denver, CO'],
  ['a company and house number like a state and ZIP code', 'Acme Co, 81501 E 40th Ave, Denver, CO'],
  ['a ZIP code in another state', '4800 Dahlia St, Denver, CO 60616'],
  ['a ZIP code far from the city', '4800 Dahlia St, Denver, CO 81501'],
  ['an unassigned ZIP code', '4800 Dahlia St, Denver, CO 00000'],
])('locates an address with %s at its city', (_, address) => {
  expect(parseAddress(address).locality).toEqual({ ...findCity('Denver', 'CO') });
});

it.each([
  ['100 Robert St S, St Paul, MN', 'Saint Paul', 'MN'],
  ['100 Main St North Little Rock AR', 'North Little Rock', 'AR'],
  ['Charleston, West Virginia', 'Charleston', 'WV'],
  ['Washington, D.C.', 'Washington', 'DC'],
])('reads %s as %s, %s', (address, city, stateCode) => {
  expect(parseAddress(address).locality).toMatchObject({ city, stateCode });
});

it.each([
  '10001 Main St',
  'PO Box 80216',
  'Nowhereville, TX 80216',
  '1 Bay St, Toronto, ON M5J 2N8',
  '???',
])('leaves %j without a locality', (address) => {
  expect(parseAddress(address).locality).toBeNull();
});

it('returns a valid locality or none for any text', () => {
  const fragments = '4800|Dahlia St|Denver|CO|Ct|80216|00000|-3121|USA|PO Box|,| | |\n|\0|\uD800';
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...fragments.split('|')) }),
  );

  fc.assert(
    fc.property(anyText, (text) => {
      const { locality } = parseAddress(text);
      expect(coordinatesSchema.nullable().safeParse(locality).success).toBe(true);
    }),
    { seed: 20_270_108, numRuns: 2000 },
  );
});

it('locates every city of the table by name and state', () => {
  const mislocatedCities = [...listLocalities()].filter(
    ({ city, stateCode }) =>
      parseAddress(`1 Main St, ${city}, ${stateCode}`).locality !== findCity(city, stateCode),
  );

  expect(mislocatedCities).toEqual([]);
});
