import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUpgradeRequestBilling } from '@/services/billing';

import {
  createDispatchedLoad,
  createTestAdmin,
  createTestCarrier,
  createTestMember,
} from '../support/factories';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {
  createCarrierWithInactiveDriver,
  createTwoDriverCarrier,
  purchaseTestPlan,
} from '../support/teamFactories';
import { createTestDevice, server } from '../support/testDevice';

function renderDrivers(admin) {
  return renderApp({ client: admin, url: '/drivers' });
}

async function chooseDriverAction(label: string) {
  await pressButton(/Marcus Reed/);
  await pressDialogButton('Marcus Reed', label);
}

describe('members', () => {
  it("shows a driver's truck number and current load", async () => {
    const carrier = await createTestCarrier(server);
    await carrier.driver.patch('/profile', { truckNumber: '12' });
    await createDispatchedLoad(carrier, { referenceNumbers: ['SF-7'] });

    await renderDrivers(carrier.admin);

    expect(await screen.findByText('Truck 12 · SF-7')).toBeOnTheScreen();
  });

  it('lists the members offline after a restart', async () => {
    const device = await renderDrivers((await createTestCarrier(server)).admin);
    await screen.findByText('Marcus Reed');
    await setOnline(device, false);

    await renderApp({ device, url: '/drivers' });

    expect(await screen.findByText('Marcus Reed')).toBeOnTheScreen();
  });

  it("opens the dialer with the driver's number", async () => {
    const { admin, driver } = await createTestCarrier(server);
    await driver.patch('/profile', { phone: '(303) 555-0142' });
    const device = await renderDrivers(admin);

    await pressButton('Call Marcus Reed');

    expect(device.externalApps.requests).toEqual([{ type: 'open_url', url: 'tel:+13035550142' }]);
  });

  it('shows a saved truck number in the list', async () => {
    await renderDrivers((await createTestCarrier(server)).admin);
    await chooseDriverAction('Edit truck and phone');
    await fillField('Truck number', ' 204 ');

    await pressButton('Save');

    expect(await screen.findByText('Truck 204 · Available')).toBeOnTheScreen();
  });

  it('frees the seat of a deactivated driver', async () => {
    await renderDrivers((await createTestCarrier(server)).admin);
    await chooseDriverAction('Deactivate');

    await pressDialogButton('Deactivate Marcus Reed?', 'Deactivate');

    expect(await screen.findByText('0 of 1 driver seat used')).toBeOnTheScreen();
  });

  it('explains why a driver with an active load cannot be deactivated', async () => {
    const carrier = await createTestCarrier(server);
    await createDispatchedLoad(carrier);
    await renderDrivers(carrier.admin);

    await chooseDriverAction('Deactivate');

    expect(
      await screen.findByText(/unassign load SF-48213 before you deactivate/),
    ).toBeOnTheScreen();
  });

  it('gives a reactivated driver a seat', async () => {
    await renderDrivers((await createCarrierWithInactiveDriver(server)).admin);

    await chooseDriverAction('Reactivate');

    expect(await screen.findByText('1 of 1 driver seat used')).toBeOnTheScreen();
  });

  it('opens the upgrade prompt for a reactivation past the limit', async () => {
    const { admin } = await createCarrierWithInactiveDriver(server);
    await createTestMember(admin, { name: 'Tess Okafor' });
    await renderDrivers(admin);

    await chooseDriverAction('Reactivate');

    expect(await screen.findByText('Upgrade to add a driver')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  it("hands a new invite's code to the share sheet", async () => {
    const admin = await createTestAdmin(server);
    const { externalApps } = await renderDrivers(admin);

    await pressButton('Invite a driver');

    await screen.findByText('Open invites');
    const [{ code }] = (await admin.get('/users')).openInvites;
    expect(externalApps.requests).toEqual([
      { type: 'share_text', text: expect.stringContaining(code) },
    ]);
  });

  it('invites a dispatcher while every driver seat is in use', async () => {
    const { admin } = await createTestCarrier(server);
    await renderDrivers(admin);
    await pressButton('Invite a dispatcher');

    await pressDialogButton('Invite a dispatcher?', 'Create invite');

    await screen.findByText('Open invites');
    expect((await admin.get('/users')).openInvites).toMatchObject([{ role: 'admin' }]);
  });

  it('frees the seat of a revoked invite', async () => {
    const admin = await createTestAdmin(server);
    const { code } = await admin.post('/invites', { role: 'driver' });
    await renderDrivers(admin);
    await pressButton(`Revoke invite ${code}`);

    await pressDialogButton('Revoke this invite?', 'Revoke');

    expect(await screen.findByText('0 of 1 driver seat used')).toBeOnTheScreen();
  });

  it('says that an invite needs a connection', async () => {
    const device = await renderDrivers(await createTestAdmin(server));
    await screen.findByText('No drivers yet');
    await setOnline(device, false);

    await pressButton('Invite a driver');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('plans', () => {
  async function renderPlans(admin, outcome = 'success') {
    const device = createTestDevice();
    device.billing.outcome = outcome;
    return renderApp({ client: admin, device, url: '/settings/plan' });
  }

  function renderProductionPlans(admin) {
    const device = createTestDevice();
    device.services.createBilling = createUpgradeRequestBilling;
    return renderApp({ client: admin, device, url: '/settings/plan' });
  }

  it.each([
    ['success', /You're now on Starter/, 'starter'],
    ['cancelled', /Purchase cancelled/, 'solo'],
    ['failure', /Couldn't change your plan/, 'solo'],
  ])('reports a purchase whose outcome is %s', async (outcome, expectedText, expectedPlan) => {
    const admin = await createTestAdmin(server);
    await renderPlans(admin, outcome);

    await pressButton('Upgrade to Starter');

    await screen.findByText(expectedText);
    expect((await admin.get('/billing/entitlement')).plan).toBe(expectedPlan);
  });

  it('clears the outcome of a purchase when another plan is selected', async () => {
    await renderPlans(await createTestAdmin(server), 'cancelled');
    await pressButton('Upgrade to Starter');
    await screen.findByText(/Purchase cancelled/);

    await fireEvent.press(screen.getByRole('radio', { name: /Growth/ }));

    await waitFor(() => expect(screen.queryByText(/Purchase cancelled/)).toBeNull());
  });

  it('returns to Drivers with more seats after an upgrade from the prompt', async () => {
    await renderDrivers((await createTestCarrier(server)).admin);
    await pressButton('Invite a driver');
    await pressDialogButton('Upgrade to add a driver', 'See plans');
    await fireEvent.press(await screen.findByRole('radio', { name: /Growth/ }));
    await pressButton('Upgrade to Growth');
    await screen.findByText("You're now on Growth.");

    await pressButton('Back');

    await screen.findByRole('heading', { name: 'Dispatchers' });
    expect(await screen.findByText('1 of 10 driver seats used')).toBeOnTheScreen();
  });

  it('leaves the plan unchanged and shows it as pending after a production request', async () => {
    const admin = await createTestAdmin(server);
    await renderProductionPlans(admin);

    await pressButton('Request Starter');

    await screen.findByText(/Starter is requested.*you stay on Solo/);
    expect(await admin.get('/billing/entitlement')).toMatchObject({
      plan: 'solo',
      pendingPlan: 'starter',
    });
  });

  it('shows a pending request on a later visit', async () => {
    const admin = await createTestAdmin(server);
    await admin.post('/billing/upgrade-requests', { plan: 'growth' });

    await renderProductionPlans(admin);

    expect(await screen.findByText(/Growth is requested/)).toBeOnTheScreen();
  });

  it('restores a plan that was granted elsewhere', async () => {
    const admin = await createTestAdmin(server);
    await renderProductionPlans(admin);
    await screen.findByText('Solo plan');
    await purchaseTestPlan(admin, 'growth');

    await pressButton('Restore purchases');

    expect(await screen.findByText("You're on the Growth plan.")).toBeOnTheScreen();
  });

  it('disables a plan with fewer seats than are in use', async () => {
    await renderPlans((await createTwoDriverCarrier(server)).admin);

    expect(await screen.findByRole('radio', { name: /Solo/ })).toBeDisabled();
  });
});
