import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { useInvalidateTeam } from '../teams/useInvalidateTeam';

/** The active players who have not joined. */
export function usePlayerInvitesQuery(): UseQueryResult<Schemas['PlayerInvites']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'players', 'invites'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/invites', { params: { path: { id } }, signal })),
  });
}

/** Revokes the player's invite code and creates another. */
export function useReissueInviteMutation(
  id: string,
): UseMutationResult<Schemas['Invite'], Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/players/{id}/invite', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}

/** Issues a new code to each player whose invite is expired or missing. */
export function useRenewInvitesMutation(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/teams/{id}/invites/renew', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}

/**
 * Emails `invites` one by one, and resolves to the number sent. It stops at the first `failed`
 * status, because the mail server would fail the others too.
 */
export function useEmailInvitesMutation(): UseMutationResult<
  number,
  Error,
  readonly Schemas['Invite'][]
> {
  const api = useApi();
  return useMutation({
    mutationFn: async (invites) => {
      let sentCount = 0;
      for (const { id } of invites) {
        const { emailStatus } = await unwrap(
          api.POST('/invites/{id}/email', { params: { path: { id } } }),
        );
        if (emailStatus === 'failed') break;
        if (emailStatus === 'sent') sentCount += 1;
      }
      return sentCount;
    },
    onSettled: useInvalidateTeam(),
  });
}
