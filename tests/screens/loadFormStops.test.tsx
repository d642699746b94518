/** @jest-environment ./tests/jest/chicagoEnvironment.cjs */
import { formatAppointment } from '@dockmile/domain/stopTimeFormat';
import { screen } from '@testing-library/react-native';
import { set } from 'date-fns/set';

import {
  createDeliveredLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
} from '../support/factories';
import {
  dragMapLeft,
  fillRequiredFields,
  renderAdminRoute,
  renderEditForm,
  saveEditedLoad,
  saveNewLoad,
} from '../support/loadForm';
import { PICKUP_ADDRESS, PICKUP_COORDINATES } from '../support/locations';
import {
  confirmNativePicker,
  DeviceDatePicker,
  getNativePickerDate,
} from '../support/nativeDatePicker';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { createTestDevice, server } from '../support/testDevice';

const NEARBY_ADDRESS = '4900 Dahlia St, Denver, CO 80216';

async function openPickupLocationOptions(device = createTestDevice()) {
  const { admin } = await renderAdminRoute('/loads/new', device);
  await fillRequiredFields();
  await screen.findByText(/^Times are .* Denver, CO/);
  await pressButton('Set exact location of the pickup');
  return { admin, device };
}

async function pasteLocation(text) {
  await pressButton('Paste a link or coordinates');
  await fillField('Maps link or coordinates', text);
  await pressButton('Use this location');
}

async function editPinnedLoad() {
  const admin = await createTestAdmin(server);
  const load = await createTestLoad(admin);
  await renderEditForm(admin, load);
  return { admin, load };
}

