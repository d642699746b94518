import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  renderAdminRoute,
  saveNewLoad,
  stubExtraction,
} from '../support/loadForm';
import { pressButton } from '../support/renderApp';

it('acceptance check 3: scanning while extraction is unreachable shows an empty form with the image attached and a toast', async () => {
  const { admin, device } = await renderAdminRoute('/loads/scan');
  stubExtraction(device, () => Promise.reject(new TypeError('Network request failed')));

  await pressButton('Take a photo');

  expect(await screen.findByText("Couldn't read document")).toBeOnTheScreen();
  expect(await screen.findByLabelText('Broker')).toHaveDisplayValue('');
  expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
  expect(screen.getByRole('button', { name: 'View page 1' })).toBeOnTheScreen();

  await fillRequiredFields();
  const load = await saveNewLoad(admin, 1);

  expect(load.documents).toMatchObject([{ type: 'rate_con', mime: 'image/jpeg' }]);
});
