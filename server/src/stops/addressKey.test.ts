import { expect, it } from 'vitest';

import { createAddressKey, hasStreetAddress } from './addressKey';

it.each([
  ['4800 Dahlia Street', '4800 dahlia st.'],
  ['4800 Dahlia Street, Denver, CO 80216', '4800 dahlia st.\ndenver colorado, USA'],
  ['4800 Dahlia St, Denver, CO 80216', '4800 Dahlia St, Denver, CO 80216, dock 4'],
  ['9 North Oak Avenue Suite 200, Saint Louis, MO', '9 N. Oak Ave #200, St. Louis, MO'],
])('gives %j and %j one key', (address, respelledAddress) => {
  expect(createAddressKey(address)).toBe(createAddressKey(respelledAddress));
});

it.each([
  ['100 Main St, Denver, CO', '100 Main St, Pueblo, CO'],
  ['100 Robert St S, St Paul, MN 55107', '100 Robert St, St Paul, MN 55107'],
  ['1 23rd St, Denver, CO', '12 3rd St, Denver, CO'],
])('gives %j and %j different keys', (address, otherAddress) => {
  expect(createAddressKey(address)).not.toBe(createAddressKey(otherAddress));
});

it.each([
  [true, 'Acme Foods, 4800 Dahlia St, Denver, CO'],
  [true, 'N64W23110 Main St, Sussex, WI'],
  [false, 'Denver, CO 80216'],
  [false, 'Acme Foods, Denver, CO'],
  [false, 'PO Box 12, Denver, CO'],
  [false, 'Highway 50 West, Pueblo, CO'],
])('returns %s from hasStreetAddress for %j', (expected, address) => {
  expect(hasStreetAddress(address)).toBe(expected);
});
