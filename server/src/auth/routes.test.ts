import { DAY_MS, MINUTE_MS } from '@dockmile/domain/time';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { ApiClient, getLatestCode, signIn } from '@/dev/apiClient';
import { createTestAdmin, createTestCarrier, generateEmail } from '@/tests/support/factories';
import { getSessionStatus } from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

import { oneTimeCodes, sessions } from '../db/schema/auth';

const server = await startTestServer();
const anonymousClient = new ApiClient(server);

async function requestCode() {
  const email = generateEmail();
  await anonymousClient.post('/auth/code', { email });
  const code = await getLatestCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function verifyCode(email, code) {
  return anonymousClient.sendRequest('POST', '/auth/verify', { email, code });
}

describe('sign-in codes', () => {
  it('gives the same answer for known and unknown emails', async () => {
    const admin = await createTestAdmin(server);

    const responses = await Promise.all(
      [admin.user.email, generateEmail()].map((email) =>
        anonymousClient.sendRequest('POST', '/auth/code', { email }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it("ignores the email's case and surrounding spaces", async () => {
    const { email, code } = await requestCode();

    expect((await verifyCode(` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  it('refuses a wrong code with invalid_code', async () => {
    const { email, wrongCode } = await requestCode();

    expect((await verifyCode(email, wrongCode)).body.error.code).toBe('invalid_code');
  });

  it('accepts a code once when it is sent twice concurrently', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await requestCode();
    server.advanceClock(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).status).toBe(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the correct code after %i wrong attempts with %i',
    async (attemptCount, expectedStatus) => {
      const { email, code, wrongCode } = await requestCode();
      await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));

      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('uses up exactly 5 attempts for 50 concurrent wrong codes', async () => {
    const { email, wrongCode } = await requestCode();

    await Promise.all(Array.from({ length: 50 }, () => verifyCode(email, wrongCode)));

    const rows = await server.dependencies.database
      .select()
      .from(oneTimeCodes)
      .where(eq(oneTimeCodes.email, email));
    expect(rows).toMatchObject([{ attemptCount: 5 }]);
  });
});

describe('sessions', () => {
  it("omits the company's detention rate for a driver", async () => {
    const { admin, driver } = await createTestCarrier(server);
    await admin.patch('/company', { detentionHourlyRateCents: 7500 });

    expect((await driver.get('/auth/session')).company.detentionHourlyRateCents).toBeNull();
  });

  it('has no user and no company before set-up', async () => {
    const email = generateEmail();
    const client = await signIn(server, email);

    expect(await client.get('/auth/session')).toEqual({ email, user: null, company: null });
  });

  it('does not store the token', async () => {
    const client = await signIn(server, generateEmail());

    const rows = await server.dependencies.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(client.token);
  });

  it('ends on sign-out', async () => {
    const client = await signIn(server, generateEmail());

    await client.delete('/auth/session');

    expect(await getSessionStatus(client)).toBe(401);
  });

  it('expires after 90 days without use', async () => {
    const client = await signIn(server, generateEmail());
    server.advanceClock(90 * DAY_MS);

    expect(await getSessionStatus(client)).toBe(401);
  });

  it('is extended by use', async () => {
    const client = await signIn(server, generateEmail());
    server.advanceClock(89 * DAY_MS);
    await client.get('/auth/session');
    server.advanceClock(89 * DAY_MS);

    expect(await getSessionStatus(client)).toBe(200);
  });
});
