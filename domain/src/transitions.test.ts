import { expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';

import { LOAD_STATUSES } from './status';
import { applyTransition, canTransition } from './transitions';

const OCCURRED_AT = '2027-01-08T09:00:00.000Z';

it.each([
  ['assign', ['new', 'dispatched']],
  ['accept', ['dispatched']],
  ['unassign', ['dispatched', 'in_transit']],
  ['deliver', ['in_transit']],
  ['cancel', ['new', 'dispatched', 'in_transit']],
  ['mark_paid', ['delivered']],
  ['undo_paid', ['paid']],
])('allows %s only from %j', (type, expectedStatuses) => {
  expect(LOAD_STATUSES.filter((status) => canTransition(status, type))).toEqual(expectedStatuses);
});

it('names both statuses when it refuses a transition', () => {
  const load = buildLoad({ status: 'paid' });

  expect(() => applyTransition(load, { type: 'cancel' }, OCCURRED_AT)).toThrow(
    'from=paid, to=cancelled',
  );
});

it('sets en_route and acceptedAt on accept', () => {
  const dispatchedLoad = buildLoad({ status: 'dispatched', subStatus: 'none', acceptedAt: null });

  const { load } = applyTransition(dispatchedLoad, { type: 'accept' }, OCCURRED_AT);

  expect(load).toMatchObject({
    status: 'in_transit',
    subStatus: 'en_route',
    acceptedAt: OCCURRED_AT,
  });
});

it("clears the driver's progress on unassign", () => {
  const loadAtPickup = buildLoad({
    subStatus: 'at_pickup',
    pickup: buildStop({ arrivedAt: OCCURRED_AT }),
    lastPosition: { lat: 39, lng: -104, recordedAt: OCCURRED_AT },
  });

  const { load } = applyTransition(loadAtPickup, { type: 'unassign' }, OCCURRED_AT);

  expect(load).toMatchObject({
    status: 'new',
    subStatus: 'none',
    driverId: null,
    acceptedAt: null,
    lastPosition: null,
    pickup: { arrivedAt: null },
  });
});
