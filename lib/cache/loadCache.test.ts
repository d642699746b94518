import { focusManager, QueryObserver } from '@tanstack/react-query';

import { createFakeStorage } from '@/dev/fakes/storage';
import { buildLoad } from '@/tests/support/buildLoad';
import { flushPromises } from '@/tests/support/simulatedPhone';

import { createQueryClient } from '../session/memberRuntime';
import { LoadCache } from './loadCache';
import { loadQueryKeys } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS, QueryPersistence } from './queryPersistence';

const dispatchedLoad = buildLoad({ status: 'dispatched', version: 1 });
const acceptedLoad = buildLoad({ status: 'in_transit', version: 2 });
const { id: loadId, driverId } = acceptedLoad;
const detailKey = loadQueryKeys.detail(loadId);

let queryClient, loadCache, storage;

beforeEach(async () => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  storage = createFakeStorage({});
  await openCache();
});

async function openCache() {
  queryClient = createQueryClient();
  const persistence = new QueryPersistence(queryClient, storage, driverId);
  await persistence.restoreQueries();
  loadCache = new LoadCache(queryClient, persistence, driverId);
}

async function receiveResponse(queryKey, data) {
  await queryClient.fetchQuery({ queryKey, queryFn: () => data });
  await flushPromises();
}

/** Observes My Loads as a screen does. Each request stays in flight until `sendResponse` answers it. */
function observeMyLoads() {
  const resolvers = [];
  const queryFn = jest.fn(() => new Promise((resolve) => resolvers.push(resolve)));
  const options = { queryKey: loadQueryKeys.myLoads, queryFn, ...PERSISTED_QUERY_OPTIONS };
  new QueryObserver(queryClient, options).subscribe(() => {});
  async function sendResponse(loads) {
    resolvers.shift()({ loads });
    await flushPromises();
  }
  return { queryFn, sendResponse };
}

function buildPages(loads, nextCursor = null) {
  const countsByStatus = { dispatched: 1, in_transit: 1 };
  return { pages: [{ loads, nextCursor, countsByStatus }], pageParams: [''] };
}

describe('a poll that was requested before a confirmed write', () => {
  it('does not undo the write', async () => {
    const { sendResponse } = observeMyLoads();
    await loadCache.replaceLoad(loadId, acceptedLoad);

    await sendResponse([dispatchedLoad]);

    expect(loadCache.listMyLoads()).toEqual([acceptedLoad]);
  });

  it('does not bring back a removed load', async () => {
    const { sendResponse } = observeMyLoads();
    await loadCache.replaceLoad(loadId, null);

    await sendResponse([dispatchedLoad]);

    expect(loadCache.findLoad(loadId)).toBeNull();
  });

  it('keeps its own copy when that has a higher version', async () => {
    const cancelledLoad = buildLoad({ status: 'cancelled', version: 3 });
    const { sendResponse } = observeMyLoads();
    await loadCache.replaceLoad(loadId, acceptedLoad);

    await sendResponse([cancelledLoad]);

    expect(loadCache.findLoad(loadId)).toEqual(cancelledLoad);
  });

  it('still delivers the other loads', async () => {
    const newLoad = buildLoad({ id: 'new-load' });
    const { sendResponse } = observeMyLoads();
    await loadCache.replaceLoad(loadId, acceptedLoad);

    await sendResponse([dispatchedLoad, newLoad]);

    expect(loadCache.findLoad('new-load')).toEqual(newLoad);
  });

  it('is repeated once', async () => {
    const { queryFn, sendResponse } = observeMyLoads();
    await loadCache.replaceLoad(loadId, acceptedLoad);

    await sendResponse([dispatchedLoad]);
    await sendResponse([acceptedLoad]);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('is never stored uncorrected', async () => {
    const setValues = jest.spyOn(storage, 'setValues');
    const { sendResponse } = observeMyLoads();
    await loadCache.replaceLoad(loadId, acceptedLoad);

    await sendResponse([dispatchedLoad]);

    const storedQueries = setValues.mock.calls.flatMap(([values]) => Object.values(values));
    expect(storedQueries.map(({ data }) => data.loads)).toEqual([[acceptedLoad]]);
  });
});

describe('copies of one load in several queries', () => {
  it('shows a load that is assigned back after its detail was null', async () => {
    await receiveResponse(detailKey, null);

    await receiveResponse(loadQueryKeys.myLoads, { loads: [dispatchedLoad] });

    expect(queryClient.getQueryData(detailKey)).toEqual(dispatchedLoad);
  });

  it('removes a load from the lists when its detail is not found', async () => {
    await receiveResponse(loadQueryKeys.myLoads, { loads: [dispatchedLoad] });

    await receiveResponse(detailKey, null);

    expect(loadCache.findLoad(loadId)).toBeNull();
  });

  it('prefers the later response when the versions are equal', async () => {
    const eta = '2027-01-08T12:00:00.000Z';
    await receiveResponse(detailKey, acceptedLoad);

    await receiveResponse(loadQueryKeys.myLoads, { loads: [{ ...acceptedLoad, eta }] });

    expect(loadCache.findLoad(loadId).eta).toBe(eta);
  });

  it('keeps a polled detail for an offline start', async () => {
    await observeMyLoads().sendResponse([dispatchedLoad]);
    await receiveResponse(detailKey, acceptedLoad);

    await openCache();

    expect(loadCache.findLoad(loadId)).toEqual(acceptedLoad);
  });
});

describe('replaceLoad', () => {
  it('ignores a repeated response that is older than the cached load', async () => {
    await receiveResponse(detailKey, acceptedLoad);

    await loadCache.replaceLoad(loadId, dispatchedLoad);

    expect(loadCache.findLoad(loadId)).toEqual(acceptedLoad);
  });

  it('moves a load and its count to the board tab of its new status', async () => {
    await receiveResponse(loadQueryKeys.board('dispatched'), buildPages([dispatchedLoad]));
    await receiveResponse(loadQueryKeys.board('in_transit'), buildPages([]));

    await loadCache.replaceLoad(loadId, acceptedLoad);

    expect(queryClient.getQueryData(loadQueryKeys.board('in_transit')).pages).toMatchObject([
      { loads: [acceptedLoad], countsByStatus: { dispatched: 0, in_transit: 2 } },
    ]);
  });

  it('leaves a load that is older than the fetched pages to a later page', async () => {
    const newerLoad = buildLoad({ id: 'newer', createdAt: '2027-02-01T00:00:00.000Z' });
    const boardKey = loadQueryKeys.board('in_transit');
    await receiveResponse(boardKey, buildPages([newerLoad], 'cursor'));

    await loadCache.replaceLoad(loadId, acceptedLoad);

    expect(queryClient.getQueryData(boardKey).pages[0].loads).toEqual([newerLoad]);
  });

  it('keeps an edited load in the search results', async () => {
    const editedLoad = { ...acceptedLoad, rateCents: 250_000, version: 3 };
    const searchKey = loadQueryKeys.search('in_transit', 'summit');
    await receiveResponse(searchKey, buildPages([acceptedLoad]));

    await loadCache.replaceLoad(loadId, editedLoad);

    expect(queryClient.getQueryData(searchKey).pages[0].loads).toEqual([editedLoad]);
  });

  it('refetches nothing while the app is in the background', async () => {
    const { queryFn, sendResponse } = observeMyLoads();
    await sendResponse([dispatchedLoad]);
    focusManager.setFocused(false);

    await loadCache.replaceLoad(loadId, acceptedLoad);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
