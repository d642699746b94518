import { describe, expect, it } from 'vitest';

import {
  createDispatchedLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
} from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;
await createDispatchedLoad(carrier);
await createTestLoad(admin, {
  brokerName: "O'Neil 100% Cargo",
  referenceNumbers: ['ON_7', 'PO 5521'],
  pickup: { address: '75201' },
});
await createTestLoad(await createTestAdmin(server), { brokerName: 'Summit Brokerage' });

async function listLoadNumbers(client, query = {}) {
  const { loads } = await client.get(`/loads?${new URLSearchParams(query)}`);
  return loads.map((load) => load.referenceNumbers[0]);
}

describe('GET /loads', () => {
  it("lists the company's loads, newest first", async () => {
    expect(await listLoadNumbers(admin)).toEqual(['ON_7', 'SF-48213']);
  });

  it("lists only a driver's own loads", async () => {
    expect(await listLoadNumbers(driver)).toEqual(['SF-48213']);
  });

  it('filters by status', async () => {
    expect(await listLoadNumbers(admin, { status: 'new' })).toEqual(['ON_7']);
  });

  it.each([
    [' SUMMIT ', ['SF-48213']],
    ['#48213', ['SF-48213']],
    ['sf48213', ['SF-48213']],
    ['SF-48213', ['SF-48213']],
    ['marcus', ['SF-48213']],
    ['reed denver', ['SF-48213']],
    ['dallas, tx', ['ON_7']],
    ['o’neil', ['ON_7']],
    ['kansas city', ['ON_7', 'SF-48213']],
    ['summit dallas', []],
    ['%', ['ON_7']],
    ['_', ['ON_7']],
    ['\\', []],
  ])('matches searchText %j to %j', async (searchText, expected) => {
    expect(await listLoadNumbers(admin, { searchText })).toEqual(expected);
  });

  it('counts the matches of searchText in every status', async () => {
    const { countsByStatus } = await admin.get('/loads?status=new&searchText=summit');

    expect(countsByStatus).toMatchObject({ new: 0, dispatched: 1 });
  });

  it('searches the edited fields of a load', async () => {
    const newAdmin = await createTestAdmin(server);
    const load = await createTestLoad(newAdmin);

    await newAdmin.patch(`/loads/${load.id}`, { delivery: { address: 'Omaha, NE' } });

    expect(await listLoadNumbers(newAdmin, { searchText: 'omaha' })).toEqual(['SF-48213']);
  });

  it.each([
    [' sf-48213 ', ['SF-48213']],
    ['po 5521', ['ON_7']],
    ['SF-4821', []],
    ['', []],
  ])('matches referenceNumber %j to %j', async (referenceNumber, expected) => {
    expect(await listLoadNumbers(admin, { referenceNumber })).toEqual(expected);
  });

  it('returns each load once across pages when createdAt is equal', async () => {
    const newAdmin = await createTestAdmin(server);
    server.setCurrentTime(new Date().toISOString());
    const loads = await Promise.all(Array.from({ length: 26 }, () => createTestLoad(newAdmin)));

    const firstPage = await newAdmin.get('/loads');
    const lastPage = await newAdmin.get(`/loads?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.loads, ...lastPage.loads].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(loads.map(({ id }) => id).sort());
  });

  it('has no nextCursor on the last page', async () => {
    expect((await admin.get('/loads')).nextCursor).toBeNull();
  });

  it.each(['cursor=abc', 'status=lost', 'searchText=%00'])('answers 400 to %s', async (query) => {
    expect((await admin.sendRequest('GET', `/loads?${query}`)).status).toBe(400);
  });
});

describe('GET /brokers', () => {
  it("suggests the company's brokers that match searchText", async () => {
    expect((await admin.get('/brokers?searchText=sum')).brokers).toEqual([
      { name: 'Summit Freight', email: 'ap@summitfreight.test' },
    ]);
  });

  it('suggests a broker once, with its latest spelling and latest known email', async () => {
    const newAdmin = await createTestAdmin(server);
    await createTestLoad(newAdmin, { brokerName: 'ACME', brokerEmail: 'old@acme.test' });
    await createTestLoad(newAdmin, { brokerName: 'acme', brokerEmail: 'new@acme.test' });
    await createTestLoad(newAdmin, { brokerName: 'Acme', brokerEmail: null });

    expect((await newAdmin.get('/brokers')).brokers).toEqual([
      { name: 'Acme', email: 'new@acme.test' },
    ]);
  });
});
