import { screen, waitFor } from '@testing-library/react-native';

import { acceptOnScreen, fetchSyncedLoad, renderDispatchedLoad } from '../support/driverScreens';
import { createDeliveredLoad, createDispatchedLoad, createTestCarrier } from '../support/factories';
import { pressButton, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';
import { enqueuePod, startHeadlessTrip } from '../support/trackingDevice';

describe('accepting', () => {
  it('shows the disclosure before any permission prompt', async () => {
    const { device } = await renderDispatchedLoad();

    await pressButton('Accept');

    await screen.findByText(/even when the app is closed/);
    expect(device.location.access).toBe('undetermined');
  });

  it('asks for the foreground and then the background permission', async () => {
    const { device } = await renderDispatchedLoad();

    await acceptOnScreen();

    await waitFor(() => expect(device.location.access).toBe('always'));
  });

  it('accepts and reports location off when the permission is denied', async () => {
    const trip = await renderDispatchedLoad('denied');

    await acceptOnScreen();

    await screen.findByText(/Location is off for Dockmile/);
    expect(await fetchSyncedLoad(trip)).toMatchObject({
      status: 'in_transit',
      isLocationOff: true,
    });
  });

  it('accepts when the permission request fails', async () => {
    const trip = await renderDispatchedLoad();
    jest
      .spyOn(trip.device.location, 'requestForegroundPermission')
      .mockRejectedValue(new Error('No activity'));

    await acceptOnScreen();

    await screen.findByText('Stops');
    expect((await fetchSyncedLoad(trip)).status).toBe('in_transit');
  });

  it('starts sharing while offline', async () => {
    const { device } = await renderDispatchedLoad();
    await screen.findByText('SF-48213');
    await setOnline(device, false);

    await acceptOnScreen();

    expect(await screen.findByText('Sharing location for load SF-48213')).toBeOnTheScreen();
  });

  it('asks before accepting a second load, and then shares both', async () => {
    const trip = await startHeadlessTrip();
    await createDispatchedLoad(trip, { referenceNumbers: ['RT-2'] });
    await renderApp({ device: trip.device });

    await pressButton('Accept');
    await pressButton('Accept now');

    expect(await screen.findByText('Sharing location for loads RT-2, SF-48213')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  it('shows the empty state to a driver without loads', async () => {
    const { driver } = await createTestCarrier(server);

    await renderApp({ client: driver });

    expect(await screen.findByText('No loads right now')).toBeOnTheScreen();
  });

  it('lists a load delivered offline under "Waiting to upload"', async () => {
    const trip = await startHeadlessTrip();
    trip.device.network.setOnline(false);
    await enqueuePod(trip);

    await renderApp({ device: trip.device });

    await screen.findByText('Waiting to upload');
    expect(
      screen.getByRole('button', { name: /SF-48213.*0 of 1 uploaded.*pending upload/ }),
    ).toBeOnTheScreen();
  });

  it('lists a waiting POD whose load the server no longer returns', async () => {
    const trip = await startHeadlessTrip();
    trip.device.network.interceptor = ({ url }, forwardRequest) =>
      url.includes('/documents') ? Promise.reject(new TypeError('Timeout')) : forwardRequest();
    await trip.admin.post(`/loads/${trip.load.id}/assign`, { driverId: null });
    await enqueuePod(trip);

    await renderApp({ device: trip.device });

    expect(
      await screen.findByRole('button', { name: /SF-48213.*1 photo on this phone/ }),
    ).toBeOnTheScreen();
  });

  it('offers a POD page and a receipt on a recent delivery', async () => {
    const carrier = await createTestCarrier(server);
    await createDeliveredLoad(carrier);
    await renderApp({ client: carrier.driver });

    await pressButton('Load SF-48213');
    await pressButton('Add document');

    expect(await screen.findAllByRole('button', { name: /^(POD|Receipt)$/ })).toHaveLength(2);
  });
});

it('warns at sign-out that location sharing stops', async () => {
  const { device } = await startHeadlessTrip();
  await renderApp({ device, url: '/driver-settings' });
  await screen.findByText('Stops sharing your location');

  await pressButton('Sign out');

  expect(await screen.findByText(/^Location sharing stops/)).toBeOnTheScreen();
});
