import { buildLoad } from '@/tests/support/buildLoad';

import { listDriverOptions } from './driverOptions';

const currentLoad = buildLoad({
  status: 'in_transit',
  subStatus: 'loaded',
  referenceNumbers: ['SF-1'],
});

function buildMember(name, overrides = {}) {
  return {
    id: name,
    name,
    active: true,
    hasDriverRole: true,
    phone: null,
    truckNumber: null,
    currentLoad: null,
    ...overrides,
  };
}

describe('listDriverOptions', () => {
  it.each([
    ['a deactivated driver', { active: false }, null],
    ['an admin who does not drive', { hasDriverRole: false }, null],
    ['the assigned driver', {}, 'Ana'],
  ])('omits %s', (_title, overrides, assignedDriverId) => {
    expect(listDriverOptions([buildMember('Ana', overrides)], assignedDriverId)).toEqual([]);
  });

  it('lists available drivers before busy ones', () => {
    const options = listDriverOptions(
      [buildMember('Ana', { currentLoad }), buildMember('Bo')],
      null,
    );

    expect(options.map(({ label }) => label)).toEqual(['Bo', 'Ana']);
  });

  it("names a busy driver's truck and load", () => {
    const [option] = listDriverOptions(
      [buildMember('Ana', { currentLoad, truckNumber: '12' })],
      null,
    );

    expect(option.description).toBe('Truck 12 · Busy\nSF-1 · Loaded');
  });
});
