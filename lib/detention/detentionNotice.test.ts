import { calculateDetention } from '@dockmile/domain/detention';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';

import { buildDetentionNotice } from './detentionNotice';

const COMPANY = { name: 'Blue Mesa', detentionFreeMinutes: 120, detentionHourlyRateCents: 6000 };
const PICKUP = buildStop({
  localDate: '2027-01-08',
  localStartTime: '08:00',
  windowStart: '2027-01-08T15:00:00.000Z',
  windowEnd: '2027-01-08T15:00:00.000Z',
  arrivedAt: '2027-01-08T14:40:00.000Z',
  arrivalSource: 'gps',
});

function buildNoticeAt(localTime: string, loadOverrides = {}) {
  const load = buildLoad({ subStatus: 'at_pickup', pickup: PICKUP, ...loadOverrides });
  const now = new Date(`2027-01-08T${localTime}-07:00`).toISOString();
  const detention = calculateDetention(load, 'pickup', COMPANY, now);
  return buildDetentionNotice({
    load,
    detention,
    company: COMPANY,
    trackingUrl: 'https://dockmile.test/t/1',
  });
}

it("lists the appointment, the arrival and the end of free time in the stop's zone", () => {
  expect(buildNoticeAt('09:40').body).toContain(
    [
      'Appointment: Jan 8, 8:00 AM MST',
      'Arrived: Jan 8, 7:40 AM MST (GPS)',
      'Free time (2 hr) ends: Jan 8, 10:00 AM MST',
    ].join('\n'),
  );
});

it('uses the past tense after free time', () => {
  expect(buildNoticeAt('10:20').body).toContain('Free time (2 hr) ended');
});

it("quotes the load's own hourly rate", () => {
  expect(buildNoticeAt('09:40', { detentionHourlyRateCents: 7500 }).body).toContain(
    '$75.00 per hour',
  );
});

it.each([
  [['SF-48213', 'PO-9'], 'Detention notice: load SF-48213 at pickup'],
  [[], 'Detention notice: your load at pickup'],
])('gives referenceNumbers=%j the subject "%s"', (referenceNumbers, expectedSubject) => {
  expect(buildNoticeAt('09:40', { referenceNumbers }).subject).toBe(expectedSubject);
});
