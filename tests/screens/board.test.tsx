import { shiftDate } from '@dockmile/domain/time';
import { screen } from '@testing-library/react-native';

import { sendPositions } from '../support/driving';
import {
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestCarrier,
  createTestLoad,
  uploadTestDocument,
} from '../support/factories';
import { waitForQueries } from '../support/queries';
import { fillField, pressButton, pressTab, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/testDevice';

/** Opens a board with a new load from Redtail and a dispatched load from Ironwood. */
async function renderBoard() {
  const carrier = await createTestCarrier(server);
  await createTestLoad(carrier.admin, { brokerName: 'Redtail Transport' });
  await createDispatchedLoad(carrier, {
    brokerName: 'Ironwood Logistics',
    rateCents: 185_000,
    pickup: { address: 'Omaha, NE', localDate: '2020-03-02' },
  });
  const device = await renderApp({ client: carrier.admin });
  await screen.findByText('Redtail Transport');
  await waitForQueries(device);
  return device;
}

describe('cards', () => {
  it('shows the broker, route, pickup date, rate and driver', async () => {
    await renderBoard();

    await pressTab('Dispatched, 1');

    expect(await screen.findByRole('button', { name: /Ironwood/ })).toHaveTextContent(
      /Omaha, NE.*Mar 2.*Kansas City, KS.*\$1,850.*Marcus Reed/,
    );
  });

  it('marks a load whose appointment has passed as running late', async () => {
    await renderBoard();

    await pressTab('Dispatched, 1');

    expect(await screen.findByText('Running late')).toBeOnTheScreen();
  });

  it('marks an in-transit load whose ETA is after its appointment as running late', async () => {
    const carrier = await createTestCarrier(server);
    const tomorrow = shiftDate(new Date().toISOString().slice(0, 10), 1);
    const load = await createInTransitLoad(carrier, {
      pickup: { address: 'Miami, FL', localDate: tomorrow },
    });
    await sendPositions(carrier.driver, load, [[0, { lat: 47.6, lng: -122.3 }]]);
    await renderApp({ client: carrier.admin });

    await pressTab('In transit, 1');

    expect(await screen.findByRole('button', { name: /Summit/ })).toHaveTextContent(
      /Near Seattle, WA.*Pickup ETA.*Running late/,
    );
  });

  it('marks a cancelled load whose POD arrived afterward', async () => {
    const carrier = await createTestCarrier(server);
    const load = await createInTransitLoad(carrier);
    await carrier.admin.post(`/loads/${load.id}/cancel`);
    await uploadTestDocument(carrier.driver, load);
    await renderApp({ client: carrier.admin });

    await pressTab('Cancelled, 1');

    expect(await screen.findByText('POD received')).toBeOnTheScreen();
  });

  it('shows the invoice state of a delivered load', async () => {
    const carrier = await createTestCarrier(server);
    await createDeliveredLoad(carrier);
    await renderApp({ client: carrier.admin });

    await pressTab('Delivered, 1');

    expect(await screen.findByText('Not invoiced')).toBeOnTheScreen();
  });
});

describe('tabs', () => {
  it('gives an empty tab its own text when the company has loads', async () => {
    await renderBoard();

    await pressTab('Cancelled, 0');

    expect(await screen.findByText('No cancelled loads')).toBeOnTheScreen();
  });

  it('opens a tab that was never visited after an offline restart', async () => {
    const device = await renderBoard();
    await setOnline(device, false);
    await renderApp({ device });

    await pressTab('Dispatched, 1');

    expect(await screen.findByText('Ironwood Logistics')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('leads to a match in another tab', async () => {
    await renderBoard();
    await fillField('Search', ' MARCUS ');
    await screen.findByText('No matches under New');

    await pressButton('Dispatched (1)');

    expect(await screen.findByText('Ironwood Logistics')).toBeOnTheScreen();
  });

  it('finds a load beyond the cached first page', async () => {
    const { admin } = await createTestCarrier(server);
    await createTestLoad(admin, { brokerName: 'Oldest Brokerage' });
    await Promise.all(Array.from({ length: 25 }, () => createTestLoad(admin)));
    await renderApp({ client: admin });

    await fillField('Search', 'oldest');

    expect(await screen.findByText('Oldest Brokerage')).toBeOnTheScreen();
  });

  it('says when no load matches', async () => {
    await renderBoard();

    await fillField('Search', 'tulsa');

    expect(await screen.findByText('No matching loads')).toBeOnTheScreen();
  });

  it('searches the cached loads of every tab while offline', async () => {
    await setOnline(await renderBoard(), false);

    await fillField('Search', 'omaha');

    await screen.findByText('Searching only the loads on this phone.');
    expect(screen.getByRole('button', { name: 'Dispatched (1)' })).toBeOnTheScreen();
  });
});

describe('offline changes', () => {
  it('moves a load that was assigned offline to Dispatched, marked as unsent', async () => {
    await setOnline(await renderBoard(), false);
    await pressButton(/Redtail/);
    await pressButton('Assign driver');
    await pressButton('Marcus Reed');
    await pressButton('Back');

    await pressTab('Dispatched, 2');

    expect(await screen.findByRole('button', { name: /Redtail/ })).toHaveTextContent(
      /Unsent changes/,
    );
  });
});
