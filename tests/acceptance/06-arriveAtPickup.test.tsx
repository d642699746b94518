import { screen } from '@testing-library/react-native';

import { fetchSyncedLoad, renderTrip } from '../support/driverScreens';
import { buildTrack } from '../support/readings';
import { driveTrack } from '../support/trackingDevice';

it('acceptance check 6: 2 minutes within 300 m of the pickup set at_pickup with source gps', async () => {
  const trip = await renderTrip();

  await driveTrack(trip.device, buildTrack(250, [{ count: 120, intervalSeconds: 1 }]));

  const { subStatus, statusEvents } = await fetchSyncedLoad(trip);
  expect(subStatus).toBe('at_pickup');
  expect(statusEvents).toContainEqual(expect.objectContaining({ to: 'at_pickup', source: 'gps' }));
  expect(await screen.findByText('At pickup')).toBeOnTheScreen();
});
