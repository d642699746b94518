import { screen } from '@testing-library/react-native';

import { acceptOnScreen, renderDispatchedLoad } from '../support/driverScreens';
import { renderApp } from '../support/renderApp';

async function acceptAndSendPosition() {
  const trip = await renderDispatchedLoad();
  const { location } = trip.device;
  await acceptOnScreen();
  await screen.findByText('Sharing location for load SF-48213');
  await location.emitReadings([await location.getCurrentPosition()]);
  return trip;
}

describe('acceptance check 5: accepting and granting location', () => {
  it("sets the load en route, with the phone's position", async () => {
    const { admin, device, load } = await acceptAndSendPosition();

    expect(await admin.get(`/loads/${load.id}`)).toMatchObject({
      status: 'in_transit',
      subStatus: 'en_route',
      lastPosition: device.location.currentCoordinates,
    });
  });

  it("puts the truck's pin on the admin's map", async () => {
    const { admin, driver } = await acceptAndSendPosition();
    await driver.patch('/profile', { truckNumber: '12' });

    await renderApp({ client: admin, url: '/map' });

    expect(await screen.findByLabelText(/^Truck 12, En route/)).toBeOnTheScreen();
  });
});
