import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { ApiClient, getLatestCode } from '@/dev/apiClient';
import { createFakeReceipt } from '@/dev/fakes/receipts';

import { createTestAdmin, generateEmail } from '../support/factories';
import {
  createServerResources,
  SERVER_ENTRY_PATH,
  spawnEntry,
  startServerProcess,
} from '@/dev/serverProcess';

const resources = await createServerResources();
afterAll(() => resources.close());

function runUntilExit(overrides) {
  return spawnEntry(SERVER_ENTRY_PATH, { ...resources.environment, ...overrides }).waitForExit();
}

async function startServerForTest() {
  const server = await startServerProcess(resources);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Returns the port of a listener that closes every connection. */
async function startDisconnectingListener() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  return listener.address().port;
}

/** Resolves once the server has received the headers. `finish` sends the body. */
async function startCodeRequest(server) {
  const clientRequest = request(`${server.apiUrl}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(clientRequest, 'continue');
  return {
    async finish() {
      clientRequest.end(JSON.stringify({ email: generateEmail() }));
      const [response] = await once(clientRequest, 'response');
      return response.resume();
    },
  };
}

/** Makes PostgreSQL fail with an error whose `detail` holds the new invite's row. */
async function rejectAdminInviteRows() {
  const client = new pg.Client(resources.environment.DATABASE_URL);
  await client.connect();
  await client.query(`alter table invites add constraint injected_fault check (role <> 'admin')`);
  await client.end();
}

describe('start-up', () => {
  it('exits naming each missing or invalid variable', async () => {
    const result = await runUntilExit({ SMTP_URL: undefined, MEDIA_DIRECTORY: '', PORT: 'http' });

    expect(result.exitCode).toBe(1);
    expect(result.output.trim().split('\n')).toEqual([
      'Missing environment variable SMTP_URL',
      'Missing environment variable MEDIA_DIRECTORY',
      expect.stringContaining('Invalid environment variable PORT'),
    ]);
  });

  it('exits with one line, without the password, when the database is unreachable', async () => {
    const address = `127.0.0.1:${await startDisconnectingListener()}/dockmile`;

    const result = await runUntilExit({ DATABASE_URL: `postgres://user:password@${address}` });

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`^Cannot connect to PostgreSQL at ${address} .+\n$`),
    });
  });
});

describe('billing', () => {
  it("refuses the dev fake's receipt", async () => {
    const admin = await createTestAdmin(await startServerForTest());
    const receipt = createFakeReceipt('growth');

    const response = await admin.sendRequest('POST', '/billing/purchases', { receipt });

    expect(response.body.error.code).toBe('invalid_receipt');
  });
});

describe('shutdown', () => {
  it('answers a request in progress before it exits with 0 on SIGTERM', async () => {
    const server = await startServerForTest();
    const codeRequest = await startCodeRequest(server);

    const exit = server.stop('SIGTERM');

    await server.waitForOutput('Server stopping');
    expect((await codeRequest.finish()).statusCode).toBe(204);
    expect((await exit).exitCode).toBe(0);
  });
});

describe('logs', () => {
  const secrets = { trackingToken: 'T'.repeat(32) };
  let entries;

  beforeAll(async () => {
    const server = await startServerProcess(resources);
    try {
      const admin = await createTestAdmin(server);
      secrets.sessionToken = admin.token;
      secrets.email = admin.user.email;
      secrets.signInCode = await getLatestCode(server, admin.user.email);
      secrets.inviteCode = (await admin.post('/invites', { role: 'driver' })).code;
      secrets.failedQueryParameter = admin.company.id;
      await admin.delete(`/invites/${secrets.inviteCode}`);
      await new ApiClient(server).sendRequest('GET', `/t/${secrets.trackingToken}`);
      await new ApiClient(server).sendRequest('GET', `/t/${secrets.trackingToken}/unknown`);
      await rejectAdminInviteRows();
      await admin.sendRequest('POST', '/invites', { role: 'admin' });
    } finally {
      const { output } = await server.stop();
      entries = output
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    }
  });

  it('has a JSON entry with the route pattern for a request', () => {
    expect(entries).toContainEqual(
      expect.objectContaining({
        method: 'DELETE',
        route: '/invites/:code',
        status: 204,
        durationMs: expect.any(Number),
      }),
    );
  });

  it('has the cause of a failed request', () => {
    expect(entries.find(({ err }) => err).err.message).toContain('injected_fault');
  });

  it.each([
    'sessionToken',
    'email',
    'signInCode',
    'inviteCode',
    'trackingToken',
    'failedQueryParameter',
  ])('omits the %s', (name) => {
    // A pid can equal a 6-digit code.
    const text = JSON.stringify(entries.map(({ pid, ...fields }) => fields));

    expect(text).not.toContain(secrets[name]);
  });
});
