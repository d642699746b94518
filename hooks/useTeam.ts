import type { Team } from '@dockmile/domain/team';
import { useQuery } from '@tanstack/react-query';

import { getTeam } from '@/apis/team';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';

import type { QueryView } from './queryView';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

/** Under LOAD_DATA_KEY because each member carries their current load. */
export const TEAM_QUERY_KEY = [LOAD_DATA_KEY, 'team'] as const;

/** The company's members (deactivated ones too), open invites and seats. For admins only. */
export function useTeam(): QueryView<Team> {
  const { api } = useMember();
  return useQuery({
    queryKey: TEAM_QUERY_KEY,
    queryFn: () => getTeam(api),
    ...PERSISTED_QUERY_OPTIONS,
    ...usePolling(),
  });
}
