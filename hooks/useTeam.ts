import type { Team } from '@dockmile/domain/team';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { HttpClient } from '@/apis/client';
import { getTeam } from '@/apis/team';
import { LOAD_DATA_KEY } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';

import type { QueryView } from './queryView';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

// Under LOAD_DATA_KEY because each member carries their current load.
const TEAM_QUERY_KEY = [LOAD_DATA_KEY, 'team'] as const;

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

/** Refetches the team after a failure too, because a request can succeed and lose its response. */
export function useTeamMutation<Input, Result>(
  sendChange: (api: HttpClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useMember();
  return useMutation({
    mutationFn: (input) => sendChange(api, input),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY }),
  });
}
