import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fetchSyncedLoad, listStopEvents, renderTrip } from '../support/driverScreens';
import { createTestAdmin } from '../support/factories';
import { saveNewLoad } from '../support/loadForm';
import {
  ADDRESS_ONLY_STOPS,
  DELIVERY_COORDINATES,
  offsetNorth,
  PICKUP_COORDINATES,
} from '../support/locations';
import { takePodPhotos } from '../support/podScenarios';
import { getTripTime } from '../support/readings';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestDevice, server } from '../support/testDevice';
import { createTripLoad, driveTrack, fetchMyLoads, parkAt } from '../support/trackingDevice';

describe('approximate stops', () => {
  async function renderPickupQuestion() {
    const trip = await renderTrip(ADDRESS_ONLY_STOPS);
    await parkAt(trip.device, PICKUP_COORDINATES, 0);
    await screen.findByText('Are you at the pickup?');
    return trip;
  }

  it("logs Yes as an arrival with the dwell's start time and position", async () => {
    const trip = await renderPickupQuestion();

    await pressButton('Yes');

    await screen.findByText('At pickup');
    expect((await fetchSyncedLoad(trip)).pickup).toMatchObject({
      ...PICKUP_COORDINATES,
      locationPrecision: 'precise',
      arrivedAt: getTripTime(0),
    });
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

  it("logs the pickup's times when the driver answers only at the delivery", async () => {
    const trip = await renderPickupQuestion();
    await driveTrack(trip.device, [[9000, 600]]);
    await parkAt(trip.device, DELIVERY_COORDINATES, 40_000);
    await screen.findByText('Were you at the pickup?');
    await screen.findByText('Are you at the delivery?');

    await fireEvent.press(screen.getAllByRole('button', { name: 'Yes' })[0]);

    await screen.findByText('Loaded');
    expect((await fetchSyncedLoad(trip)).pickup).toMatchObject({
      arrivedAt: getTripTime(0),
      departedAt: getTripTime(9000),
    });
  });
});

describe('a scanned load with two approximate stops, with no map keys', () => {
  async function startScannedTrip() {
    const owner = await createTestAdmin(server, { hasDriverRole: true });
    const device = createTestDevice({ hasMap: false });
    device.location.access = 'always';
    device.pickedPaths = ['tests/fixtures/documents/rate-confirmation.pdf'];
    await renderApp({ client: owner, device, url: '/loads/scan' });
    await pressButton('Choose a file');
    const load = await saveNewLoad(owner, 1);
    await owner.post(`/loads/${load.id}/assign`, { driverId: owner.user.id });
    await owner.post(`/loads/${load.id}/accept`, { occurredAt: getTripTime(0) });
    await fetchMyLoads(device);
    await renderApp({ device, url: `/loads/${load.id}/drive` });
    // Each dock is 2 km from its ZIP centroid.
    const docks = {
      pickup: offsetNorth(load.pickup, 2000),
      delivery: offsetNorth(load.delivery, 2000),
    };
    return { admin: owner, driver: owner, device, load, docks };
  }

  async function driveBetweenDocks({ device, docks }, handleStop = undefined) {
    await parkAt(device, docks.pickup, 0);
    await handleStop?.('pickup');
    await driveTrack(device, [[400, 600]], docks.pickup);
    await parkAt(device, docks.delivery, 40_000);
    await handleStop?.('delivery');
  }

  async function confirmQuestion(stopKind) {
    await screen.findByText(`Are you at the ${stopKind}?`);
    await pressButton('Yes');
    await screen.findByText(`At ${stopKind}`);
  }

  async function deliverWithConfirmations(trip) {
    await driveBetweenDocks(trip, confirmQuestion);
    await pressButton('Capture POD');
    await takePodPhotos(1);
    await pressButton('Confirm POD');
    await waitFor(async () => expect((await fetchSyncedLoad(trip)).status).toBe('delivered'));
  }

  it('goes from accept to POD with two confirmations', async () => {
    const trip = await startScannedTrip();

    await deliverWithConfirmations(trip);

    expect(await listStopEvents(trip)).toEqual([
      'at_pickup manual',
      'loaded gps',
      'at_delivery manual',
    ]);
  });

  it('needs no confirmation on the next load between the same facilities', async () => {
    const trip = await startScannedTrip();
    await deliverWithConfirmations(trip);
    const load = await createTripLoad(trip, {
      pickup: { address: trip.load.pickup.address },
      delivery: { address: trip.load.delivery.address },
    });
    await fetchMyLoads(trip.device);

    await driveBetweenDocks(trip);

    expect(await listStopEvents({ ...trip, load })).toEqual([
      'at_pickup gps',
      'loaded gps',
      'at_delivery gps',
    ]);
  });
});
