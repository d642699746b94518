import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fetchSyncedLoad, listStopEvents, renderTrip } from '../support/driverScreens';
import { createTestAdmin } from '../support/factories';
import {
  ADDRESS_ONLY_STOPS,
  DELIVERY_ADDRESS,
  DELIVERY_COORDINATES,
  offsetNorth,
  PICKUP_ADDRESS,
  PICKUP_COORDINATES,
} from '../support/locations';
import { getTripTime } from '../support/readings';
import { pressButton, pressDialogButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';
import {
  createDeviceWithAccess,
  createTripLoad,
  parkAt,
  startHeadlessTrip,
} from '../support/trackingDevice';

async function markStep(label, confirmationTitle) {
  await pressButton(label);
  await pressDialogButton(confirmationTitle, label);
}

function expectDirectionsTo(device, destination) {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    android: `geo:0,0?q=${destination}`,
  });
  return waitFor(() => expect(device.externalApps.requests).toEqual([{ type: 'open_url', url }]));
}

describe('stops', () => {
  it("shows an appointment in the stop's time zone", async () => {
    const delivery = {
      address: DELIVERY_ADDRESS,
      localDate: '2027-07-09',
      localStartTime: '08:00',
    };

    await renderTrip({ delivery });

    expect(screen.getByText(/Jul 9.*8:00.AM.CDT/)).toBeOnTheScreen();
  });

  it('lists every reference number', async () => {
    await renderTrip({ referenceNumbers: ['SF-48213', 'PO 4500912837'] });

    expect(screen.getByText('SF-48213 PO 4500912837')).toBeOnTheScreen();
  });

  it('says that the driver confirms the arrival only at a stop without a pin', async () => {
    await renderTrip({ delivery: { address: DELIVERY_ADDRESS } });

    expect(screen.getAllByText(/you confirm this arrival/)).toHaveLength(1);
  });
});

describe('Navigate', () => {
  it("opens the maps app at the pickup's coordinates", async () => {
    const { device } = await renderTrip();

    await pressButton('Navigate');

    await expectDirectionsTo(device, '39.7842,-104.9317');
  });

  it('leads to the delivery once the truck is at the pickup', async () => {
    const { device } = await renderTrip();
    await parkAt(device, PICKUP_COORDINATES, 0);
    await screen.findByText('At pickup');

    await pressButton('Navigate');

    await expectDirectionsTo(device, '39.0881,-94.6889');
  });

  it('uses the address of an approximate stop', async () => {
    const { device } = await renderTrip(ADDRESS_ONLY_STOPS);

    await pressButton('Navigate');

    await expectDirectionsTo(device, encodeURIComponent(PICKUP_ADDRESS));
  });

  it('suggests Copy address when no maps app opens', async () => {
    const { device } = await renderTrip();
    jest.spyOn(device.externalApps, 'openUrl').mockRejectedValue(new Error('No activity'));

    await pressButton('Navigate');

    expect(await screen.findByText(/Use Copy address instead/)).toBeOnTheScreen();
  });

  it("copies a stop's address", async () => {
    const { device } = await renderTrip();

    await pressButton('Copy address of the delivery');

    expect(device.externalApps.requests).toEqual([{ type: 'copy_text', text: DELIVERY_ADDRESS }]);
  });
});