describe('stop location', () => {
  it.each([
    [PICKUP_ADDRESS, 'Approximate location'],
    ['Gate 4, behind the mill', 'Unknown location'],
  ])('describes %j as %j', async (address, expectedTitle) => {
    await renderAdminRoute('/loads/new');

    await fillField('Pickup address', address);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('saves the coordinates of a pasted maps link as a precise location', async () => {
    const { admin } = await openPickupLocationOptions();
    await pasteLocation('https://maps.google.com/?q=39.7842,-104.9317');

    const { pickup } = await saveNewLoad(admin);

    expect(pickup).toMatchObject({ ...PICKUP_COORDINATES, locationPrecision: 'precise' });
  });

  it('explains that a short link has no coordinates', async () => {
    await openPickupLocationOptions();

    await pasteLocation('https://maps.app.goo.gl/AbC123');

    expect(await screen.findByText(/A short link doesn't hold the location/)).toBeOnTheScreen();
  });

  it('warns about a pin that is far from the address', async () => {
    await openPickupLocationOptions();

    await pasteLocation('39.7842, 104.9317');

    expect(await screen.findByText(/This pin is far from Denver, CO/)).toBeOnTheScreen();
  });

  it("saves the phone's current position", async () => {
    const { admin, device } = await openPickupLocationOptions();
    await pressButton('Use my current position');
    await screen.findByText('Pinned location');

    const { pickup } = await saveNewLoad(admin);

    expect(pickup).toMatchObject(device.location.currentCoordinates);
  });

  it('says that the current position needs the location permission', async () => {
    const { device } = await openPickupLocationOptions();
    device.location.access = 'denied';

    await pressButton('Use my current position');

    expect(await screen.findByText(/Allow location for Dockmile/)).toBeOnTheScreen();
  });

  it('makes a stop approximate when its pin is removed', async () => {
    const { admin, load } = await editPinnedLoad();
    await pressButton('Change location of the pickup');
    await pressButton('Remove the pin');

    const { pickup } = await saveEditedLoad(admin, load);

    expect(pickup.locationPrecision).toBe('approximate');
  });

  it('removes the pin with a notice when the address changes', async () => {
    const { admin, load } = await editPinnedLoad();
    await fillField('Pickup address', NEARBY_ADDRESS);
    await screen.findByText('The address changed, so its pin was removed.');

    const { pickup } = await saveEditedLoad(admin, load);

    expect(pickup.locationPrecision).toBe('approximate');
  });

  it('keeps the pin of a corrected address on request', async () => {
    const { admin, load } = await editPinnedLoad();
    await fillField('Pickup address', NEARBY_ADDRESS);
    await pressButton('Keep the pin');

    const { pickup } = await saveEditedLoad(admin, load);

    expect(pickup).toMatchObject({ ...PICKUP_COORDINATES, address: NEARBY_ADDRESS });
  });

  it('shows a stop as approximate after its saved facility is cleared', async () => {
    const carrier = await createTestCarrier(server);
    await createDeliveredLoad(carrier);
    await renderApp({ client: carrier.admin, url: '/loads/new' });
    await fillField('Pickup address', PICKUP_ADDRESS);
    await screen.findByText('Saved facility');

    await pressButton('Change location of the pickup');
    await pressButton('Clear the saved facility');
    await pressButton('Clear facility');

    expect(await screen.findByText('Approximate location')).toBeOnTheScreen();
  });
});

describe('pin picker', () => {
  function getConfirmButton() {
    return screen.getByRole('button', { name: 'Use this location' });
  }

  it('saves the center of the moved map as a precise location', async () => {
    const { admin, load } = await editPinnedLoad();
    await pressButton('Change location of the pickup');
    await pressButton('Drop a pin on the map');
    await dragMapLeft(180);
    await pressButton('Use this location');

    const { pickup } = await saveEditedLoad(admin, load);

    expect(pickup).toMatchObject({
      lat: expect.closeTo(PICKUP_COORDINATES.lat, 5),
      lng: expect.closeTo(PICKUP_COORDINATES.lng + 0.0117, 4),
      locationPrecision: 'precise',
    });
  });

  it('refuses a pin that is still on the ZIP centroid', async () => {
    await openPickupLocationOptions();

    await pressButton('Drop a pin on the map');

    await screen.findByText('Place the pin');
    expect(getConfirmButton()).toBeDisabled();
  });

  it('refuses a pin after zooming out', async () => {
    await openPickupLocationOptions();
    await pressButton('Drop a pin on the map');
    await dragMapLeft(180);

    await pressButton('Zoom out');

    expect(getConfirmButton()).toBeDisabled();
  });

  it('is not offered in a build without a map', async () => {
    await openPickupLocationOptions(createTestDevice({ hasMap: false }));

    await screen.findByText('Paste a link or coordinates');
    expect(screen.queryByText('Drop a pin on the map')).toBeNull();
  });
});

describe('an 08:00 appointment in Denver, entered on a phone in Chicago', () => {
  async function pickOnNativePicker(label, localFields) {
    await pressButton(label);
    await confirmNativePicker(set(getNativePickerDate(), localFields));
  }

  // Daylight-saving time starts on March 14, 2027.
  async function createLoadOnMarch13() {
    const carrier = await createTestCarrier(server, { timeZone: 'America/Chicago' });
    const device = createTestDevice();
    device.services.DatePicker = DeviceDatePicker;
    await renderApp({ client: carrier.admin, device, url: '/loads/new' });
    await fillRequiredFields();
    await pickOnNativePicker('Pickup date', { year: 2027, month: 2, date: 13 });
    await pickOnNativePicker('Pickup from', { hours: 8, minutes: 0 });
    return { ...carrier, device, load: await saveNewLoad(carrier.admin) };
  }

  async function savePickupDay({ admin, device, load }, dayOfMonth) {
    await renderApp({ device, url: `/loads/${load.id}/edit` });
    await pickOnNativePicker('Pickup date', { date: dayOfMonth });
    await pickOnNativePicker('Pickup from', {});
    return (await saveEditedLoad(admin, load)).pickup;
  }

  it('shows as 8:00 AM MST to the dispatcher', async () => {
    await createLoadOnMarch13();

    expect(await screen.findByText('Mar 13, 8:00 AM MST')).toBeOnTheScreen();
  });

  it('stays at 08:00 Mountain time through repeated saves across the daylight-saving change', async () => {
    const context = await createLoadOnMarch13();

    const pickups = [];
    for (const dayOfMonth of [14, 13, 15]) pickups.push(await savePickupDay(context, dayOfMonth));

    expect(pickups.map((pickup) => [formatAppointment(pickup), pickup.windowStart])).toEqual([
      ['Mar 14, 8:00 AM MDT', '2027-03-14T14:00:00.000Z'],
      ['Mar 13, 8:00 AM MST', '2027-03-13T15:00:00.000Z'],
      ['Mar 15, 8:00 AM MDT', '2027-03-15T14:00:00.000Z'],
    ]);
  });

  it('shows as 8:00 AM MST to the driver', async () => {
    const { admin, driver, load } = await createLoadOnMarch13();
    await admin.post(`/loads/${load.id}/assign`, { driverId: driver.user.id });

    await renderApp({ client: driver });

    expect(await screen.findByText('Mar 13, 8:00 AM MST')).toBeOnTheScreen();
  });

  it('shows as 8:00 AM MST to the broker', async () => {
    const { admin, load } = await createLoadOnMarch13();

    const { url } = await admin.post(`/loads/${load.id}/tracking-link`);

    expect(await (await fetch(url)).text()).toContain('Mar 13, 8:00 AM MST');
  });
});
