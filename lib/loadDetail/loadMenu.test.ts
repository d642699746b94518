import { buildLoad } from '@/tests/support/buildLoad';

import { listMenuOptions, listStatusOptions } from './loadMenu';

const NOW = '2027-01-08T12:00:00.000Z';

function listActions(overrides) {
  return listMenuOptions(buildLoad(overrides), NOW).map(({ value }) => value);
}

describe('listMenuOptions', () => {
  it.each([
    ['new', null, ['edit', 'share_link', 'cancel', 'delete']],
    ['dispatched', 'driver', ['edit', 'reassign', 'unassign', 'share_link', 'cancel']],
    ['in_transit', 'driver', ['edit', 'update_status', 'unassign', 'share_link', 'cancel']],
    ['delivered', 'driver', ['edit', 'share_link']],
    ['cancelled', 'driver', ['edit']],
  ])('offers a %s load with driverId=%s the actions %j', (status, driverId, expectedActions) => {
    expect(listActions({ status, driverId })).toEqual(expectedActions);
  });

  it('does not offer to delete a new load that holds a POD', () => {
    expect(listActions({ status: 'new', documents: [{ type: 'pod' }] })).not.toContain('delete');
  });

  it('offers to revoke an active link', () => {
    expect(listActions({ trackingActive: true })).toContain('revoke_link');
  });

  it('offers no link action 48 hours after delivery', () => {
    const load = { status: 'paid', trackingActive: true, deliveredAt: '2027-01-06T12:00:00.000Z' };

    expect(listActions(load)).toEqual(['edit']);
  });
});

describe('listStatusOptions', () => {
  it('offers only later sub-statuses', () => {
    const options = listStatusOptions({ subStatus: 'loaded' });

    expect(options.map(({ value }) => value)).toEqual(['at_delivery', 'delivered']);
  });
});
