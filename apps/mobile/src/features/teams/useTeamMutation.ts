import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { type ApiClient, unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { refetchMemberships } from './teamQueries';

type TeamRequest<Variables> = (
  api: ApiClient,
  params: { path: { id: string } },
  variables: Variables,
) => Promise<{ data?: unknown }>;

/**
 * A mutation that changes the current team or the user's role in it. It stays pending until the
 * memberships are refetched, so `useCurrentTeam` has the new values when it succeeds.
 */
export function useTeamMutation<Variables = void>(
  sendRequest: TeamRequest<Variables>,
): UseMutationResult<unknown, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const id = useCurrentTeamId();
  return useMutation({
    mutationFn: (variables) => unwrap(sendRequest(api, { path: { id } }, variables)),
    onSuccess: async () => {
      await refetchMemberships(queryClient);
      void queryClient.invalidateQueries({ queryKey: getTeamKey(id) });
    },
  });
}
