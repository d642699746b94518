import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildStop } from '@/tests/support/buildLoad';

import { formatAppointment, formatPositionAge, formatStopTime } from './stopTimeFormat';
import { MINUTE_MS, shiftTimestamp } from './time';

const NOW = '2027-01-08T15:00:00.000Z';
const UNSYNCED_ZONE = { timeZone: null, timeZoneAbbreviation: null, utcOffsetMinutes: null };

afterEach(() => vi.unstubAllEnvs());

describe('formatStopTime', () => {
  it.each(['America/Chicago', 'Pacific/Auckland'])(
    "uses the stop's zone on a device in %s",
    (deviceZone) => {
      vi.stubEnv('TZ', deviceZone);

      expect(formatStopTime(NOW, buildStop())).toBe('Jan 8, 8:00 AM MST');
    },
  );

  it("uses the stop's date when it differs from the UTC date", () => {
    expect(formatStopTime('2027-01-08T03:30:00.000Z', buildStop())).toBe('Jan 7, 8:30 PM MST');
  });

  it("uses the device's zone for a stop that has not synced", () => {
    vi.stubEnv('TZ', 'America/Chicago');

    expect(formatStopTime(NOW, UNSYNCED_ZONE)).toBe('Jan 8, 9:00 AM');
  });
});

describe('formatAppointment', () => {
  it.each([
    [null, null, 'Jan 8'],
    ['08:00', null, 'Jan 8, 8:00 AM MST'],
    ['08:00', '08:00', 'Jan 8, 8:00 AM MST'],
    ['00:00', '12:30', 'Jan 8, 12:00 AM – 12:30 PM MST'],
    [null, '14:00', 'Jan 8, by 2:00 PM MST'],
    ['22:00', '02:00', 'Jan 8, 10:00 PM MST – Jan\u00a09,\u00a02:00\u00a0AM'],
  ])('formats %s to %s as %s', (localStartTime, localEndTime, expected) => {
    const stop = buildStop({ localDate: '2027-01-08', localStartTime, localEndTime });

    expect(formatAppointment(stop)).toBe(expected);
  });

  it('returns null without a date', () => {
    expect(formatAppointment(buildStop())).toBeNull();
  });

  it('applies the abbreviation only to the start of a window that spans an offset change', () => {
    const stop = buildStop({
      localDate: '2027-03-14',
      localStartTime: '01:00',
      localEndTime: '05:00',
      windowEnd: '2027-03-14T11:00:00.000Z',
    });

    expect(formatAppointment(stop)).toBe('Mar 14, 1:00 AM MST – Mar\u00a014,\u00a05:00\u00a0AM');
  });
});

it.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [12, '12 min ago'],
  [60, '1 hr ago'],
  [125, '2 hr 5 min ago'],
  [3 * 24 * 60, '3 days ago'],
])('formats a position age of %d minutes as %s', (ageMinutes, expected) => {
  expect(formatPositionAge(shiftTimestamp(NOW, -ageMinutes * MINUTE_MS), NOW)).toBe(expected);
});
