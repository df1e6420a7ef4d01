import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { PAGING_OPTIONS, selectPageItems } from '../../api/paging';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';

/** The player's entries, newest first. */
export function useWellnessEntriesQuery(
  playerId: string,
): UseInfiniteQueryResult<Schemas['WellnessEntry'][]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'players', playerId, 'wellness'),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/players/{id}/wellness', {
          params: { path: { id: playerId }, query: { cursor } },
          signal,
        }),
      ),
    ...PAGING_OPTIONS,
    select: selectPageItems,
  });
}
