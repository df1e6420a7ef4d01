import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { ApiError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import type { QueryState } from '../../ui';
import { findCachedSession } from './findCachedSession';
import type { LocalSession } from './sessionOverlay';
import { useSessionDetailQuery } from './sessionQueries';
import { useLocalSessions } from './useLocalSessions';

export interface LocalSessionDetail {
  session: LocalSession;
  isDeleted: boolean;
  /** Undefined until the server has sent them. */
  participants: Schemas['SessionParticipant'][] | undefined;
  /** When the server sent `participants`, or 0. */
  updatedAt: number;
  /** Whether the first request for `participants` is under way. */
  isLoading: boolean;
}

type SessionDetailState = QueryState<LocalSessionDetail> & {
  /** The session was deleted, or is no longer assigned to the player. */
  isUnavailable: boolean;
};

/** Returns a session from the server, any cached list or the outbox, whichever is newest. */
export function useSessionDetail(sessionId: string): SessionDetailState {
  const query = useSessionDetailQuery(sessionId);
  const { data: detail, dataUpdatedAt, error } = query;
  const cached = findCachedSession(useQueryClient(), useCurrentTeamId(), sessionId);
  const isListNewer = cached !== undefined && cached.updatedAt > dataUpdatedAt;
  const storedSession = isListNewer ? cached.session : detail?.session;
  const session = useLocalSessions(
    useMemo(() => storedSession && [storedSession], [storedSession]),
    isListNewer ? cached.updatedAt : dataUpdatedAt,
  ).find(({ id }) => id === sessionId);

  // The server does not know a session that is still in the outbox, and is asked again after it.
  const isNotFound = error instanceof ApiError && error.code === 'notFound' && !query.isFetching;
  const isUnavailable = session ? isNotFound && !session.isPending : isNotFound || !!storedSession;

  return {
    isUnavailable,
    isError: query.isError && !isNotFound,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    data: session && {
      session,
      isDeleted: detail?.isDeleted ?? false,
      participants: detail?.participants,
      updatedAt: dataUpdatedAt,
      isLoading: query.isLoading,
    },
  };
}
