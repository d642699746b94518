import type { Team } from '@dockmile/domain/team';

import type { HttpClient } from './client';

export function getTeam(api: HttpClient): Promise<Team> {
  return api.sendRequest((routes) => routes.users.$get());
}
