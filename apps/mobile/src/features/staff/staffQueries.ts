import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { useInvalidateTeam } from '../teams/useInvalidateTeam';
import { useTeamMutation } from '../teams/useTeamMutation';

function getStaffKey(teamId: string): QueryKey {
  return getTeamKey(teamId, 'staff');
}

export function useStaffQuery(): UseQueryResult<Schemas['StaffList']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getStaffKey(id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/staff', { params: { path: { id } }, signal })),
  });
}

/** Takes an email address. An earlier invite for that address is revoked. */
export function useInviteStaffMutation(): UseMutationResult<Schemas['Invite'], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const id = useCurrentTeamId();
  const invalidateTeam = useInvalidateTeam();
  return useMutation({
    mutationFn: (email) =>
      unwrap(api.POST('/teams/{id}/staff-invites', { params: { path: { id } }, body: { email } })),
    onSuccess: (invite) => {
      queryClient.setQueryData<Schemas['StaffList']>(
        getStaffKey(id),
        (staff) =>
          staff && {
            ...staff,
            invites: [...staff.invites.filter(({ email }) => email !== invite.email), invite],
          },
      );
      invalidateTeam();
    },
  });
}

/** Takes the `membershipId` of a staff member, or the `id` of a staff invite. */
export function useRemoveStaffMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/staff/{id}', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}

/** Takes the `membershipId` of the new owner. */
export function useTransferOwnershipMutation(): UseMutationResult<unknown, Error, string> {
  return useTeamMutation((api, params, membershipId) =>
    api.POST('/teams/{id}/transfer', { params, body: { membershipId } }),
  );
}
