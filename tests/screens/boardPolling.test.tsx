import { screen, waitFor } from '@testing-library/react-native';

import { LoadCard } from '@/components/loads/LoadCard';

import { createTestAdmin, createTestLoad } from '../support/factories';
import { runPoll, waitForQueries } from '../support/queries';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestDevice, server } from '../support/testDevice';

jest.mock('@/components/loads/LoadCard', () => ({ LoadCard: jest.fn(() => null) }));

// Mounts every row and calls renderItem on every render, so that only the card can skip work.
jest.mock('@/components/core/QueryList', () => {
  const { Fragment } = jest.requireActual('react');
  return {
    QueryList: ({ query, renderItem, footer }) => (
      <>
        {query.data?.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
        {footer}
      </>
    ),
  };
});

const PAGE_SIZE = 25;

function listRenderedLoads() {
  return jest.mocked(LoadCard).mock.calls.map(([{ load }]) => load);
}

/** Opens the board with every page loaded. `loads` is in the board's order. */
async function renderScrolledBoard(loadCount: number) {
  const admin = await createTestAdmin(server);
  const pageCount = loadCount / PAGE_SIZE;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => createTestLoad(admin)));
  }
  const device = createTestDevice();
  const fetchSpy = jest.spyOn(device.services, 'fetch');
  jest.clearAllMocks();
  await renderApp({ client: admin, device });
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
    await pressButton('Show older loads');
    await waitFor(() => expect(LoadCard).toHaveBeenCalledTimes((pageIndex + 1) * PAGE_SIZE));
  }
  await waitForQueries(device);
  const loads = listRenderedLoads();
  jest.clearAllMocks();
  return { admin, device, loads, fetchSpy };
}

describe('polling the board', () => {
  it('rerenders one card when one of 500 loads changes', async () => {
    const { admin, device, loads } = await renderScrolledBoard(500);
    await admin.patch(`/loads/${loads[3].id}`, { rateCents: 123_400 });

    await runPoll(device);

    expect(listRenderedLoads()).toMatchObject([{ id: loads[3].id, rateCents: 123_400 }]);
  });

  it('renders only the added card when a new load shifts every page', async () => {
    const { admin, device } = await renderScrolledBoard(75);
    const addedLoad = await createTestLoad(admin);

    await runPoll(device);

    expect(listRenderedLoads()).toMatchObject([{ id: addedLoad.id }]);
  });

  it('requests only the first of the loaded pages', async () => {
    const { device, fetchSpy } = await renderScrolledBoard(75);

    await runPoll(device);

    expect(fetchSpy.mock.calls.filter(([url]) => String(url).includes('/loads?'))).toHaveLength(1);
  });

  it("requests the later pages again when the tab's count changes", async () => {
    const { admin, device, loads } = await renderScrolledBoard(75);
    await admin.patch(`/loads/${loads[60].id}`, { rateCents: 123_400 });
    await admin.post(`/loads/${loads[70].id}/cancel`);

    await runPoll(device);

    await screen.findByLabelText('New, 74');
    expect(listRenderedLoads()).toMatchObject([{ id: loads[60].id, rateCents: 123_400 }]);
  });
});
