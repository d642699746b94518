import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  createDeliveredLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
} from '../support/factories';
import {
  fillRequiredFields,
  renderAdminRoute,
  renderEditForm,
  saveEditedLoad,
  saveNewLoad,
  waitForNewLoad,
} from '../support/loadForm';
import { fillField, pickDateOrTime, pressButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';

async function createAdminWithLoad() {
  const admin = await createTestAdmin(server);
  return { admin, load: await createTestLoad(admin) };
}

async function renderFormWithEarlierLoad() {
  const { admin } = await createAdminWithLoad();
  await renderApp({ client: admin, url: '/loads/new' });
}

async function renderOfflineFormWithCachedLoad() {
  const { admin, load } = await createAdminWithLoad();
  const device = await renderApp({ client: admin });
  await screen.findByText(load.brokerName);
  await setOnline(device, false);
  await renderApp({ device, url: '/loads/new' });
}

async function submitReversedDates() {
  await renderAdminRoute('/loads/new');
  await fillRequiredFields();
  await pickDateOrTime('Pickup date', '2027-02-02');
  await pickDateOrTime('Delivery date', '2027-02-01');
  await pressButton('Save');
}

describe('new load', () => {
  it('saves the fields as they were typed', async () => {
    const { admin } = await renderAdminRoute('/loads/new');
    await fillRequiredFields();
    await fillField('Broker email', ' AP@Summit.test ');
    await fillField('Reference numbers', 'SF-48213\nPO 77120');
    await fillField('Rate', '$1,850.50');

    const load = await saveNewLoad(admin);

    expect(load).toMatchObject({
      status: 'new',
      brokerEmail: 'ap@summit.test',
      referenceNumbers: ['SF-48213', 'PO 77120'],
      rateCents: 185_050,
    });
  });

  it("saves the load's own detention terms", async () => {
    const admin = await createTestAdmin(server);
    await admin.patch('/company', { detentionHourlyRateCents: 5000 });
    await renderApp({ client: admin, url: '/loads/new' });
    await fillRequiredFields();
    await pressButton('Detention terms');
    await fillField('Hourly rate', '60');
    await fillField('Free time (hours)', '1.5');

    const load = await saveNewLoad(admin);

    expect(load).toMatchObject({ detentionFreeMinutes: 90, detentionHourlyRateCents: 6000 });
  });

  it('offers no detention terms while the company has no hourly rate', async () => {
    await renderAdminRoute('/loads/new');

    await screen.findByLabelText('Broker');
    expect(screen.queryByText('Detention terms')).toBeNull();
  });

  it("opens the load's detail after an offline save", async () => {
    const { device } = await renderAdminRoute('/loads/new');
    await setOnline(device, false);
    await fillRequiredFields();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Stops' })).toBeOnTheScreen();
  });

  it('locates a load that was saved offline when it syncs', async () => {
    const { admin, device } = await renderAdminRoute('/loads/new');
    await setOnline(device, false);
    await fillRequiredFields();
    await screen.findAllByText('Not located yet');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Stops' });

    await setOnline(device, true);

    expect((await waitForNewLoad(admin)).pickup.locationPrecision).toBe('approximate');
  });

  it('focuses the first invalid field after a failed submit', async () => {
    await renderAdminRoute('/loads/new');
    await fillField('Broker', 'Summit Freight');
    const focusInput = jest.spyOn(TextInput.prototype, 'focus');

    await pressButton('Save');

    await screen.findByText('Enter an amount');
    expect(focusInput.mock.contexts.at(-1).props['aria-label']).toBe('Rate');
  });

  it('shows the first error beside the Save button', async () => {
    await submitReversedDates();

    expect(
      await screen.findByText("Delivery date: Delivery can't be before pickup"),
    ).toBeOnTheScreen();
  });

  it("clears the delivery date's error when the pickup date is corrected", async () => {
    await submitReversedDates();
    await screen.findByText("Delivery can't be before pickup");

    await pickDateOrTime('Pickup date', '2027-02-01');

    expect(screen.queryAllByText(/can't be before pickup/)).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    await renderAdminRoute('/loads/new');
    await fillField('Broker', 'Summit Freight');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each(['/loads/new', '/loads/scan'])('redirects a driver from %s to My Loads', async (url) => {
    await renderApp({ client: (await createTestCarrier(server)).driver, url });

    expect(await screen.findByRole('heading', { name: 'My Loads' })).toBeOnTheScreen();
  });
});

describe.each([
  ['the server', renderFormWithEarlierLoad],
  ['the offline cache', renderOfflineFormWithCachedLoad],
])('earlier loads from %s', (_source, renderForm) => {
  it("fills in a suggested broker's email", async () => {
    await renderForm();
    await fillField('Broker', 'summ');

    await pressButton('Summit Freight');

    expect(screen.getByLabelText('Broker email')).toHaveDisplayValue('ap@summitfreight.test');
  });

  it('warns that the load number already exists', async () => {
    await renderForm();

    await fillField('Reference numbers', 'sf-48213, PO 1');

    expect(await screen.findByText(/already have a load with this number/)).toBeOnTheScreen();
  });
});

describe('edit', () => {
  it("keeps both the typed text and another admin's change after a poll", async () => {
    const { admin, load } = await createAdminWithLoad();
    const device = await renderEditForm(admin, load);
    await fillField('Rate', '2100');
    await admin.patch(`/loads/${load.id}`, { referenceNumbers: ['SF-99999'] });
    await act(() => device.runtime.sessionManager.store.getState().member.loadCache.refetchLoads());
    await screen.findByText('SF-99999');

    const savedLoad = await saveEditedLoad(admin, load);

    expect(savedLoad).toMatchObject({ rateCents: 210_000, referenceNumbers: ['SF-99999'] });
  });

  it('has no rate or detention fields on a paid load', async () => {
    const carrier = await createTestCarrier(server);
    const load = await createDeliveredLoad(carrier, { detentionHourlyRateCents: 6000 });
    await carrier.admin.post(`/loads/${load.id}/mark-paid`);

    await renderEditForm(carrier.admin, load);

    await screen.findByText(/This load is paid/);
    expect(screen.queryAllByLabelText(/^(Rate|Detention terms)$/)).toEqual([]);
  });
});
