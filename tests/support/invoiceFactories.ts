import { randomUUID } from 'node:crypto';

import { createDeliveredLoad, SAMPLE_JPEG, uploadTestDocument } from './factories';

export const FACTORING_SETTINGS = {
  factorName: 'Prairie Capital Funding',
  remitToAddress: 'PO Box 4410, Omaha, NE 68104',
  submissionEmail: 'invoices@prairiecapital.test',
  noticeOfAssignment: 'This invoice is assigned to and payable only to Prairie Capital Funding.',
};

export function buildInvoiceInput(load, overrides = {}) {
  return { id: randomUUID(), loadId: load.id, ...overrides };
}

export function createTestInvoice(admin, load, overrides = {}) {
  return admin.post('/invoices', buildInvoiceInput(load, overrides));
}

export async function createInvoicedLoad(carrier, loadOverrides = {}, invoiceOverrides = {}) {
  const load = await createDeliveredLoad(carrier, loadOverrides);
  await createTestInvoice(carrier.admin, load, invoiceOverrides);
  return carrier.admin.get(`/loads/${load.id}`);
}

export async function createPaidLoad(carrier, loadOverrides = {}, payment = {}) {
  const load = await createInvoicedLoad(carrier, loadOverrides);
  return carrier.admin.post(`/loads/${load.id}/mark-paid`, payment);
}

export function uploadTestReceipt(client, load, overrides = {}, bytes = SAMPLE_JPEG) {
  const receipt = { type: 'receipt', receiptKind: 'lumper', amountCents: 18_500, ...overrides };
  return uploadTestDocument(client, load, receipt, bytes);
}
