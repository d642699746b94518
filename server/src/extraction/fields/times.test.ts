import { describe, expect, it } from 'vitest';

import { buildTextSegments } from '@/tests/support/documentPages';

import { findDates } from './dates';
import { findTimes, selectTimeWindow } from './times';

function readTimeWindow(text) {
  const segments = buildTextSegments(text);
  const dates = findDates(segments, '2027-01-08');
  const timeWindow = selectTimeWindow(dates[0], dates, findTimes(segments));
  return [timeWindow?.start.time, timeWindow?.end?.time].filter(Boolean);
}

describe('selectTimeWindow', () => {
  it.each([
    ['2/13/2027', []],
    ['February 13, 2027', []],
    ['2/13/2027 - 14:00', ['14:00']],
    ['2/13/2027 0800', ['08:00']],
    ['2/13/2027 12:30:00 AM ET', ['00:30']],
    ['2/13/2027   FCFS 0500-0700', ['05:00', '07:00']],
    ['2/13/2027 between 8am and 2pm', ['08:00', '14:00']],
    ['2/13/2027 1:00 - 3:00 PM', ['13:00', '15:00']],
    ['2/13/2027 8:00 - 3:00 PM', ['08:00', '15:00']],
    ['2/13/2027 7-3PM', ['07:00', '15:00']],
    ['2/13/2027 8a-4p', ['08:00', '16:00']],
    ['2/13/2027 0800-2400', ['08:00', '23:59']],
    ['Feb 13 - 3 PM', ['15:00']],
    ['2/13/2027 23:45\n2/14/2027 00:15', ['23:45', '00:15']],
    ['2/13/2027 08:00\n2/15/2027 17:00', ['08:00']],
  ])('reads %j as %j', (text, expected) => {
    expect(readTimeWindow(text)).toEqual(expected);
  });
});
