import { randomInt, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { describe, expect, it, vi } from 'vitest';

import { listEmails, signIn } from '@/dev/apiClient';
import {
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestMember,
  SAMPLE_JPEG,
  uploadTestDocument,
} from '@/tests/support/factories';
import {
  createCarrierWithInactiveDriver,
  deleteTestAccount,
  getSessionStatus,
  joinTestCompany,
} from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

import { createLogger } from '../logger';
import { enqueueEmail, waitForOutboxFlushes } from '../mail/outbox';
import { startMaintenance } from '../maintenance/startMaintenance';

const server = await startTestServer({ dependencies: { logger: createLogger('silent') } });
const { database, mediaStore, getCurrentTime } = server.dependencies;

const COMPANY_CONFIRMATION = { isCompanyDeletionConfirmed: true };

/** Creates an invoiced load, and puts the driver's data everywhere that the server stores it. */
async function createCarrierWithHistory() {
  const { admin, driver } = await createTestCarrier(server);
  const { id, email } = driver.user;
  const { name, phone } = await driver.patch('/profile', {
    name: `Driver ${randomUUID()}`,
    phone: `303${randomInt(2_000_000, 9_999_999)}`,
  });
  const load = await createInTransitLoad({ admin, driver });
  const position = {
    loadId: load.id,
    lat: 38 + Math.random(),
    lng: -100,
    recordedAt: getCurrentTime(),
  };
  await driver.post('/positions', { positions: [position] });
  await admin.sendRequest(
    'PATCH',
    `/loads/${load.id}`,
    { rateCents: 210_000 },
    { 'Idempotency-Key': 'edit' },
  );
  const pod = await uploadTestDocument(driver, load);
  const invoice = await admin.post('/invoices', { id: randomUUID(), loadId: load.id });
  await database.transaction((transaction) =>
    enqueueEmail(transaction, { to: email, subject: 'Not due', text: '' }, '2099-01-01T00:00:00Z'),
  );
  const driverValues = [id, email, name, phone, String(position.lat)];
  return { admin, driver, load, pod, invoice, driverValues };
}

/** Searches every table, so that a table added later is covered too. */
async function findTablesContaining(values) {
  const tables = await database.execute(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const statement = `select from ${tablename} as record where record::text like any($1)`;
    if ((await database.$client.query(statement, [patterns])).rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

describe("deletion of a member's account", () => {
  it('starts from a fixture that stores personal data in every expected table', async () => {
    const { driverValues } = await createCarrierWithHistory();

    expect(await findTablesContaining(driverValues)).toEqual(
      expect.arrayContaining([
        'idempotency_keys',
        'loads',
        'outbox_emails',
        'positions',
        'sessions',
        'users',
      ]),
    );
  });

  it('leaves their id, email, name, phone and position in no table', async () => {
    const { driver, driverValues } = await createCarrierWithHistory();

    await deleteTestAccount(driver);

    expect(await findTablesContaining(driverValues)).toEqual([]);
  });

  it('keeps the delivered load and its invoice', async () => {
    const { admin, driver, load, invoice } = await createCarrierWithHistory();

    await deleteTestAccount(driver);

    expect(await admin.get(`/loads/${load.id}`)).toMatchObject({
      status: 'delivered',
      driver: null,
      invoiceId: invoice.id,
    });
  });

  it('keeps the POD that they uploaded', async () => {
    const { admin, driver, pod } = await createCarrierWithHistory();

    await deleteTestAccount(driver);

    expect(await admin.get(`/documents/${pod.id}/content`)).toEqual(new Uint8Array(SAMPLE_JPEG));
  });

  it('returns their in-transit load to new', async () => {
    const { admin, driver } = await createTestCarrier(server);
    const load = await createInTransitLoad({ admin, driver });

    await deleteTestAccount(driver);

    expect(await admin.get(`/loads/${load.id}`)).toMatchObject({ status: 'new', driverId: null });
  });

  it('emails the admin about a load that lost its driver', async () => {
    const { admin, driver } = await createTestCarrier(server);
    await createInTransitLoad({ admin, driver }, { referenceNumbers: ['SF-1'] });

    await deleteTestAccount(driver);

    await waitForOutboxFlushes();
    const emails = await listEmails(server, admin.user.email);
    expect(emails.at(-1).subject).toBe('Load SF-1 needs a driver');
  });

  it('deletes the deactivated user of a person without a company', async () => {
    const { email } = (await createCarrierWithInactiveDriver(server)).driver.user;

    await deleteTestAccount(await signIn(server, email));

    expect(await findTablesContaining([email])).toEqual([]);
  });

  it('revokes the open admin invites that a deleted admin could have seen', async () => {
    const admin = await createTestAdmin(server);
    const secondAdmin = await createTestMember(admin, { role: 'admin' });
    await secondAdmin.post('/invites', { role: 'admin' });

    await deleteTestAccount(secondAdmin);

    expect((await admin.get('/users')).openInvites).toEqual([]);
  });

  it('keeps a company that has another admin, even with the confirmation', async () => {
    const admin = await createTestAdmin(server);
    const secondAdmin = await createTestMember(admin, { role: 'admin' });

    await deleteTestAccount(admin, COMPANY_CONFIRMATION);

    expect((await secondAdmin.get('/auth/session')).company).toEqual(admin.company);
  });
});

describe("deletion of the last admin's account", () => {
  it('leaves the company, its loads and its members in no table', async () => {
    const { admin, load, driverValues } = await createCarrierWithHistory();

    await deleteTestAccount(admin, COMPANY_CONFIRMATION);

    const values = [admin.company.id, admin.user.email, load.id, ...driverValues];
    expect(await findTablesContaining(values)).toEqual([]);
  });

  it("deletes the company's files and no others", async () => {
    const { admin } = await createCarrierWithHistory();
    await createCarrierWithHistory();
    const directoryNames = await readdir(server.mediaDirectory);

    await deleteTestAccount(admin, COMPANY_CONFIRMATION);

    expect(await readdir(server.mediaDirectory)).toEqual(
      directoryNames.filter((name) => name !== admin.company.id),
    );
  });

  it('retries a failed file deletion during maintenance', async () => {
    const { admin } = await createCarrierWithHistory();
    vi.spyOn(mediaStore, 'deleteCompanyFiles').mockRejectedValueOnce(new Error('EIO'));
    await deleteTestAccount(admin, COMPANY_CONFIRMATION);

    await startMaintenance(server.dependencies).stop();

    expect(await readdir(server.mediaDirectory)).not.toContain(admin.company.id);
  });

  it('keeps the session of a former member who has joined another company', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);
    const client = await joinTestCompany(await createTestAdmin(server), driver.user.email);

    await deleteTestAccount(admin, COMPANY_CONFIRMATION);

    expect(await getSessionStatus(client)).toBe(200);
  });
});
