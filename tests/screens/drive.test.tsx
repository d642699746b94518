import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fetchSyncedLoad, renderTrip } from '../support/driverScreens';
import { createTestAdmin } from '../support/factories';
import { DELIVERY_ADDRESS, DELIVERY_COORDINATES, offsetNorth, PICKUP_ADDRESS, PICKUP_COORDINATES } from '../support/locations';
import { getTripTime } from '../support/readings';
import { pressButton, pressDialogButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';
import { createTripLoad, driveTrack, enqueuePod, fetchMyLoads, startHeadlessTrip } from '../support/trackingDevice';

const ADDRESS_ONLY_STOPS = { pickup: { address: PICKUP_ADDRESS }, delivery: { address: DELIVERY_ADDRESS } };

function parkAt(device, coordinates, startSeconds) {
  const track = [0, 150, 300].map((seconds) => [startSeconds + seconds, 0]);
  return driveTrack(device, track, coordinates);
}

function leavePickup(device) {
  return driveTrack(device, [[400, 600]]);
}

async function markStep(label, confirmationTitle) {
  await pressButton(label);
  await pressDialogButton(confirmationTitle, label);
}

async function listStopEvents(trip) {
  const { statusEvents } = await fetchSyncedLoad(trip);
  return statusEvents
    .filter(({ to }) => ['at_pickup', 'loaded', 'at_delivery'].includes(to))
    .map(({ to, source }) => `${to} ${source}`);
}

function expectDirectionsTo(device, destination) {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    android: `geo:0,0?q=${destination}`,
  });
  return waitFor(() => expect(device.externalApps.requests).toEqual([{ type: 'open_url', url }]));
}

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
    expect(await listStopEvents(trip)).toEqual(['at_pickup manual', 'loaded manual', 'at_delivery manual']);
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

  it('keeps the pin when the latest position is stale', async () => {
    const trip = await renderTrip({ access: 'approximate' });
    await driveTrack(trip.device, [[0, 2000]]);

    await markStep('Mark arrived', 'At the pickup?');

    await screen.findByText('At pickup');
    expect((await fetchSyncedLoad(trip)).pickup).toMatchObject(PICKUP_COORDINATES);
  });
});

describe('approximate stops', () => {
  async function renderPickupQuestion() {
    const trip = await renderTrip(ADDRESS_ONLY_STOPS);
    await parkAt(trip.device, PICKUP_COORDINATES, 0);
    await screen.findByText('Are you at the pickup?');
    return trip;
  }

  async function deliverWithConfirmations() {
    const trip = await renderPickupQuestion();
    await pressButton('Yes');
    await screen.findByText('At pickup');
    await leavePickup(trip.device);
    await parkAt(trip.device, DELIVERY_COORDINATES, 40_000);
    await screen.findByText('Are you at the delivery?');
    await pressButton('Yes');
    await screen.findByRole('button', { name: 'Capture POD' });
    await enqueuePod(trip);
    await trip.device.backgroundSync.runTask();
    return trip;
  }

  it("logs Yes as an arrival with the dwell's start time and position", async () => {
    const trip = await renderPickupQuestion();

    await pressButton('Yes');

    await screen.findByText('At pickup');
    expect((await fetchSyncedLoad(trip)).pickup).toMatchObject({ ...PICKUP_COORDINATES, locationPrecision: 'precise', arrivedAt: getTripTime(0) });
  });

  it('removes the card and the notification after No', async () => {
    const { device } = await renderPickupQuestion();

    await pressButton('No');

    await waitFor(() => expect(screen.queryByText('Are you at the pickup?')).toBeNull());
    expect(device.notifications.listVisibleTitles()).not.toContain('Are you at the pickup?');
  });

  it('keeps an unanswered question across a restart', async () => {
    const { device } = await renderPickupQuestion();

    await renderApp({ device });

    expect(await screen.findByText('Are you at the pickup?')).toBeOnTheScreen();
  });

  it('takes a load from accept to POD with two confirmations', async () => {
    const trip = await deliverWithConfirmations();

    expect(await listStopEvents(trip)).toEqual(['at_pickup manual', 'loaded gps', 'at_delivery manual']);
  });

  it('needs no confirmation on the next load between the same facilities', async () => {
    const trip = await deliverWithConfirmations();
    const load = await createTripLoad(trip, ADDRESS_ONLY_STOPS);
    await fetchMyLoads(trip.device);

    await parkAt(trip.device, PICKUP_COORDINATES, 0);
    await leavePickup(trip.device);
    await parkAt(trip.device, DELIVERY_COORDINATES, 40_000);

    expect(await listStopEvents({ ...trip, load })).toEqual(['at_pickup gps', 'loaded gps', 'at_delivery gps']);
  });
});

describe('an owner-operator', () => {
  it("opens the admin's Load Detail from the drive screen", async () => {
    const owner = await createTestAdmin(server, { hasDriverRole: true });
    const load = await createTripLoad({ admin: owner, driver: owner });
    await renderApp({ client: owner, url: `/loads/${load.id}/drive` });

    await pressButton('Manage load');

    expect(await screen.findByText(/\$2,000/)).toBeOnTheScreen();
  });
});
