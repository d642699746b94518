import { screen, waitFor } from '@testing-library/react-native';

import { sendPositions } from '../support/driving';
import {
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
} from '../support/factories';
import { PICKUP_COORDINATES } from '../support/locations';
import { pressButton, pressDialogButton, renderApp, setOnline } from '../support/renderApp';
import { createTwoDriverCarrier } from '../support/teamFactories';
import { server } from '../support/testDevice';

async function openLoad(admin, load) {
  const device = await renderApp({ client: admin, url: `/loads/${load.id}` });
  await screen.findByText('Timeline');
  return { admin, load, device };
}

async function openNewLoad(overrides = {}) {
  const admin = await createTestAdmin(server);
  return openLoad(admin, await createTestLoad(admin, overrides));
}

async function openInTransitLoad() {
  const carrier = await createTestCarrier(server);
  return openLoad(carrier.admin, await createInTransitLoad(carrier));
}

async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressDialogButton('Load SF-48213', name);
}

function expectServerLoad({ admin, load }, expectedFields) {
  return waitFor(async () =>
    expect(await admin.get(`/loads/${load.id}`)).toMatchObject(expectedFields),
  );
}

describe('content', () => {
  it('shows the estimated miles and the rate per mile', async () => {
    await openNewLoad();

    expect(screen.getByText('About 658 mi · $3.04 per mile')).toBeOnTheScreen();
  });

  it('marks an approximate stop', async () => {
    await openNewLoad({ pickup: { address: 'Omaha, NE' } });

    expect(screen.getByText('Approximate location')).toBeOnTheScreen();
  });

  it('names GPS as the source of a detected arrival', async () => {
    const carrier = await createTestCarrier(server);
    const load = await createInTransitLoad(carrier);
    await sendPositions(carrier.driver, load, [
      [0, PICKUP_COORDINATES],
      [-2, PICKUP_COORDINATES],
    ]);

    await openLoad(carrier.admin, load);

    expect(screen.getAllByRole('listitem').at(-1)).toHaveTextContent(/^At pickup.*GPS$/);
  });

  it("shows an in-transit truck's nearest city and ETA", async () => {
    const carrier = await createTestCarrier(server);
    const load = await createInTransitLoad(carrier);
    await sendPositions(carrier.driver, load, [[0, { lat: 39.27, lng: -103.7 }]]);

    await openLoad(carrier.admin, load);

    expect(screen.root).toHaveTextContent(/Near Limon, CO · .*Pickup ETA .* M[SD]T/);
  });

  it('offers the invoice as the next step of a delivered load', async () => {
    const carrier = await createTestCarrier(server);

    await openLoad(carrier.admin, await createDeliveredLoad(carrier));

    expect(screen.getByRole('button', { name: 'Create invoice' })).toBeOnTheScreen();
  });
});

describe('driver', () => {
  it('reassigns a dispatched load', async () => {
    const carrier = await createTwoDriverCarrier(server);
    const context = await openLoad(carrier.admin, await createDispatchedLoad(carrier));

    await chooseMenuAction('Reassign driver');
    await pressDialogButton('Choose a driver', carrier.secondDriver.user.name);

    await expectServerLoad(context, { driverId: carrier.secondDriver.user.id });
  });

  it('returns an unassigned load to new', async () => {
    const context = await openInTransitLoad();

    await chooseMenuAction('Unassign driver');
    await pressDialogButton('Unassign the driver?', 'Unassign');

    await expectServerLoad(context, { status: 'new', driverId: null });
  });

  it("refuses an offline unassignment after another admin's reassignment", async () => {
    const carrier = await createTwoDriverCarrier(server);
    const context = await openLoad(carrier.admin, await createDispatchedLoad(carrier));
    const driverId = carrier.secondDriver.user.id;
    await setOnline(context.device, false);
    await chooseMenuAction('Unassign driver');
    await pressDialogButton('Unassign the driver?', 'Unassign');
    await carrier.admin.post(`/loads/${context.load.id}/assign`, { driverId });

    await setOnline(context.device, true);

    await screen.findByText(/your change wasn't applied/);
    await expectServerLoad(context, { driverId });
  });

  it('assigns the load to an admin who chooses "I also drive"', async () => {
    const context = await openNewLoad();

    await pressButton('Assign driver');
    await pressDialogButton('No drivers yet', 'I also drive');

    await expectServerLoad(context, { status: 'dispatched', driverId: context.admin.user.id });
  });

  it('leads to the Drivers tab when the company has no driver', async () => {
    await openNewLoad();

    await pressButton('Assign driver');
    await pressDialogButton('No drivers yet', 'Invite a driver');

    expect(await screen.findByLabelText('Drivers tab')).toBeSelected();
  });

  it("offers the driver view on the admin's own load", async () => {
    const admin = await createTestAdmin(server, { hasDriverRole: true });

    await openLoad(admin, await createDispatchedLoad({ admin, driver: admin }));

    expect(screen.getByRole('button', { name: 'Open driver view' })).toBeOnTheScreen();
  });

  it('calls the driver', async () => {
    const carrier = await createTestCarrier(server);
    await carrier.driver.patch('/profile', { phone: '(303) 555-0142' });
    const { device } = await openLoad(carrier.admin, await createDispatchedLoad(carrier));

    await pressButton('Call Marcus Reed');

    expect(device.externalApps.requests).toEqual([{ type: 'open_url', url: 'tel:+13035550142' }]);
  });
});

describe('status', () => {
  it('logs a corrected sub-status as manual', async () => {
    const context = await openInTransitLoad();

    await chooseMenuAction('Update status');
    await pressDialogButton('Update status', 'Loaded');

    await expectServerLoad(context, { subStatus: 'loaded', pickup: { departureSource: 'manual' } });
  });

  it('cancels a load after confirmation', async () => {
    const context = await openInTransitLoad();

    await chooseMenuAction('Cancel load');
    await pressDialogButton('Cancel this load?', 'Cancel load');

    await expectServerLoad(context, { status: 'cancelled' });
  });

  it('returns to an empty board after deleting the only load', async () => {
    await openNewLoad();

    await chooseMenuAction('Delete load');
    await pressDialogButton('Delete this load?', 'Delete load');

    expect(await screen.findByText(/No loads yet/)).toBeOnTheScreen();
  });
});

describe('tracking link', () => {
  it('shares the link with the load number and the carrier', async () => {
    const { admin, load, device } = await openInTransitLoad();

    await pressButton('Share tracking link');

    await screen.findByRole('button', { name: 'Revoke' });
    const { url } = await admin.post(`/loads/${load.id}/tracking-link`);
    expect(device.externalApps.requests).toEqual([
      { type: 'share_text', text: `Track load SF-48213 with Blue Mesa Trucking LLC: ${url}` },
    ]);
  });

  it('says that sharing needs a connection', async () => {
    const { device } = await openInTransitLoad();
    await setOnline(device, false);

    await pressButton('Share tracking link');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('revokes the link after confirmation', async () => {
    const context = await openInTransitLoad();
    await pressButton('Share tracking link');

    await pressButton('Revoke');
    await pressDialogButton('Revoke the tracking link?', 'Revoke link');

    await expectServerLoad(context, { trackingActive: false, trackingToken: null });
  });
});
