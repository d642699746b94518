import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { palette } from '@/constants/theme';

import { sendPositions } from '../support/driving';
import { createInTransitLoad, createTestAdmin, createTestCarrier } from '../support/factories';
import { runPoll } from '../support/queries';
import { pressButton, pressDialogButton, renderApp } from '../support/renderApp';
import { createTestDevice, server } from '../support/testDevice';

const LIMON = { lat: 39.2639, lng: -103.6922 };
const SEATTLE = { lat: 47.6, lng: -122.3 };

function openMap(admin, { hasMap = true } = {}) {
  return renderApp({ client: admin, device: createTestDevice({ hasMap }), url: '/map' });
}

async function createMovingTruck(positionAgeMinutes = 5) {
  const carrier = await createTestCarrier(server);
  await carrier.driver.patch('/profile', { truckNumber: '12' });
  const load = await createInTransitLoad(carrier);
  await sendPositions(carrier.driver, load, [[positionAgeMinutes, LIMON]]);
  return { ...carrier, load };
}

describe('pins', () => {
  it.each([
    [25, palette.action],
    [31, palette.textMuted],
  ])('colors a position that is %i minutes old %s', async (ageMinutes, backgroundColor) => {
    await openMap((await createMovingTruck(ageMinutes)).admin);

    expect(await screen.findByTestId('truck-pin')).toHaveStyle({ backgroundColor });
  });

  it.each([/^Truck 12, En route, \d+ min ago$/, 'Delivery of load SF-48213'])(
    'opens the load from the pin %s',
    async (label) => {
      await openMap((await createMovingTruck()).admin);

      await pressButton(label);

      expect(await screen.findByRole('heading', { name: 'Load SF-48213' })).toBeOnTheScreen();
    },
  );

  it('shows "Location off" when the phone reports a denied permission', async () => {
    const { admin, driver, load } = await createMovingTruck();
    await driver.post(`/loads/${load.id}/location-status`, { isLocationOff: true });

    await openMap(admin);

    expect(await screen.findByTestId('truck-pin')).toHaveTextContent(/Location off/);
  });

  it('keeps the camera when a poll moves a truck', async () => {
    const { admin, driver, load } = await createMovingTruck();
    const device = await openMap(admin);
    const { style: initialStyle } = (await screen.findByLabelText(/^Pickup of load/)).props;
    await sendPositions(driver, load, [[0, SEATTLE]]);

    await runPoll(device);

    await screen.findByText(/Near Seattle, WA/);
    expect(screen.getByLabelText(/^Pickup of load/)).toHaveStyle(initialStyle);
  });

  it('centers the map on the truck whose card is swiped to', async () => {
    await openMap((await createMovingTruck()).admin);

    await fireEvent.scroll(await screen.findByTestId('truck-carousel'), {
      nativeEvent: { contentOffset: { x: 0 } },
    });

    // The fake map is 360 wide, and a truck pin 160.
    await waitFor(() => expect(screen.getByLabelText(/^Truck 12,/)).toHaveStyle({ left: 100 }));
  });

  it("links to OpenStreetMap's copyright", async () => {
    const device = await openMap(await createTestAdmin(server));

    await pressButton('Map credits');
    await pressDialogButton('Map credits', '© OpenStreetMap');

    expect(device.externalApps.requests).toEqual([
      { type: 'open_url', url: 'https://www.openstreetmap.org/copyright' },
    ]);
  });
});

describe.each([true, false])('cards with hasMap=%s', (hasMap) => {
  it('shows "No trucks moving" without active loads', async () => {
    await openMap(await createTestAdmin(server), { hasMap });

    expect(await screen.findByText('No trucks moving')).toBeOnTheScreen();
  });

  it("shows a truck's nearest city and ETA", async () => {
    await openMap((await createMovingTruck()).admin, { hasMap });

    expect(await screen.findByRole('button', { name: /Marcus Reed/ })).toHaveTextContent(
      /Truck 12.*Near Limon, CO.*Pickup: Denver, CO.*ETA .* M[SD]T/,
    );
  });

  it('lists a load that has no position yet', async () => {
    const carrier = await createTestCarrier(server);
    await createInTransitLoad(carrier);

    await openMap(carrier.admin, { hasMap });

    expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  });
});
