import type { LoadStatus } from '@dockmile/domain/status';

/** Every query under this root is refetched after a confirmed load write. */
export const LOAD_DATA_KEY = 'loadData';

export const loadQueryKeys = {
  board: (status: LoadStatus) => [LOAD_DATA_KEY, 'board', status] as const,
  allBoards: [LOAD_DATA_KEY, 'board'] as const,
  search: (status: LoadStatus, searchText: string) =>
    [LOAD_DATA_KEY, 'search', status, searchText] as const,
  allSearches: [LOAD_DATA_KEY, 'search'] as const,
  myLoads: [LOAD_DATA_KEY, 'myLoads'] as const,
  detail: (loadId: string) => [LOAD_DATA_KEY, 'detail', loadId] as const,
};

/** Returns null for any key that `loadQueryKeys.detail` did not make. */
export function getDetailLoadId([root, kind, loadId]: readonly unknown[]): string | null {
  return root === LOAD_DATA_KEY && kind === 'detail' ? String(loadId) : null;
}
