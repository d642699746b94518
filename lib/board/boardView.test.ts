import { buildLoad } from '@/tests/support/buildLoad';

import { buildBoardView } from './boardView';

const NO_COUNTS = { new: 0, dispatched: 0, in_transit: 0, delivered: 0, paid: 0, cancelled: 0 };
const summitLoad = buildLoad({ id: 'summit', status: 'new', brokerName: 'Summit Freight' });
const redtailLoad = buildLoad({ id: 'redtail', status: 'new', brokerName: 'Redtail Transport' });

function buildNewTabView(searchText, sources) {
  return buildBoardView(
    { status: 'new', searchText },
    {
      serverLoads: undefined,
      serverCounts: undefined,
      cachedLoads: [],
      pendingLoads: [],
      ...sources,
    },
  );
}

describe('buildBoardView', () => {
  it('filters the cached loads until the server answers a search', () => {
    const view = buildNewTabView('redtail', { cachedLoads: [summitLoad, redtailLoad] });

    expect(view.loads).toEqual([redtailLoad]);
  });

  it('leaves a search undecided while only the cache lacks a match', () => {
    expect(buildNewTabView('ironwood', { cachedLoads: [summitLoad] }).loads).toBeUndefined();
  });

  it('shows a tab as empty without its own response when its count is 0', () => {
    expect(buildNewTabView('', { serverCounts: NO_COUNTS }).loads).toEqual([]);
  });

  it('lists and counts only the queued loads that match the search', () => {
    const pendingLoads = [summitLoad, redtailLoad].map((load) => ({
      id: load.id,
      confirmed: null,
      predicted: load,
    }));

    const view = buildNewTabView('redtail', {
      serverLoads: [],
      serverCounts: NO_COUNTS,
      pendingLoads,
    });

    expect(view).toEqual({ loads: [redtailLoad], countsByStatus: { ...NO_COUNTS, new: 1 } });
  });
});
