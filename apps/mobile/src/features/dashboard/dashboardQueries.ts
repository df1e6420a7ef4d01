import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';

export function useDashboardQuery(): UseQueryResult<Schemas['Dashboard']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'dashboard'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/dashboard', { params: { path: { id } }, signal })),
  });
}
