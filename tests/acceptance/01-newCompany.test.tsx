import { screen } from '@testing-library/react-native';

import { generateEmail } from '../support/factories';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { signInOnScreen } from '../support/signInOnScreen';

it('acceptance check 1: signing in and creating a company shows the empty Load Board', async () => {
  await renderApp();

  await signInOnScreen(generateEmail());
  await pressButton(/Create a company/);
  await fillField('Your name', 'Dana Ortiz');
  await fillField('Company name', 'Blue Mesa Trucking LLC');
  await fillField('MC number', 'MC-123456');
  await fillField('Invoice address', '12 Depot Rd, Pueblo, CO 81003');
  await pressButton('Create company');

  expect(await screen.findByText('No loads yet — scan a rate con or add one')).toBeOnTheScreen();
});
