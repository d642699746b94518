import { buildLoad } from '@/tests/support/buildLoad';

import { canRemoveDocument, listAttachableTypes } from './documentActions';

const LOADS = {
  new: buildLoad({ status: 'new', acceptedAt: null }),
  in_transit: buildLoad(),
  delivered: buildLoad({ status: 'delivered', deliveredAt: '2027-01-08T14:05:00.000Z' }),
};

it.each([
  ['admin', 'new', ['rate_con', 'bol']],
  ['admin', 'in_transit', ['rate_con', 'bol', 'pod', 'receipt']],
  ['driver', 'in_transit', ['bol', 'receipt']],
  ['driver', 'delivered', ['bol', 'pod', 'receipt']],
])('lets role %s attach to a load in status %s: %j', (role, status, expectedTypes) => {
  expect(listAttachableTypes(LOADS[status], { role })).toEqual(expectedTypes);
});

it.each([
  ['admin', 'uploaded', 'rate_con', true],
  ['admin', 'uploaded', 'pod', false],
  ['admin', 'registered', 'pod', true],
  ['admin', 'uploaded', 'invoice', false],
  ['driver', 'queued', 'receipt', true],
  ['driver', 'queued', 'pod', false],
  ['driver', 'uploaded', 'bol', false],
])('lets role %s remove a document that is %s, of type %s: %s', (role, state, type, expected) => {
  const document = { type, uploaded: state === 'uploaded' };

  expect(canRemoveDocument(LOADS.delivered, document, { role }, state === 'queued')).toBe(expected);
});

it('keeps the receipts of an invoiced load, which its merged PDF may need', () => {
  const load = { ...LOADS.delivered, invoiceId: 'invoice-id' };
  const receipt = { type: 'receipt', uploaded: true };

  expect(canRemoveDocument(load, receipt, { role: 'admin' }, false)).toBe(false);
});
