import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { PAGING_OPTIONS, selectPageItems } from '../../api/paging';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { useInvalidateTeam } from '../teams/useInvalidateTeam';

/** The team's alerts in all states, newest first. */
export function useAlertHistoryQuery(): UseInfiniteQueryResult<Schemas['Alert'][]> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useInfiniteQuery({
    queryKey: getTeamKey(id, 'alerts', 'history'),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/teams/{id}/alerts', { params: { path: { id }, query: { cursor } }, signal }),
      ),
    ...PAGING_OPTIONS,
    select: selectPageItems,
  });
}

export function useAlertQuery(id: string): UseQueryResult<Schemas['AlertDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'alerts', id),
    queryFn: ({ signal }) => unwrap(api.GET('/alerts/{id}', { params: { path: { id } }, signal })),
    // A same-day edit can reopen the alert, so each visit checks the cached copy.
    staleTime: 0,
  });
}

/** Its variable is the `openedAt` of the alert on screen. A later, worse edit makes it fail. */
export function useResolveAlertMutation(id: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (asOf) =>
      unwrap(api.POST('/alerts/{id}/resolve', { params: { path: { id } }, body: { asOf } })),
    onSettled: useInvalidateTeam(),
  });
}

export function useDeleteAlertNoteMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/alert-notes/{id}', { params: { path: { id } } })),
    onSettled: useInvalidateTeam(),
  });
}
