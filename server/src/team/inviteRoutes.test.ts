import { DAY_MS } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { signIn } from '@/dev/apiClient';
import {
  createTestAdmin,
  createTestCarrier,
  createTestMember,
  generateEmail,
} from '@/tests/support/factories';
import {
  createCarrierWithInactiveDriver,
  joinTestCompany,
  purchaseTestPlan,
} from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();

function sendInvite(admin, role = 'driver') {
  return admin.sendRequest('POST', '/invites', { role });
}

async function createOpenInvite() {
  const admin = await createTestAdmin(server);
  const { code } = await admin.post('/invites', { role: 'driver' });
  return { admin, code, invitee: await signIn(server, generateEmail()) };
}

function redeemCode(client, code) {
  return client.sendRequest('POST', '/invites/redeem', { code, name: 'Tess Okafor' });
}

describe('POST /invites', () => {
  it('returns an 8-character code without look-alike characters', async () => {
    expect((await createOpenInvite()).code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  it('refuses a second driver on Solo with plan_limit_reached', async () => {
    const { admin } = await createTestCarrier(server);

    expect(await sendInvite(admin)).toMatchObject({
      status: 409,
      body: { error: { code: 'plan_limit_reached' } },
    });
  });

  it('stores no invite past the limit', async () => {
    const { admin } = await createTestCarrier(server);

    await sendInvite(admin);

    expect((await admin.get('/users')).openInvites).toEqual([]);
  });

  it('creates one invite for ten concurrent requests and one free seat', async () => {
    const admin = await createTestAdmin(server);

    await Promise.all(Array.from({ length: 10 }, () => sendInvite(admin)));

    expect((await admin.get('/users')).openInvites).toHaveLength(1);
  });

  it('invites an admin when every seat is used', async () => {
    const { admin } = await createTestCarrier(server);

    expect((await sendInvite(admin, 'admin')).status).toBe(201);
  });

  it('invites a second driver after an upgrade', async () => {
    const { admin } = await createTestCarrier(server);
    await purchaseTestPlan(admin, 'starter');

    expect((await sendInvite(admin)).status).toBe(201);
  });

  it('reuses the seat of an expired invite', async () => {
    const { admin } = await createOpenInvite();
    server.advanceClock(7 * DAY_MS);

    expect((await sendInvite(admin)).status).toBe(201);
  });
});

describe('POST /invites/redeem', () => {
  it("ignores the code's case and spaces", async () => {
    const { admin, code, invitee } = await createOpenInvite();

    const response = await redeemCode(invitee, ` ${code.toLowerCase()} `);

    expect(response.body.user).toMatchObject({ companyId: admin.company.id, role: 'driver' });
  });

  it('admits one user for two concurrent redemptions of one code', async () => {
    const { admin, code, invitee } = await createOpenInvite();
    await purchaseTestPlan(admin, 'starter');
    const secondInvitee = await signIn(server, generateEmail());

    const responses = await Promise.all([
      redeemCode(invitee, code),
      redeemCode(secondInvitee, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it('refuses a code after 7 days', async () => {
    const { code, invitee } = await createOpenInvite();
    server.advanceClock(7 * DAY_MS);

    expect((await redeemCode(invitee, code)).body.error.code).toBe('invalid_invite');
  });

  it('refuses an active member of another company', async () => {
    const { code } = await createOpenInvite();
    const otherAdmin = await createTestAdmin(server);

    expect((await redeemCode(otherAdmin, code)).body.error.code).toBe('already_member');
  });

  it('restores the user of a deactivated member of the same company', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);

    const { user } = await joinTestCompany(admin, driver.user.email);

    expect(user).toEqual(driver.user);
  });

  it('keeps the phone of a returning member who gives none', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);
    await admin.patch(`/users/${driver.user.id}`, { phone: '303-555-0142' });

    const { user } = await joinTestCompany(admin, driver.user.email);

    expect(user.phone).toBe('+13035550142');
  });

  it("gives a returning admin the invite's role", async () => {
    const admin = await createTestAdmin(server);
    const formerAdmin = await createTestMember(admin, { role: 'admin' });
    await admin.post(`/users/${formerAdmin.user.id}/deactivate`);

    const { user } = await joinTestCompany(admin, formerAdmin.user.email, 'driver');

    expect(user.role).toBe('driver');
  });
});

describe('DELETE /invites/:code', () => {
  it('makes the code unusable', async () => {
    const { admin, code, invitee } = await createOpenInvite();

    await admin.delete(`/invites/${code}`);

    expect((await redeemCode(invitee, code)).body.error.code).toBe('invalid_invite');
  });

  it('frees the seat', async () => {
    const { admin, code } = await createOpenInvite();

    await admin.delete(`/invites/${code}`);

    expect((await admin.get('/users')).seats.usedCount).toBe(0);
  });

  it('refuses an invite that was already redeemed', async () => {
    const { admin, code, invitee } = await createOpenInvite();
    await redeemCode(invitee, code);

    expect((await admin.sendRequest('DELETE', `/invites/${code}`)).status).toBe(404);
  });
});
