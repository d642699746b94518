import { expect, it } from 'vitest';

import { getProgressLabel } from './statusLabels';

it.each([
  ['in_transit', 'at_pickup', 'At pickup'],
  ['cancelled', 'at_pickup', 'Cancelled'],
  ['paid', 'delivered', 'Paid'],
])('labels status %s with sub-status %s as %s', (status, subStatus, expected) => {
  expect(getProgressLabel({ status, subStatus })).toBe(expected);
});
