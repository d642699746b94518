import type { MapLoad } from '@dockmile/domain/load';

import type { HttpClient } from './client';

export function listMapLoads(api: HttpClient): Promise<{ loads: MapLoad[] }> {
  return api.sendRequest((routes) => routes.map.$get());
}
