import type { Load } from '@dockmile/domain/load';
import { matchesSearchText } from '@dockmile/domain/loadSearch';
import { createZeroStatusCounts } from '@dockmile/domain/status';

import { adjustStatusCounts } from '../cache/statusCounts';
import { mergePendingLoads, type PendingLoad } from '../sync/pendingLoads';
import type { BoardFilter, StatusCounts } from './boardQuery';

interface BoardSources {
  /** The server's answers for this filter, where there are any. */
  serverLoads: Load[] | undefined;
  serverCounts: StatusCounts | undefined;
  /** The loads of all tabs that are on the phone. A search uses them until the server answers. */
  cachedLoads: Load[];
  pendingLoads: PendingLoad[];
}

interface BoardView {
  /** Undefined while it is unknown whether the tab has any loads. */
  loads: Load[] | undefined;
  countsByStatus: StatusCounts | undefined;
}

/** The loads and counts that the board shows for a filter, with queued writes applied. */
export function buildBoardView(
  { status, searchText }: BoardFilter,
  { serverLoads, serverCounts, cachedLoads, pendingLoads }: BoardSources,
): BoardView {
  const keepIfMatching = (load: Load | null): Load | null =>
    load && matchesSearchText(load, searchText) ? load : null;
  const pendingMatches = pendingLoads.map(({ id, confirmed, predicted }) => ({
    id,
    confirmed: keepIfMatching(confirmed),
    predicted: keepIfMatching(predicted),
  }));
  const cachedMatches = searchText === '' ? undefined : cachedLoads.filter(keepIfMatching);

  const hasStatus = (load: Load): boolean => load.status === status;
  const confirmedLoads = serverLoads ?? cachedMatches?.filter(hasStatus) ?? [];
  const confirmedCounts = serverCounts ?? (cachedMatches && countByStatus(cachedMatches));
  const loads = mergePendingLoads(confirmedLoads, pendingMatches, hasStatus);
  const isKnown = serverLoads !== undefined || serverCounts?.[status] === 0 || loads.length > 0;
  return {
    loads: isKnown ? loads : undefined,
    countsByStatus: confirmedCounts && adjustStatusCounts(confirmedCounts, pendingMatches),
  };
}

function countByStatus(loads: Load[]): StatusCounts {
  const counts = createZeroStatusCounts();
  for (const { status } of loads) counts[status] += 1;
  return counts;
}
