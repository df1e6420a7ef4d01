import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import type { SessionPage } from './sessionQueries';

const SOURCE_KEY_SEGMENTS = ['sessions', 'home', 'dashboard'];

/** The fields in which the queries of `SOURCE_KEY_SEGMENTS` list sessions. */
type SessionSource = Partial<
  SessionPage &
    InfiniteData<SessionPage> &
    Pick<Schemas['PlayerHome'], 'sessions'> &
    Pick<Schemas['Dashboard'], 'upcomingSessions'>
>;

type CachedSession = { session: Schemas['Session']; updatedAt: number };

/** Returns the newest cached copy of a session from any list, so that it opens without a request. */
export function findCachedSession(
  queryClient: QueryClient,
  teamId: string,
  sessionId: string,
): CachedSession | undefined {
  const copies = queryClient
    .getQueriesData<SessionSource>({
      queryKey: getTeamKey(teamId),
      predicate: ({ queryKey }) =>
        SOURCE_KEY_SEGMENTS.some((segment) => queryKey.includes(segment)),
    })
    .flatMap(([queryKey, data]) => {
      const sessions =
        data?.sessions ??
        data?.upcomingSessions ??
        data?.items ??
        data?.pages?.flatMap(({ items }) => items);
      const session = sessions?.find(({ id }) => id === sessionId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return session ? [{ session, updatedAt }] : [];
    });
  return copies.sort((left, right) => right.updatedAt - left.updatedAt)[0];
}
