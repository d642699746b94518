import { expect, it } from 'vitest';

import { resolveDateRange } from './revenue';

it.each([
  [{}, { from: '2028-02-01', to: '2028-02-29' }],
  [{ from: '2027-11-15' }, { from: '2027-11-15', to: '2028-02-29' }],
  [{ from: '2028-12-15' }, { from: '2028-12-15', to: '2028-12-31' }],
  [{ to: '2027-11-15' }, { from: '2027-11-01', to: '2027-11-15' }],
])('resolves %j to %j on February 10, 2028', (requestedRange, expectedRange) => {
  expect(resolveDateRange(requestedRange, '2028-02-10')).toEqual(expectedRange);
});
