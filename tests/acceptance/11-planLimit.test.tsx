import { screen } from '@testing-library/react-native';

import { createTestCarrier } from '../support/factories';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { server } from '../support/testDevice';

it('acceptance check 11: inviting a second driver on Solo opens the upgrade prompt and creates no invite', async () => {
  const { admin } = await createTestCarrier(server);
  await renderApp({ client: admin });
  await pressTab('Drivers tab');
  await screen.findByText('Solo plan');

  await pressButton('Invite a driver');

  expect(await screen.findByText('Upgrade to add a driver')).toBeOnTheScreen();
  expect((await admin.get('/users')).openInvites).toEqual([]);
});
