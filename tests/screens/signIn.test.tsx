import { screen } from '@testing-library/react-native';

import { signIn } from '@/dev/apiClient';
import { createInviteMessage } from '@/lib/team/teamText';

import {
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
  generateEmail,
} from '../support/factories';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { requestCodeOnScreen, signInOnScreen } from '../support/signInOnScreen';
import { createCarrierWithInactiveDriver } from '../support/teamFactories';
import { createTestDevice, server, signInDevice } from '../support/testDevice';

const PHOTO = { uri: 'tests/fixtures/photo.jpg', mime: 'image/jpeg' };

async function listTabLabels() {
  const tabs = await screen.findAllByLabelText(/ tab$/);
  return tabs.map(({ props }) => props.accessibilityLabel.replace(' tab', ''));
}

describe('sign-in', () => {
  it('offers a retry and keeps the typed email when the request fails', async () => {
    const device = await renderApp();
    await setOnline(device, false);
    await fillField('Email', 'dana@bluemesa.test');

    await pressButton('Email me a code');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@bluemesa.test');
  });

  it('shows "Invalid code" for a refused code', async () => {
    await renderApp();
    const code = await requestCodeOnScreen(generateEmail());

    await fillField('Code', code === '000000' ? '111111' : '000000');
    await pressButton('Sign in');

    expect(await screen.findByText('Invalid code')).toBeOnTheScreen();
  });

  it('opens the privacy policy before an account exists', async () => {
    const { externalApps } = await renderApp();

    await pressButton('Privacy policy');

    expect(externalApps.requests).toEqual([{ type: 'open_url', url: `${server.apiUrl}/privacy` }]);
  });
});

describe('joining a company', () => {
  async function renderJoinForm() {
    const admin = await createTestAdmin(server);
    const invite = await admin.post('/invites', { role: 'driver' });
    await renderApp({ client: await signIn(server, generateEmail()) });
    await pressButton(/Join a company/);
    await fillField('Your name', 'Marcus Reed');
    return { admin, invite };
  }

  it('reduces a pasted invite message to its code', async () => {
    const { admin, invite } = await renderJoinForm();

    await fillField('Invite code', createInviteMessage(invite, admin.company.name));

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(invite.code);
  });

  it("gives the dispatcher the driver's phone number", async () => {
    const { admin, invite } = await renderJoinForm();
    await fillField('Invite code', invite.code);
    await fillField('Phone', '303 555 0142');

    await pressButton('Join company');

    await screen.findByText('You joined Blue Mesa Trucking LLC.');
    expect((await admin.get('/users')).users).toContainEqual(
      expect.objectContaining({ name: 'Marcus Reed', phone: '+13035550142' }),
    );
  });

  it('opens My Loads after joining with an invite code typed in lowercase', async () => {
    const { invite } = await renderJoinForm();
    await fillField('Invite code', ` ${invite.code.toLowerCase()} `);

    await pressButton('Join company');

    expect(await screen.findByRole('heading', { name: 'My Loads' })).toBeOnTheScreen();
  });
});

describe('a deactivated driver', () => {
  async function renderDeactivatedDriver() {
    const carrier = await createCarrierWithInactiveDriver(server);
    await renderApp({ client: await signIn(server, carrier.driver.user.email) });
    return carrier;
  }

  it('is told about the deactivation after signing in', async () => {
    await renderDeactivatedDriver();

    expect(await screen.findByText(/Your company deactivated your account/)).toBeOnTheScreen();
  });

  it('returns to My Loads after a reactivation, without a new code', async () => {
    const { admin, driver } = await renderDeactivatedDriver();
    await pressButton('Check again');
    await screen.findByText("You haven't been reactivated yet.");
    await admin.post(`/users/${driver.user.id}/reactivate`);

    await pressButton('Check again');

    expect(await screen.findByRole('heading', { name: 'My Loads' })).toBeOnTheScreen();
  });
});

describe('tabs', () => {
  it('gives a driver My Loads and Settings', async () => {
    await renderApp({ client: (await createTestCarrier(server)).driver });

    expect(await listTabLabels()).toEqual(['My Loads', 'Settings']);
  });

  it.each([
    [false, ['Loads', 'Map', 'Revenue', 'Drivers']],
    [true, ['Loads', 'My Loads', 'Map', 'Revenue', 'Drivers']],
  ])('gives an admin with hasDriverRole=%s the tabs %j', async (hasDriverRole, expectedLabels) => {
    await renderApp({ client: await createTestAdmin(server, { hasDriverRole }) });

    expect(await listTabLabels()).toEqual(expectedLabels);
  });
});

describe('stored session', () => {
  async function renderBoardWithLoad() {
    const admin = await createTestAdmin(server);
    await createTestLoad(admin, { brokerName: 'Cached Freight' });
    const device = await renderApp({ client: admin });
    await screen.findByText('Cached Freight');
    return { admin, device };
  }

  it('opens offline with the cached loads after a restart', async () => {
    const { device } = await renderBoardWithLoad();
    await setOnline(device, false);

    await renderApp({ device });

    expect(await screen.findByText('Cached Freight')).toBeOnTheScreen();
  });

  it('returns to sign-in when the server has ended the session', async () => {
    const { admin, device } = await renderBoardWithLoad();
    await admin.delete('/auth/session');

    await renderApp({ device });

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('reports an unsent photo on the sign-in screen after the session has ended', async () => {
    const carrier = await createTestCarrier(server);
    const load = await createInTransitLoad(carrier);
    const device = createTestDevice();
    const { writeQueue } = await signInDevice(device, carrier.driver);
    device.network.setOnline(false);
    await writeQueue.enqueueChanges(load, [{ type: 'pod', files: [PHOTO] }]);
    await device.runtime.sessionManager.signOut();

    await renderApp({ device });

    expect(await screen.findByText(/Not sent yet: 1 photo/)).toBeOnTheScreen();
  });

  it("shows the next user none of the previous user's loads", async () => {
    const nextAdmin = await createTestAdmin(server);
    await renderBoardWithLoad();
    await pressButton('Open Settings');
    await pressButton('Sign out');
    await pressDialogButton('Sign out?', 'Sign out');

    await signInOnScreen(nextAdmin.user.email);

    expect(await screen.findByText(/No loads yet/)).toBeOnTheScreen();
  });

  it('keeps the user signed in when a keychain read fails', async () => {
    const device = createTestDevice();
    await signInDevice(device, await createTestAdmin(server));
    jest
      .spyOn(device.services.tokenStorage, 'getToken')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await renderApp({ device });

    await pressButton('Try again');

    expect(await screen.findByText(/No loads yet/)).toBeOnTheScreen();
  });

  it('deletes a token that survived a reinstall', async () => {
    const device = createTestDevice();
    await device.services.tokenStorage.setToken('token-of-previous-install');

    await renderApp({ device });

    await screen.findByLabelText('Email');
    expect(await device.services.tokenStorage.getToken()).toBeNull();
  });
});
