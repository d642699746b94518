import type { Load, LoadPage } from '@dockmile/domain/load';
import type { ListLoadsInput } from '@dockmile/domain/loadInput';

import type { HttpClient } from './client';
import { hasErrorCode } from './errors';

export function listLoads(
  api: HttpClient,
  { status, searchText, cursor }: ListLoadsInput,
): Promise<LoadPage> {
  const query = { status: status ?? undefined, searchText, cursor };
  return api.sendRequest((routes) => routes.loads.$get({ query }));
}

export function listLoadsByReference(api: HttpClient, referenceNumber: string): Promise<LoadPage> {
  return api.sendRequest((routes) => routes.loads.$get({ query: { referenceNumber } }));
}

export function listMyLoads(api: HttpClient): Promise<{ loads: Load[] }> {
  return api.sendRequest((routes) => routes['my-loads'].$get());
}

/** Resolves with null for a load that does not exist, or is no longer this driver's. */
export async function findLoad(api: HttpClient, id: string): Promise<Load | null> {
  try {
    return await api.sendRequest((routes) => routes.loads[':id'].$get({ param: { id } }));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}
