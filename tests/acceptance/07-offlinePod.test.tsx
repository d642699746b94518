import { screen } from '@testing-library/react-native';

import {
  createLoadAtDelivery,
  expectServerDocuments,
  takePodPhotos,
} from '../support/podScenarios';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

async function capturePodOffline() {
  const { driver, load, getServerLoad } = await createLoadAtDelivery();
  const device = await renderApp({ client: driver, url: `/loads/${load.id}/drive` });
  await screen.findByRole('button', { name: 'Capture POD' });
  await setOnline(device, false);
  await pressButton('Capture POD');
  await takePodPhotos(1);
  await pressButton('Confirm POD');
  await screen.findByText('POD saved');
  return { device, getServerLoad };
}

it('acceptance check 7: a POD captured offline delivers the load locally, pending upload', async () => {
  const { getServerLoad } = await capturePodOffline();

  expect(await screen.findByText('pending upload')).toBeOnTheScreen();
  expect(screen.getByText('Delivered')).toBeOnTheScreen();
  expect(await getServerLoad()).toMatchObject({ status: 'in_transit', documents: [] });
});

it('acceptance check 7: the POD is marked uploaded after reconnecting', async () => {
  const { device, getServerLoad } = await capturePodOffline();

  await setOnline(device, true);

  expect(await screen.findByText('uploaded')).toBeOnTheScreen();
  expect(screen.queryByText('pending upload')).toBeNull();
  await expectServerDocuments(getServerLoad, [{ type: 'pod', uploaded: true }]);
  expect((await getServerLoad()).status).toBe('delivered');
});
