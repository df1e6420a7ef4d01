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

export function useTagsQuery(): UseQueryResult<Schemas['Tag'][]> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'tags'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/tags', { params: { path: { id } }, signal })),
    select: (page) => page.items,
  });
}

export function useCreateTagMutation(): UseMutationResult<
  Schemas['Tag'],
  Error,
  Schemas['CreateTagRequest']
> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/teams/{id}/tags', { params: { path: { id } }, body })),
    onSuccess: useInvalidateTeam(),
  });
}

export function useUpdateTagMutation(
  id: string,
): UseMutationResult<Schemas['Tag'], Error, Schemas['UpdateTagRequest']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.PUT('/tags/{id}', { params: { path: { id } }, body })),
    onSuccess: useInvalidateTeam(),
  });
}

export function useDeleteTagMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/tags/{id}', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}
