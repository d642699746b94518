import { DAY_MS, MINUTE_MS } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { createTestAdmin } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

import { invites } from '../db/schema/accounts';
import { oneTimeCodes, rateLimits, sessions } from '../db/schema/auth';
import { idempotencyKeys } from '../db/schema/idempotency';
import { startMaintenance } from './startMaintenance';

const server = await startTestServer();
const { database } = server.dependencies;

/** Empties `table`, then adds rows to every table that expires. */
async function resetRows(table) {
  await database.delete(table);
  const admin = await createTestAdmin(server);
  await admin.sendRequest('POST', '/invites', { role: 'admin' }, { 'Idempotency-Key': 'invite' });
  await admin.post('/account/deletion/code');
}

describe.each([
  { name: 'one-time codes', table: oneTimeCodes, lifetimeMs: 10 * MINUTE_MS },
  { name: 'rate limits', table: rateLimits, lifetimeMs: DAY_MS },
  { name: 'invites', table: invites, lifetimeMs: 7 * DAY_MS },
  { name: 'sessions', table: sessions, lifetimeMs: 90 * DAY_MS },
  { name: 'idempotency keys', table: idempotencyKeys, lifetimeMs: 120 * DAY_MS },
])('maintenance of $name', ({ table, lifetimeMs }) => {
  it('keeps rows within their lifetime', async () => {
    await resetRows(table);
    server.advanceClock(lifetimeMs - 2 * MINUTE_MS);

    await startMaintenance(server.dependencies).stop();

    expect(await database.$count(table)).toBeGreaterThan(0);
  });

  it('deletes rows after their lifetime', async () => {
    await resetRows(table);
    server.advanceClock(lifetimeMs);

    await startMaintenance(server.dependencies).stop();

    expect(await database.$count(table)).toBe(0);
  });
});
