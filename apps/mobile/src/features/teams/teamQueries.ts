import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { meKey, teamListKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

export function useTeamCardsQuery(): UseQueryResult<Schemas['TeamCard'][]> {
  const api = useApi();
  return useQuery({
    queryKey: teamListKey,
    queryFn: async ({ signal }) => (await unwrap(api.GET('/teams', { signal }))).items,
  });
}

export function useCreateTeamMutation(): UseMutationResult<
  Schemas['Team'],
  Error,
  Schemas['CreateTeamRequest']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/teams', { body })),
    onSuccess: () => refetchMemberships(queryClient),
  });
}

export function usePreviewInviteMutation(): UseMutationResult<
  Schemas['InvitePreview'],
  Error,
  string
> {
  const api = useApi();
  return useMutation({
    mutationFn: (code) => unwrap(api.POST('/invites/preview', { body: { code } })),
  });
}

export function useRedeemInviteMutation(): UseMutationResult<Schemas['Membership'], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) => unwrap(api.POST('/invites/redeem', { body: { code } })),
    onSuccess: () => refetchMemberships(queryClient),
    // After a lost response the code is used up, and the team is in the list.
    onError: () => void refetchMemberships(queryClient),
  });
}

/** Resolves once the memberships are refetched, so that the caller can open a new team. */
export function refetchMemberships(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: teamListKey });
  return queryClient.invalidateQueries({ queryKey: meKey });
}
