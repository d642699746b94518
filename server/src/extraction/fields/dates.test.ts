import { describe, expect, it } from 'vitest';

import { buildTextSegments } from '@/tests/support/documentPages';

import { findDates } from './dates';

function readDates(text, currentDate = '2027-01-08') {
  return findDates(buildTextSegments(text), currentDate);
}

describe('findDates', () => {
  it.each([
    '2/3/2027',
    '02/03/27',
    'Wed 02-03-2027',
    '03-Feb-2027',
    '2027-02-03',
    'February 3rd, 2027',
    '3 Feb 2027',
    'Wed, Feb 3',
    'Feb-03-27',
    '3-Feb',
    '2/3 FCFS',
    '02/03/202708:00',
  ])('reads %s', (text) => {
    expect(readDates(text)).toMatchObject([{ date: '2027-02-03' }]);
  });

  it('gives a January date without a year the next year in December', () => {
    expect(readDates('Pickup 1/2', '2026-12-30')).toMatchObject([{ date: '2027-01-02' }]);
  });

  it.each(['02/30/2027', 'Printed: 02/03/2027', 'Signature     02/03/2027', 'Pipe 1/2 inch'])(
    'ignores %s',
    (text) => {
      expect(readDates(text)).toHaveLength(0);
    },
  );

  it.each([
    ['Ship Date: 2/3/27', 'pickup'],
    ['Deliver by 2/3/27', 'delivery'],
    ['          Order          Ship Date\n48213            2/3/27', 'pickup'],
    ['Del Monte Foods     2/3/27', null],
  ])('gives %j the kind %s', (text, kind) => {
    expect(readDates(text)).toMatchObject([{ kind }]);
  });
});
