import { describe, expect, it } from 'vitest';

import { buildLoad } from '../../tests/support/buildLoad';
import { matchesSearchText } from './loadSearch';

const load = buildLoad({
  brokerName: "O'Neil Freight",
  referenceNumbers: ['SF-48213', 'PO 7731'],
  driver: { id: 'driver', name: 'Marcus Reed', phone: null, truckNumber: null },
});

describe('matchesSearchText', () => {
  it.each(['', 'o’neil', '#48213', '7731', 'Denver, CO', 'REED', 'marcus kansas'])(
    'matches %j',
    (searchText) => {
      expect(matchesSearchText(load, searchText)).toBe(true);
    },
  );

  it.each([
    ['jb hunt', 'J.B. Hunt'],
    ['j.b. hunt', 'JB Hunt'],
    ['oneil', "O'Neil Freight"],
    ['transpro', 'Trans-Pro'],
    ['trans pro', 'Trans-Pro'],
    ['pena', 'Peña Logistics'],
  ])('matches %j to the broker %j', (searchText, brokerName) => {
    expect(matchesSearchText({ ...load, brokerName }, searchText)).toBe(true);
  });

  it('requires every term', () => {
    expect(matchesSearchText(load, 'marcus omaha')).toBe(false);
  });
});
