import { buildLoad } from '@/tests/support/buildLoad';

import { applyWrite } from './applyWrite';

// Late in the phone's day, when the UTC date can already be January 9.
const OCCURRED_AT = new Date('2027-01-08T20:05').toISOString();

it.each([
  [undefined, OCCURRED_AT],
  ['2027-01-08', OCCURRED_AT],
  ['2027-01-07', '2027-01-07T18:00:00.000Z'],
])('times a queued payment with paidDate=%s at %s', (paidDate, expectedPaidAt) => {
  const load = buildLoad({ status: 'delivered', deliveredAt: '2027-01-06T12:00:00.000Z' });
  const item = { write: { type: 'mark_paid', input: { paidDate } }, occurredAt: OCCURRED_AT };

  expect(applyWrite(load, item, { role: 'admin' }).paidAt).toBe(expectedPaidAt);
});
