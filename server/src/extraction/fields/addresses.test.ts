import { LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import { describe, expect, it } from 'vitest';

import { buildTextSegments } from '@/tests/support/documentPages';

import { findAddresses, formatAddress } from './addresses';

function readAddresses(text, options = {}) {
  return findAddresses(buildTextSegments(text, options));
}

describe('findAddresses', () => {
  it.each([
    '40 Mill Rd\nFort Worth, TX 76106',
    '40 Mill Rd Fort Worth, Texas, 76106-1234 US',
    '40 Mill Rd\nFort Worth     TX   76106',
    '40 Mill Rd\nFort Worth,TX/ABC 76106',
    '40 Mill Rd\nFort Worth, TX\n76106',
    '40 Mill Rd | Fort Worth | TX | 76106',
    'Origin Address   40 Mill Rd\nOrigin City      Fort Worth\nOrigin State     TX\nOrigin Zip       76106',
    '40 Mill Rd, Fort\nWorth, TX 76106',
    'Address: 40 Mill Rd\nCity: Fort Worth   State: TX   Zip: 76106',
    'Acme Foods    Fort Worth    TX 76106\n40 Mill Rd',
    '40 Mill Rd    Fort Worth    TX    76106',
    'Street        City, ST Zip\n40 Mill Rd    Fort Worth, TX 76106',
  ])('reads %j', (text) => {
    expect(readAddresses(text).map(formatAddress)).toEqual(['40 Mill Rd, Fort Worth, TX 76106']);
  });

  it.each(['Kansas City, MO', 'Washington, DC 20001', 'New York, NY'])(
    'reads %s as one address',
    (text) => {
      expect(readAddresses(text).map(formatAddress)).toEqual([text]);
    },
  );

  it('separates the facility name, the street and the suite', () => {
    const [address] = readAddresses('Acme Foods, Inc.\n40 Mill Rd\nSuite 5\nDenver, CO 80216');

    expect([address.facilityName, address.street]).toEqual([
      'Acme Foods, Inc.',
      '40 Mill Rd, Suite 5',
    ]);
  });

  it('is uncertain of a ZIP code that is far from its city', () => {
    const [address] = readAddresses('Fort Worth, TX 79101');

    expect(address.confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  });

  it('restores the leading zero of a ZIP code', () => {
    expect(readAddresses('Newark, NJ 7114').map(formatAddress)).toEqual(['Newark, NJ 07114']);
  });

  it.each([
    ['Chattanooga, IN 37406', 'Chattanooga, TN 37406'],
    ['Boise, 1D 83712', 'Boise, ID 83712'],
    ['Boise         83712', 'Boise, ID 83712'],
    ['Gatfney, SC 29341', 'Gaffney, SC 29341'],
  ])('corrects the OCR text %s from its ZIP code', (text, expected) => {
    expect(readAddresses(text, { source: 'ocr' }).map(formatAddress)).toEqual([expected]);
  });

  it.each(['CHECK IN AT THE GATE', '12 Hartford CT', 'Load ID 48213'])('ignores %s', (text) => {
    expect(readAddresses(text)).toHaveLength(0);
  });
});