describe('location access', () => {
  it.each([
    ['denied', /Location is off for Dockmile/],
    ['services_off', /Location is off on this phone/],
    ['approximate', /Your location is approximate/],
    ['foreground', /only while using the app/],
    ['undetermined', /Allow location, and/],
  ])('explains access=%s', async (access, expectedText) => {
    await renderTrip({ access });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("leads to the phone's Settings", async () => {
    const { device } = await renderTrip({ access: 'denied' });

    await pressButton('Location settings');

    expect(device.externalApps.requests).toEqual([{ type: 'open_settings' }]);
  });

  it('does not claim to share a denied location', async () => {
    await renderTrip({ access: 'denied' });

    expect(screen.queryByText(/Sharing location/)).toBeNull();
  });

  it('offers a retry when updates fail to start', async () => {
    const { device } = await startHeadlessTrip();
    jest.spyOn(device.location, 'startUpdates').mockRejectedValueOnce(new Error('Not allowed'));
    await renderApp({ device });

    await pressButton('Try again');

    expect(await screen.findByText('Sharing location for load SF-48213')).toBeOnTheScreen();
  });
});

describe('sub-status', () => {
  it('advances to Capture POD by GPS while offline', async () => {
    const { device } = await renderTrip();
    await setOnline(device, false);

    await parkAt(device, PICKUP_COORDINATES, 0);
    await parkAt(device, DELIVERY_COORDINATES, 40_000);

    expect(await screen.findByRole('button', { name: 'Capture POD' })).toBeOnTheScreen();
  });

  it('logs the buttons of a driver who denied location with source manual', async () => {
    const trip = await renderTrip({ access: 'denied' });

    await markStep('Mark arrived', 'At the pickup?');
    await markStep('Mark loaded', 'Leaving the pickup?');
    await markStep('Mark arrived', 'At the delivery?');

    await screen.findByRole('button', { name: 'Capture POD' });
    expect(await listStopEvents(trip)).toEqual([
      'at_pickup manual',
      'loaded manual',
      'at_delivery manual',
    ]);
  });

  it('reaches POD Capture although GPS detected no stop', async () => {
    await renderTrip();

    await pressButton('Status not updating?');
    await pressButton('Mark delivered');

    expect(await screen.findByRole('heading', { name: 'Proof of delivery' })).toBeOnTheScreen();
  });

  it('moves a wrong pin to the fresh position of a manual arrival', async () => {
    const trip = await renderTrip({ access: 'approximate' });
    const dock = offsetNorth(PICKUP_COORDINATES, 2000);
    await trip.device.location.emitReadings([{ ...dock, recordedAt: new Date().toISOString() }]);

    await markStep('Mark arrived', 'At the pickup?');

    await screen.findByText('At pickup');
    expect((await fetchSyncedLoad(trip)).pickup).toMatchObject(dock);
  });

  it.each([
    ['stale', { recordedAt: getTripTime(0) }],
    ['from a moving truck', { speedMps: 20 }],
  ])('keeps the pin when the latest position is %s', async (_, overrides) => {
    const trip = await renderTrip({ access: 'approximate' });
    const reading = {
      ...offsetNorth(PICKUP_COORDINATES, 2000),
      recordedAt: new Date().toISOString(),
    };
    await trip.device.location.emitReadings([{ ...reading, ...overrides }]);

    await markStep('Mark arrived', 'At the pickup?');

    await screen.findByText('At pickup');
    expect((await fetchSyncedLoad(trip)).pickup).toMatchObject(PICKUP_COORDINATES);
  });

  it('makes Mark loaded the main action at a pickup that has no geofence', async () => {
    const { admin, device, load } = await startHeadlessTrip(ADDRESS_ONLY_STOPS);
    await admin.post(`/loads/${load.id}/sub-status`, { subStatus: 'at_pickup' });

    await renderApp({ device, url: `/loads/${load.id}/drive` });

    expect(await screen.findByRole('button', { name: 'Mark loaded' })).toBeOnTheScreen();
  });
});

describe('an owner-operator', () => {
  it('reaches the arrival question from the Load Board by tapping its notification', async () => {
    const owner = await createTestAdmin(server, { hasDriverRole: true });
    await createTripLoad({ admin: owner, driver: owner }, ADDRESS_ONLY_STOPS);
    const device = await renderApp({ client: owner, device: createDeviceWithAccess() });
    await screen.findByText('Sharing location for load SF-48213');
    await parkAt(device, PICKUP_COORDINATES, 0);

    await act(() => device.notifications.tapNotification('Are you at the pickup?'));

    expect(
      await screen.findByRole('heading', { name: 'Are you at the pickup?' }),
    ).toBeOnTheScreen();
  });

  it("opens the admin's Load Detail from the drive screen", async () => {
    const owner = await createTestAdmin(server, { hasDriverRole: true });
    const load = await createTripLoad({ admin: owner, driver: owner });
    await renderApp({ client: owner, url: `/loads/${load.id}/drive` });

    await pressButton('Manage load');

    expect(await screen.findByText(/\$2,000/)).toBeOnTheScreen();
  });
});
