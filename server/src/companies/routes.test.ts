import { describe, expect, it } from 'vitest';

import { signIn } from '@/dev/apiClient';
import {
  buildCompanyInput,
  createDeliveredLoad,
  createTestAdmin,
  createTestCarrier,
  generateEmail,
} from '@/tests/support/factories';
import { createTestInvoice, FACTORING_SETTINGS } from '@/tests/support/invoiceFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();

async function getCompany(client) {
  return (await client.get('/auth/session')).company;
}

describe('POST /companies', () => {
  it('starts on Solo with invoice number 1001 and 30-day terms', async () => {
    const { company } = await createTestAdmin(server);

    expect(company).toMatchObject({ plan: 'solo', nextInvoiceNo: 1001, paymentTermsDays: 30 });
  });

  it('makes an owner-operator an admin with the driver role', async () => {
    const { user } = await createTestAdmin(server, { hasDriverRole: true });

    expect(user).toMatchObject({ role: 'admin', hasDriverRole: true });
  });

  it('keeps the digits of MC and DOT numbers', async () => {
    const { company } = await createTestAdmin(server, {
      mcNumber: 'mc-123456',
      dotNumber: 'USDOT # 7654321',
    });

    expect(company).toMatchObject({ mcNumber: '123456', dotNumber: '7654321' });
  });

  it('refuses an unknown time zone', async () => {
    const client = await signIn(server, generateEmail());
    const input = buildCompanyInput({ timeZone: 'America/Pueblo' });

    const response = await client.sendRequest('POST', '/companies', input);

    expect(response.body.error.fields).toEqual({ timeZone: 'Choose a time zone' });
  });

  it('creates one company for two concurrent requests', async () => {
    const client = await signIn(server, generateEmail());
    const createCompany = () => client.sendRequest('POST', '/companies', buildCompanyInput());

    const responses = await Promise.all([createCompany(), createCompany()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('PATCH /company', () => {
  it.each([
    ['details', { name: 'Red Mesa LLC', mcNumber: '998877', timeZone: 'America/Chicago' }],
    ['invoice defaults', { invoicePrefix: 'BM-', nextInvoiceNo: 5000, paymentTermsDays: 0 }],
    ['detention defaults', { detentionFreeMinutes: 90, detentionHourlyRateCents: 7500 }],
    ['factoring settings', { factoring: FACTORING_SETTINGS }],
  ])('changes the %s and no other field', async (_, changes) => {
    const admin = await createTestAdmin(server, { dotNumber: '7654321' });

    await admin.patch('/company', changes);

    expect(await getCompany(admin)).toEqual({ ...admin.company, ...changes });
  });

  it('turns factoring off with null', async () => {
    const admin = await createTestAdmin(server);
    await admin.patch('/company', { factoring: FACTORING_SETTINGS });

    expect((await admin.patch('/company', { factoring: null })).factoring).toBeNull();
  });

  it('ignores plan', async () => {
    const admin = await createTestAdmin(server);

    await admin.patch('/company', { plan: 'professional' });

    expect((await getCompany(admin)).plan).toBe('solo');
  });

  it.each([
    ['name', { name: ' ' }],
    ['timeZone', { timeZone: 'Mountain' }],
    ['invoicePrefix', { invoicePrefix: 'A/B' }],
    ['nextInvoiceNo', { nextInvoiceNo: 2 ** 31 }],
    ['paymentTermsDays', { paymentTermsDays: -1 }],
    ['factoring.submissionEmail', { factoring: { ...FACTORING_SETTINGS, submissionEmail: 'x' } }],
  ])('reports an invalid %s in fields', async (path, changes) => {
    const admin = await createTestAdmin(server);

    const response = await admin.sendRequest('PATCH', '/company', changes);

    expect(Object.keys(response.body.error.fields)).toEqual([path]);
  });
});

describe('PATCH /company after invoice 1001', () => {
  const EXPECTED_FIELDS = { nextInvoiceNo: expect.stringContaining('1001 was already issued') };

  async function issueFirstInvoice() {
    const { admin, driver } = await createTestCarrier(server);
    const load = await createDeliveredLoad({ admin, driver });
    return { admin, invoice: await createTestInvoice(admin, load) };
  }

  async function getErrorFields(admin, changes) {
    return (await admin.sendRequest('PATCH', '/company', changes)).body.error.fields;
  }

  it('refuses the issued number', async () => {
    const { admin } = await issueFirstInvoice();

    expect(await getErrorFields(admin, { nextInvoiceNo: 1001 })).toEqual(EXPECTED_FIELDS);
  });

  it('refuses the number of a voided invoice', async () => {
    const { admin, invoice } = await issueFirstInvoice();
    await admin.post(`/invoices/${invoice.id}/void`);

    expect(await getErrorFields(admin, { nextInvoiceNo: 1001 })).toEqual(EXPECTED_FIELDS);
  });

  it('refuses a prefix change that produces the issued number', async () => {
    const { admin } = await issueFirstInvoice();
    await admin.patch('/company', { invoicePrefix: 'BM-', nextInvoiceNo: 1001 });

    expect(await getErrorFields(admin, { invoicePrefix: '' })).toEqual(EXPECTED_FIELDS);
  });
});
