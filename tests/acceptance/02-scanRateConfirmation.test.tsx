import { screen } from '@testing-library/react-native';

import { renderAdminRoute, saveNewLoad, scanWithRealExtractor } from '../support/loadForm';
import { pressButton } from '../support/renderApp';

it('acceptance check 2: scanning a rate confirmation image prefills the form, and saving shows the load under New', async () => {
  const { admin, device } = await renderAdminRoute('/');
  device.pickedPaths = ['tests/fixtures/documents/rate-confirmation.jpg'];

  await pressButton('Scan');
  await scanWithRealExtractor(device, 'Take a photo');

  expect(await screen.findByLabelText('Broker')).toHaveDisplayValue(
    /^Orwick Transportation Group/i,
  );
  expect(screen.getByLabelText('Reference numbers')).toHaveDisplayValue(/^7430918/);
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('$1,350.00');
  expect(screen.getByLabelText('Pickup address')).toHaveDisplayValue(
    /^2764 East Larkmoor Street, Cullman, AL 35055$/i,
  );
  expect(screen.getByLabelText('Delivery address')).toHaveDisplayValue(
    /^450 Torvane Way, Jeffersonville, IN 47130$/i,
  );

  await saveNewLoad(admin, 1);
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'New, 1', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText(/^Orwick Transportation Group/i)).toBeOnTheScreen();
});
