import type { LoadPage } from '@dockmile/domain/load';

import type { HttpClient } from './client';

export function listLoadsByReference(api: HttpClient, referenceNumber: string): Promise<LoadPage> {
  return api.sendRequest((routes) => routes.loads.$get({ query: { referenceNumber } }));
}
