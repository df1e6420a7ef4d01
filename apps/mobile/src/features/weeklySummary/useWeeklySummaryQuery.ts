import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import type { CalendarDate } from '../../lib/dates';

export function useWeeklySummaryQuery(
  monday: CalendarDate,
): UseQueryResult<Schemas['WeeklySummary']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'weeklySummary', monday),
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/teams/{id}/weekly-summaries/{monday}', {
          params: { path: { id, monday } },
          signal,
        }),
      ),
  });
}
