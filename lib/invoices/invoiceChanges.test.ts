import { buildInvoice } from '@/tests/support/buildInvoice';
import { buildLoad } from '@/tests/support/buildLoad';
import { FACTORING_SETTINGS } from '@/tests/support/invoiceFactories';

import { listInvoiceChanges } from './invoiceChanges';

const INVOICE = buildInvoice({ createdAt: '2027-01-31T18:00:00.000Z' });
const LOAD = buildLoad();
const COMPANY = { ...INVOICE.snapshot.carrier, paymentTermsDays: 30, factoring: null };

it.each([
  ['broker', { brokerName: 'Ironwood Logistics' }],
  ['reference numbers', { referenceNumbers: ['SF-48218'] }],
  ['stops', { delivery: { address: 'Omaha, NE' } }],
  ['receipts', { documents: [{ type: 'receipt', createdAt: '2027-01-31T18:05:00.000Z' }] }],
])("lists a change to the load's %s", (expectedChange, loadFields) => {
  expect(listInvoiceChanges(INVOICE, { ...LOAD, ...loadFields }, COMPANY)).toEqual([
    expectedChange,
  ]);
});

it.each([
  ['company details', { mcNumber: '654321' }],
  ['payment terms', { paymentTermsDays: 15 }],
  ['factoring', { factoring: FACTORING_SETTINGS }],
])('lists a change to the %s for an unsent invoice', (expectedChange, settings) => {
  expect(listInvoiceChanges(INVOICE, LOAD, { ...COMPANY, ...settings })).toEqual([expectedChange]);
});

it('omits a company change for a sent invoice', () => {
  const invoice = buildInvoice({ sentAt: INVOICE.createdAt });

  expect(listInvoiceChanges(invoice, LOAD, { ...COMPANY, paymentTermsDays: 15 })).toEqual([]);
});

it('omits a factor that was switched off for the invoice', () => {
  const invoice = buildInvoice({}, { useFactoring: false });
  const company = { ...COMPANY, factoring: FACTORING_SETTINGS };

  expect(listInvoiceChanges(invoice, LOAD, company)).toEqual([]);
});

it('omits an unbilled receipt that predates the invoice', () => {
  const documents = [{ type: 'receipt', createdAt: '2027-01-31T17:55:00.000Z' }];

  expect(listInvoiceChanges(INVOICE, { ...LOAD, documents }, COMPANY)).toEqual([]);
});
