import { PRIVACY_POLICY_SECTIONS } from '@dockmile/domain/privacyPolicy';
import { describe, expect, it } from 'vitest';

import { ApiClient, getLatestCode } from '@/dev/apiClient';
import {
  createDispatchedLoad,
  createTestAdmin,
  createTestCarrier,
  createTestMember,
} from '@/tests/support/factories';
import { requestDeletionCode } from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();

function sendDeletion(client, body) {
  return client.sendRequest('POST', '/account/deletion', body);
}

describe('GET /privacy', () => {
  it.each(PRIVACY_POLICY_SECTIONS)('shows the section $title', async ({ title }) => {
    expect(await new ApiClient(server).get('/privacy')).toContain(`<h2>${title}</h2>`);
  });

  it('links the address for deletion requests', async () => {
    expect(await new ApiClient(server).get('/privacy')).toContain('mailto:privacy@dockmile.test');
  });
});

describe('GET /account/deletion', () => {
  it('reports that the last admin would delete the company', async () => {
    const { admin } = await createTestCarrier(server);

    expect((await admin.get('/account/deletion')).willDeleteCompany).toBe(true);
  });

  it('reports that one of two admins would not delete the company', async () => {
    const admin = await createTestMember(await createTestAdmin(server), { role: 'admin' });

    expect((await admin.get('/account/deletion')).willDeleteCompany).toBe(false);
  });

  it("counts a driver's active loads", async () => {
    const carrier = await createTestCarrier(server);
    await createDispatchedLoad(carrier);

    expect((await carrier.driver.get('/account/deletion')).activeLoadCount).toBe(1);
  });
});

describe('POST /account/deletion', () => {
  it('refuses a sign-in code', async () => {
    const { driver } = await createTestCarrier(server);
    await driver.post('/auth/code', { email: driver.user.email });
    const code = await getLatestCode(server, driver.user.email);

    expect((await sendDeletion(driver, { code })).body.error.code).toBe('invalid_code');
  });

  it('refuses the last admin without isCompanyDeletionConfirmed', async () => {
    const admin = await createTestAdmin(server);

    const response = await sendDeletion(admin, { code: await requestDeletionCode(admin) });

    expect(response.body.error.code).toBe('company_deletion_not_confirmed');
  });

  it('accepts the same code once the company deletion is confirmed', async () => {
    const admin = await createTestAdmin(server);
    const code = await requestDeletionCode(admin);
    await sendDeletion(admin, { code });

    const response = await sendDeletion(admin, { code, isCompanyDeletionConfirmed: true });

    expect(response.status).toBe(204);
  });

  it('leaves one admin when two delete their accounts concurrently', async () => {
    const admin = await createTestAdmin(server);
    const admins = [admin, await createTestMember(admin, { role: 'admin' })];
    const codes = await Promise.all(admins.map(requestDeletionCode));

    const responses = await Promise.all(
      admins.map((client, index) => sendDeletion(client, { code: codes[index] })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
