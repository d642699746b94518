import { screen } from '@testing-library/react-native';

import { acceptOnScreen, renderDispatchedLoad } from '../support/driverScreens';

it('acceptance check 5: accepting and granting location puts the truck on the map, en route', async () => {
  const { admin, device, load } = await renderDispatchedLoad();

  await acceptOnScreen();
  await screen.findByText('Sharing location for load SF-48213');
  await device.location.emitReadings([await device.location.getCurrentPosition()]);

  expect((await admin.get('/map')).loads).toMatchObject([
    {
      id: load.id,
      status: 'in_transit',
      subStatus: 'en_route',
      lastPosition: device.location.currentCoordinates,
    },
  ]);
});
