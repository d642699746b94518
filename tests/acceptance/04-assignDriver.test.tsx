import { screen, waitFor } from '@testing-library/react-native';

import { createTestCarrier, createTestLoad } from '../support/factories';
import { pressButton, pressDialogButton, pressTab, renderApp } from '../support/renderApp';
import { server } from '../support/testDevice';

/** Takes two taps from Load Detail, where saving a scanned load lands. */
async function assignNewLoadOnScreen() {
  const carrier = await createTestCarrier(server);
  await createTestLoad(carrier.admin);
  await renderApp({ client: carrier.admin });
  await pressButton(/Summit Freight/);
  await pressButton('Assign driver');
  await pressDialogButton('Choose a driver', 'Marcus Reed');
  await waitFor(async () => expect((await carrier.driver.get('/my-loads')).loads).toHaveLength(1));
  return carrier;
}

describe('acceptance check 4: assigning a driver', () => {
  it('moves the load to Dispatched', async () => {
    await assignNewLoadOnScreen();

    await pressButton('Back');
    await pressTab('Dispatched, 1');

    expect(await screen.findByRole('button', { name: /Summit Freight/ })).toHaveTextContent(
      /Dispatched.*Marcus Reed/,
    );
  });

  it("shows the load with Accept in that driver's My Loads", async () => {
    const { driver } = await assignNewLoadOnScreen();

    await renderApp({ client: driver });

    expect(await screen.findByRole('button', { name: /^Accept/ })).toBeOnTheScreen();
  });
});
