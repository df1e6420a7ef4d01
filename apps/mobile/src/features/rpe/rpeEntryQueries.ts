import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { PAGING_OPTIONS, selectPageItems } from '../../api/paging';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';

/** The player's entries, newest first. */
export function useRpeEntriesQuery(id: string): UseInfiniteQueryResult<Schemas['RpeEntry'][]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'players', id, 'rpe'),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/players/{id}/rpe', { params: { path: { id }, query: { cursor } }, signal })),
    ...PAGING_OPTIONS,
    select: selectPageItems,
  });
}
