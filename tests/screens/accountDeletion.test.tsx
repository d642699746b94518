import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getLatestCode, signIn } from '@/dev/apiClient';

import {
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestMember,
} from '../support/factories';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { createCarrierWithInactiveDriver, getSessionStatus } from '../support/teamFactories';
import { createTestDevice, server, signInDevice } from '../support/testDevice';

const DELETION_URL = '/settings/delete-account';
const PHOTO = { uri: 'tests/fixtures/photo.jpg', mime: 'image/jpeg' };

/** A driver with an in-transit load and a queued POD photo whose upload keeps failing. */
async function renderDriverWithUnsentPod() {
  const carrier = await createTestCarrier(server);
  const load = await createInTransitLoad(carrier);
  const device = createTestDevice();
  device.network.interceptor = ({ url }, forwardRequest) =>
    url.includes('/documents') ? Promise.reject(new TypeError('Upload failed')) : forwardRequest();
  const { writeQueue } = await signInDevice(device, carrier.driver);
  await writeQueue.enqueueChanges(load, [{ type: 'pod', files: [PHOTO] }]);
  await renderApp({ device, url: DELETION_URL });
  return { ...carrier, device, load };
}

/** A driver who has taken a POD photo and has not confirmed it. */
async function renderDriverWithPodDraft() {
  const carrier = await createTestCarrier(server);
  const load = await createInTransitLoad(carrier);
  const device = createTestDevice();
  const { podDrafts } = await signInDevice(device, carrier.driver);
  await podDrafts.finishCapture(load, 0, [PHOTO]);
  await renderApp({ device, url: DELETION_URL });
  return { ...carrier, device };
}

async function fillEmailedCode({ user }) {
  await pressButton('Email me a code to confirm');
  await screen.findByText('Confirm deletion');
  const code = await getLatestCode(server, user.email);
  await fillField('Code', code);
  return code;
}

async function confirmDeletion(buttonLabel = 'Delete my account') {
  await pressButton(buttonLabel);
  await screen.findByText('Your account was deleted.');
}

async function listMemberNames(admin) {
  return (await admin.get('/users')).users.map((user) => user.name);
}

function listLocalData(device) {
  return [...Object.keys(device.storageRecord), ...readdirSync(device.files.documentDirectory)];
}

describe('warnings', () => {
  it.each([
    ['an unsent photo', /1 photo.*will be lost/],
    ['an active load', /1 active load, which will go back to your dispatcher/],
  ])('warns about %s', async (_subject, expectedText) => {
    await renderDriverWithUnsentPod();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('warns about an unconfirmed POD', async () => {
    await renderDriverWithPodDraft();

    expect(await screen.findByText(/an unconfirmed POD, which will be lost/)).toBeOnTheScreen();
  });

  it('warns the last admin that the company is deleted too', async () => {
    await renderApp({ client: await createTestAdmin(server), url: DELETION_URL });

    expect(await screen.findByText(/also deletes Blue Mesa Trucking LLC/)).toBeOnTheScreen();
  });

  it('says that deletion needs a connection', async () => {
    const device = createTestDevice();
    await signInDevice(device, await createTestAdmin(server));
    device.network.setOnline(false);

    await renderApp({ device, url: DELETION_URL });

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes a driver from the company', async () => {
    const { admin, driver } = await renderDriverWithUnsentPod();
    await fillEmailedCode(driver);

    await confirmDeletion();

    expect(await listMemberNames(admin)).toEqual(['Dana Ortiz']);
  });

  it('leaves no stored value or photo on the phone', async () => {
    const { driver, device } = await renderDriverWithUnsentPod();
    await fillEmailedCode(driver);

    await confirmDeletion();

    expect(listLocalData(device)).toEqual([]);
  });

  it('leaves no unconfirmed POD photo on the phone', async () => {
    const { driver, device } = await renderDriverWithPodDraft();
    await fillEmailedCode(driver);

    await confirmDeletion();

    expect(listLocalData(device)).toEqual([]);
  });

  it('leaves no photo that was queued before a deactivation', async () => {
    const { admin, driver, device, load } = await renderDriverWithUnsentPod();
    await admin.post(`/loads/${load.id}/cancel`);
    await admin.post(`/users/${driver.user.id}/deactivate`);
    const client = await signIn(server, driver.user.email);
    await renderApp({ device, client, url: '/delete-account' });
    await fillEmailedCode(driver);

    await confirmDeletion();

    expect(listLocalData(device)).toEqual([]);
  });

  it('clears the phone when the deletion succeeds and its response is lost', async () => {
    const { driver, device } = await renderDriverWithUnsentPod();
    await fillEmailedCode(driver);
    const failUploads = device.network.interceptor;
    device.network.interceptor = async (request, forwardRequest) => {
      const response = await failUploads(request, forwardRequest);
      if (request.url.endsWith('/account/deletion')) throw new TypeError('Connection reset');
      return response;
    };

    await confirmDeletion();

    expect(listLocalData(device)).toEqual([]);
  });

  it('keeps the unsent photo when the code is wrong', async () => {
    const { driver, device } = await renderDriverWithUnsentPod();
    const code = await fillEmailedCode(driver);
    await fillField('Code', code === '000000' ? '111111' : '000000');

    await pressButton('Delete my account');

    await screen.findByText('Invalid code');
    expect(readdirSync(device.files.documentDirectory)).toHaveLength(1);
  });

  it("deletes the company with its last admin's account", async () => {
    const { admin, driver } = await createTestCarrier(server);
    await renderApp({ client: admin, url: DELETION_URL });
    await fillEmailedCode(admin);

    await confirmDeletion('Delete account and company');

    expect(await getSessionStatus(driver)).toBe(401);
  });

  it('keeps the company of an admin who became the last one after reading the warnings', async () => {
    const admin = await createTestAdmin(server);
    const secondAdmin = await createTestMember(admin, { role: 'admin' });
    await renderApp({ client: admin, url: DELETION_URL });
    await fillEmailedCode(admin);
    await admin.post(`/users/${secondAdmin.user.id}/deactivate`);

    await pressButton('Delete my account');

    await screen.findByText(/You're now the only dispatcher/);
    expect(await listMemberNames(admin)).toContain('Dana Ortiz');
  });

  it('deletes the account of a deactivated driver, who has no company', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);
    await renderApp({ client: await signIn(server, driver.user.email) });
    await pressButton('Delete account');
    await fillEmailedCode(driver);

    await confirmDeletion();

    expect(await listMemberNames(admin)).toEqual(['Dana Ortiz']);
  });
});
