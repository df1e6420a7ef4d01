import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';

export type PeriodSelection = {
  range: Schemas['ReportRange'];
  /** How many periods to step back from the one that ends today. */
  offset: number;
};

export type ReportSelection = PeriodSelection & { tagId: string | undefined };

export function useTeamReportQuery(query: ReportSelection): UseQueryResult<Schemas['TeamReport']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'report', query),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/report', { params: { path: { id }, query }, signal })),
    // The tab stays mounted, and would otherwise reload a whole season after every entry.
    enabled: useIsFocused(),
  });
}

export function usePlayerReportQuery(
  id: string,
  query: PeriodSelection,
): UseQueryResult<Schemas['PlayerReport']> {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'playerReport', id, query),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/players/{id}/report', { params: { path: { id }, query }, signal })),
  });
}
