import type { Load } from '@dockmile/domain/load';

import type { HttpClient } from './client';

export function listMapLoads(api: HttpClient): Promise<{ loads: Load[] }> {
  return api.sendRequest((routes) => routes.map.$get());
}
