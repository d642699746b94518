import { act, screen, waitFor } from '@testing-library/react-native';

import { createDispatchedLoad, createTestCarrier } from '../support/factories';
import { pressButton, renderApp } from '../support/renderApp';
import { server } from '../support/testDevice';

/** Accepts on the driver's screen, grants location, and waits until one reading is on the server. */
async function startTripOnScreen(driver, load) {
  const { location } = await renderApp({ client: driver });
  await pressButton(/^Accept/);
  await pressButton('Accept and continue');
  await waitFor(() => expect(location.notice).not.toBeNull());
  await act(async () => location.emitReadings([await location.getCurrentPosition()]));
  await waitFor(async () =>
    expect((await driver.get(`/loads/${load.id}`)).lastPosition).not.toBeNull(),
  );
}

it("acceptance check 5: the admin's map shows the truck en route after the first GPS reading", async () => {
  const carrier = await createTestCarrier(server);
  await carrier.driver.patch('/profile', { truckNumber: '12' });
  await startTripOnScreen(carrier.driver, await createDispatchedLoad(carrier));

  await renderApp({ client: carrier.admin, url: '/map' });

  expect(await screen.findByLabelText(/^Truck 12, En route/)).toBeOnTheScreen();
});
