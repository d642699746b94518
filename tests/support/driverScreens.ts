import { screen } from '@testing-library/react-native';

import { createDispatchedLoad, createTestCarrier } from './factories';
import { pressButton, renderApp } from './renderApp';
import { createTestDevice, server } from './testDevice';
import { createDeviceWithAccess, createTripLoad } from './trackingDevice';

/** Opens My Loads with one dispatched load, on a phone that has not been asked for location. */
export async function renderDispatchedLoad(promptAnswer = 'always') {
  const carrier = await createTestCarrier(server);
  const load = await createDispatchedLoad(carrier);
  const device = createTestDevice();
  device.location.promptAnswer = promptAnswer;
  await renderApp({ client: carrier.driver, device });
  return { ...carrier, load, device };
}

export async function acceptOnScreen() {
  await pressButton('Accept');
  await pressButton('Accept and continue');
}

/** Opens the driver's Load Detail for a load that is en route. */
export async function renderTrip({ access = 'always', ...loadOverrides } = {}) {
  const carrier = await createTestCarrier(server);
  const load = await createTripLoad(carrier, loadOverrides);
  const device = await renderApp({
    client: carrier.driver,
    device: createDeviceWithAccess(access),
  });
  await pressButton(/Summit Freight/);
  await screen.findByText('Stops');
  return { ...carrier, load, device };
}

/** Sends the phone's queued writes, and returns the admin's view of the load. */
export async function fetchSyncedLoad({ admin, device, load }) {
  await device.backgroundSync.runTask();
  return admin.get(`/loads/${load.id}`);
}

export async function listStopEvents(trip) {
  const { statusEvents } = await fetchSyncedLoad(trip);
  return statusEvents
    .filter(({ to }) => ['at_pickup', 'loaded', 'at_delivery'].includes(to))
    .map(({ to, source }) => `${to} ${source}`);
}
