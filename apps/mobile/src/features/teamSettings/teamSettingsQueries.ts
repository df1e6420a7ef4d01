import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { useTeamMutation } from '../teams/useTeamMutation';

type TeamMutation<Variables = void> = UseMutationResult<unknown, Error, Variables>;

export function useThresholdPreviewQuery(): UseQueryResult<Schemas['ThresholdPreview']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'thresholdPreview'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/threshold-preview', { params: { path: { id } }, signal })),
  });
}

export function useUpdateTeamMutation(): TeamMutation<Schemas['UpdateTeamRequest']> {
  return useTeamMutation((api, params, body) => api.PUT('/teams/{id}', { params, body }));
}

export function useSetThresholdMutation(): TeamMutation<number> {
  return useTeamMutation((api, params, lowWellnessThreshold) =>
    api.PUT('/teams/{id}/threshold', { params, body: { lowWellnessThreshold } }),
  );
}

export function useArchiveTeamMutation(): TeamMutation {
  return useTeamMutation((api, params) => api.POST('/teams/{id}/archive', { params }));
}

export function useLeaveTeamMutation(): TeamMutation {
  return useTeamMutation((api, params) => api.POST('/teams/{id}/leave', { params }));
}

/** Takes the team's name as the owner confirmed it. */
export function useDeleteTeamMutation(): TeamMutation<string> {
  return useTeamMutation((api, params, confirmation) =>
    api.POST('/teams/{id}/delete', { params, body: { confirmation } }),
  );
}
