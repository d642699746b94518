import { buildLoad, buildStop } from '@/tests/support/buildLoad';

import { listTimelineEntries } from './timeline';

function buildEntry(from, to) {
  const load = buildLoad({
    pickup: buildStop({ utcOffsetMinutes: -420, timeZoneAbbreviation: 'MST' }),
    delivery: buildStop({ utcOffsetMinutes: -360, timeZoneAbbreviation: 'CST' }),
    statusEvents: [{ loadId: 'load', from, to, source: 'manual', at: '2027-01-08T15:00:00.000Z' }],
  });
  return listTimelineEntries(load).at(-1);
}

describe('listTimelineEntries', () => {
  it.each([
    ['new', 'dispatched', 'Dispatched'],
    ['dispatched', 'dispatched', 'Reassigned'],
    ['dispatched', 'in_transit', 'Accepted'],
    ['in_transit', 'new', 'Unassigned'],
    ['in_transit', 'delivered', 'Delivered'],
    ['paid', 'delivered', 'Payment undone'],
  ])('titles the event from %s to %s "%s"', (from, to, expectedTitle) => {
    expect(buildEntry(from, to).title).toBe(expectedTitle);
  });

  it.each([
    ['loaded', 'Jan 8, 8:00 AM MST'],
    ['at_delivery', 'Jan 8, 9:00 AM CST'],
  ])("shows %s in its stop's time zone", (to, expectedTime) => {
    expect(buildEntry('at_pickup', to).time).toBe(expectedTime);
  });
});
