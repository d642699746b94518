import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDispatchedLoad, createTestAdmin, createTestCarrier } from '../support/factories';
import { fillField, pressButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';

const FACTORING = {
  factorName: 'Keystone Capital',
  remitToAddress: 'PO Box 41, Dallas, TX 75201',
  submissionEmail: 'submit@keystone.test',
  noticeOfAssignment: 'Pay only Keystone Capital.',
};

async function renderSettings(client) {
  const device = await renderApp({ client });
  await pressButton('Open Settings');
  return device;
}

async function renderAdminForm(rowLabel: string) {
  const admin = await createTestAdmin(server);
  const device = await renderSettings(admin);
  await pressButton(rowLabel);
  return { admin, device };
}

async function saveForm(client) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit profile' });
  return client.get('/auth/session');
}

// Role queries do not recognize AndroidSwitch, whose value is in its `on` prop.
async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

function getSwitchValue(label: string) {
  const { props } = screen.getByLabelText(label);
  return props.on ?? props.value;
}

describe('profile', () => {
  it("saves a driver's name, truck and phone as typed", async () => {
    const { driver } = await createTestCarrier(server);
    await renderSettings(driver);
    await pressButton('Edit profile');
    await fillField('Your name', 'Marc Reed ');
    await fillField('Truck number', '7');
    await fillField('Phone', '(303) 555-0142');

    const { user } = await saveForm(driver);

    expect(user).toMatchObject({ name: 'Marc Reed', truckNumber: '7', phone: '+13035550142' });
  });

  it('adds the My Loads tab when "I also drive" is turned on', async () => {
    await renderSettings(await createTestAdmin(server));

    await setSwitch('I also drive', true);
    await pressButton('Back');

    expect(await screen.findByLabelText('My Loads tab')).toBeOnTheScreen();
  });

  it('opens the upgrade prompt when "I also drive" has no free seat', async () => {
    await renderSettings((await createTestCarrier(server)).admin);

    await setSwitch('I also drive', true);

    expect(await screen.findByText('Upgrade to add a driver')).toBeOnTheScreen();
  });

  it('keeps "I also drive" on while the admin has an active load', async () => {
    const admin = await createTestAdmin(server, { hasDriverRole: true });
    await createDispatchedLoad({ admin, driver: admin });
    await renderSettings(admin);

    await setSwitch('I also drive', false);

    await screen.findByText(/You have an active load/);
    await waitFor(() => expect(getSwitchValue('I also drive')).toBe(true));
  });
});

describe("a driver's access", () => {
  it('offers no company settings', async () => {
    await renderSettings((await createTestCarrier(server)).driver);

    await screen.findByText('Unsent work');
    expect(screen.queryByText('Company details')).toBeNull();
  });

  it('redirects a link to a company setting to My Loads', async () => {
    await renderApp({
      client: (await createTestCarrier(server)).driver,
      url: '/settings/invoices',
    });

    expect(await screen.findByRole('heading', { name: 'My Loads' })).toBeOnTheScreen();
  });
});

describe('company details', () => {
  it('saves the time zone', async () => {
    const { admin } = await renderAdminForm('Company details');
    await pressButton('Time zone');
    await pressButton('Eastern Time');

    const { company } = await saveForm(admin);

    expect(company.timeZone).toBe('America/New_York');
  });

  it('asks before discarding edits', async () => {
    await renderAdminForm('Company details');
    await fillField('Company name', 'Red Mesa');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the typed text when saving fails offline', async () => {
    const { device } = await renderAdminForm('Company details');
    await fillField('Company name', 'Red Mesa');
    await setOnline(device, false);

    await pressButton('Save');

    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Red Mesa');
  });
});

describe('invoice defaults', () => {
  it('shows the saved terms, prefix and number in Settings', async () => {
    const { admin } = await renderAdminForm('Invoice defaults');
    await fillField('Payment terms (days)', '45');
    await fillField('Invoice prefix', 'BM-');
    await fillField('Next invoice number', '5000');

    await saveForm(admin);

    expect(await screen.findByText('Net 45 · next is BM-5000')).toBeOnTheScreen();
  });

  it('rereads the next number when Settings gains focus', async () => {
    const { admin } = await renderAdminForm('Privacy');
    await admin.patch('/company', { nextInvoiceNo: 1007 });

    await pressButton('Back');

    expect(await screen.findByText('Net 30 · next is 1007')).toBeOnTheScreen();
  });

  it('does not overwrite a next number that advanced while the form was open', async () => {
    const { admin } = await renderAdminForm('Invoice defaults');
    await fillField('Payment terms (days)', '15');
    await admin.patch('/company', { nextInvoiceNo: 1007 });

    const { company } = await saveForm(admin);

    expect(company).toMatchObject({ paymentTermsDays: 15, nextInvoiceNo: 1007 });
  });

  it('keeps an edited field when a refresh updates another', async () => {
    const { admin, device } = await renderAdminForm('Invoice defaults');
    await fillField('Payment terms (days)', '15');
    await admin.patch('/company', { nextInvoiceNo: 1007 });

    await device.runtime.sessionManager.refreshSession();

    await screen.findByDisplayValue('1007');
    expect(screen.getByLabelText('Payment terms (days)')).toHaveDisplayValue('15');
  });
});

describe('detention and factoring', () => {
  it('turns detention on with a rate', async () => {
    const { admin } = await renderAdminForm('Detention');
    await fillField('Hourly rate', '$62.50');

    const { company } = await saveForm(admin);

    expect(company).toMatchObject({ detentionHourlyRateCents: 6250, detentionFreeMinutes: 120 });
  });

  it('saves factoring with the default notice of assignment', async () => {
    const { admin } = await renderAdminForm('Factoring');
    await setSwitch('I use a factoring company', true);
    await fillField('Factoring company', FACTORING.factorName);
    await fillField('Remit-to address', FACTORING.remitToAddress);
    await fillField('Submission email', FACTORING.submissionEmail);

    const { company } = await saveForm(admin);

    expect(company.factoring).toEqual({
      ...FACTORING,
      noticeOfAssignment: expect.stringContaining('This invoice has been assigned'),
    });
  });

  it('shows a missing factoring value at its field', async () => {
    await renderAdminForm('Factoring');
    await setSwitch('I use a factoring company', true);

    await pressButton('Save');

    expect(await screen.findByText("Enter your factoring company's name")).toBeOnTheScreen();
  });

  it('turns factoring off', async () => {
    const admin = await createTestAdmin(server);
    await admin.patch('/company', { factoring: FACTORING });
    await renderSettings(admin);
    await pressButton('Factoring');
    await setSwitch('I use a factoring company', false);

    const { company } = await saveForm(admin);

    expect(company.factoring).toBeNull();
  });
});

describe('privacy', () => {
  it('links to the contact section of the served policy', async () => {
    const device = await renderSettings(await createTestAdmin(server));
    await pressButton('Privacy');
    await screen.findByText('Financial information');

    await pressButton('Privacy contact');

    expect(device.externalApps.requests).toEqual([
      { type: 'open_url', url: `${server.apiUrl}/privacy#contact` },
    ]);
  });
});
