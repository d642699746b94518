import { HOUR_MS } from '@dockmile/domain/time';
import { lt } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { ApiClient, signIn } from '@/dev/apiClient';
import { generateEmail } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

import { rateLimits } from '../db/schema/auth';

const LIMITS = { perEmail: 2, perClientAddress: 3 };

const server = await startTestServer({
  settings: { codeRequestLimits: LIMITS, codeAttemptLimits: LIMITS },
});
const { database, settings } = server.dependencies;
const anonymousClient = new ApiClient(server);

beforeEach(async () => {
  settings.trustedProxyCount = 0;
  await database.delete(rateLimits);
});

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

function requestCode(email, headers = {}) {
  return anonymousClient.sendRequest('POST', '/auth/code', { email }, headers);
}

function requestForwardedCode(forwardedFor) {
  return requestCode(generateEmail(), { 'X-Forwarded-For': forwardedFor });
}

function redeemUnknownInvite(client) {
  return client.sendRequest('POST', '/invites/redeem', { code: 'AAAAAAAA', name: 'Tess' });
}

describe('rate limits', () => {
  it('limits sign-in code requests per email', async () => {
    const email = generateEmail();

    expect(await collectStatuses(3, () => requestCode(email))).toEqual([204, 204, 429]);
  });

  it('limits sign-in code requests per client address', async () => {
    const statuses = await collectStatuses(4, () => requestCode(generateEmail()));

    expect(statuses).toEqual([204, 204, 204, 429]);
  });

  it('admits requests again after the window has ended', async () => {
    const email = generateEmail();
    await collectStatuses(3, () => requestCode(email));
    await database.update(rateLimits).set({ expire: Date.now() - 1 });

    expect((await requestCode(email)).status).toBe(204);
  });

  it('limits the sign-in codes of one email to four windows a day', async () => {
    const email = generateEmail();

    const statuses = await collectStatuses(9, async () => {
      await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now() + HOUR_MS));
      return requestCode(email);
    });

    expect(statuses.indexOf(429)).toBe(4 * LIMITS.perEmail);
  });

  it('limits code verification per client address', async () => {
    const statuses = await collectStatuses(4, () =>
      anonymousClient.sendRequest('POST', '/auth/verify', {
        email: generateEmail(),
        code: '123456',
      }),
    );

    expect(statuses).toEqual([400, 400, 400, 429]);
  });

  it('limits invite redemption per email', async () => {
    const client = await signIn(server, generateEmail());

    expect(await collectStatuses(3, () => redeemUnknownInvite(client))).toEqual([404, 404, 429]);
  });

  it('limits invite redemption per client address', async () => {
    const clients = [await signIn(server, generateEmail()), await signIn(server, generateEmail())];

    const statuses = await collectStatuses(4, (index) => redeemUnknownInvite(clients[index % 2]));

    expect(statuses).toEqual([404, 404, 404, 429]);
  });

  it('limits deletion code requests per email', async () => {
    const client = await signIn(server, generateEmail());

    const statuses = await collectStatuses(3, () =>
      client.sendRequest('POST', '/account/deletion/code'),
    );

    expect(statuses).toEqual([204, 204, 429]);
  });
});

describe('client address', () => {
  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const statuses = await collectStatuses(4, (index) => requestForwardedCode(`192.0.2.${index}`));

    expect(statuses).toEqual([204, 204, 204, 429]);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    settings.trustedProxyCount = 1;

    const statuses = await collectStatuses(4, (index) => requestForwardedCode(`192.0.2.${index}`));

    expect(statuses).toEqual([204, 204, 204, 204]);
  });

  it("ignores the entries before the trusted proxy's entry", async () => {
    settings.trustedProxyCount = 1;

    const statuses = await collectStatuses(4, (index) =>
      requestForwardedCode(`192.0.2.${index}, 198.51.100.7`),
    );

    expect(statuses).toEqual([204, 204, 204, 429]);
  });
});
