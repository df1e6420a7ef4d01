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

/** The team's active and archived players, by name, and its tags. */
export function useRosterQuery(): UseQueryResult<Schemas['Roster']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'players', 'roster'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/roster', { params: { path: { id } }, signal })),
  });
}

export function usePlayerProfileQuery(id: string): UseQueryResult<Schemas['PlayerProfile']> {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'players', id, 'profile'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/players/{id}/profile', { params: { path: { id } }, signal })),
  });
}

export function useAddPlayerMutation(): UseMutationResult<
  Schemas['Player'],
  Error,
  Schemas['AddPlayerRequest']
> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useMutation({
    mutationFn: (body) =>
      unwrap(api.POST('/teams/{id}/players', { params: { path: { id } }, body })),
    onSuccess: useInvalidateTeam(),
  });
}

export function useUpdatePlayerMutation(
  id: string,
): UseMutationResult<Schemas['Player'], Error, Schemas['UpdatePlayerRequest']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.PUT('/players/{id}', { params: { path: { id } }, body })),
    onSuccess: useInvalidateTeam(),
  });
}

export function useArchivePlayerMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/players/{id}/archive', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}

export function useRestorePlayerMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/players/{id}/restore', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}

export function useRemovePlayerMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/players/{id}', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}

/** The player keeps their entries, and has no invite until one is reissued. */
export function useDisconnectAccountMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/players/{id}/account', { params: { path: { id } } })),
    onSuccess: useInvalidateTeam(),
  });
}
