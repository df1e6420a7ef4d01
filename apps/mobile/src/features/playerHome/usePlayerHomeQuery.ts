import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';

type PlayerHomeQuery = UseQueryResult<Schemas['PlayerHome']>;

/** The key has no date, so the cached response still serves the next day while offline. */
export function usePlayerHomeQuery(playerId: string): PlayerHomeQuery {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'players', playerId, 'home'),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/players/{id}/home', { params: { path: { id: playerId } }, signal })),
  });
}

/** Returns false while offline, and from the first failure on, although retries continue. */
export function isAwaitingFirstResponse(query: PlayerHomeQuery): boolean {
  return query.isLoading && query.failureCount === 0 && !query.isFetched;
}
