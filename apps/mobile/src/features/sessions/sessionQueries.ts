import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { PAGING_OPTIONS, selectPageItems } from '../../api/paging';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { addDays, type CalendarDate, shiftMonth } from '../../lib/dates';

type Session = Schemas['Session'];
export type SessionPage = { items: Session[] };

export type SessionPeriod = 'upcoming' | 'past';

export function useSessionListQuery(period: SessionPeriod): UseInfiniteQueryResult<Session[]> {
  const api = useApi();
  const id = useCurrentTeamId();
  const queryClient = useQueryClient();

  // A refetch requests every loaded page in turn, and all of them would fill the offline cache.
  useEffect(() => () => keepFirstPage(queryClient, id, period), [id, period, queryClient]);

  return useInfiniteQuery({
    queryKey: getTeamKey(id, 'sessions', 'list', period),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/teams/{id}/sessions', {
          params: { path: { id }, query: { period, cursor } },
          signal,
        }),
      ),
    ...PAGING_OPTIONS,
    select: selectPageItems,
  });
}

function keepFirstPage(queryClient: QueryClient, teamId: string, period: SessionPeriod): void {
  const queryKey = getTeamKey(teamId, 'sessions', 'list', period);
  const state = queryClient.getQueryState<InfiniteData<SessionPage>>(queryKey);
  if (state?.data && state.data.pages.length > 1) {
    const { pages, pageParams } = state.data;
    const firstPageData = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
    queryClient.setQueryData(queryKey, firstPageData, { updatedAt: state.dataUpdatedAt });
  }
}

/** Returns one query for each first day of a month in `monthStarts`. */
export function useMonthQueries(monthStarts: CalendarDate[]): UseQueryResult<SessionPage>[] {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQueries({
    queries: monthStarts.map((from) => {
      const query = { from, to: addDays(shiftMonth(from, 1), -1) };
      return {
        queryKey: getTeamKey(id, 'sessions', 'month', from),
        queryFn: ({ signal }: { signal: AbortSignal }) =>
          unwrap(api.GET('/teams/{id}/calendar', { params: { path: { id }, query }, signal })),
      };
    }),
  });
}

export function useSessionDetailQuery(id: string): UseQueryResult<Schemas['SessionDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(useCurrentTeamId(), 'sessions', 'detail', id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/sessions/{id}', { params: { path: { id } }, signal })),
  });
}
