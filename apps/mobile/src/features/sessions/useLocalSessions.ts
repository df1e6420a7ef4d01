import { useMemo } from 'react';

import { useCurrentMembership } from '../../auth/currentTeam';
import { useOverlayWrites } from '../../sync/useWrites';
import { applyRpeChanges, useLocalRpeChanges } from '../rpe/rpeOverlay';
import { applySessionWrites, type LocalSession } from './sessionOverlay';
import { sessionWrite } from './sessionWrite';

/**
 * Returns `sessions`, which were fetched at `updatedAt`, with this device's newer sessions, edits,
 * deletions and RPE, earliest first. The caller filters the result to the dates that it shows.
 */
export function useLocalSessions(
  sessions: readonly LocalSession[] | undefined,
  updatedAt: number,
): LocalSession[] {
  const { playerId } = useCurrentMembership();
  const writes = useOverlayWrites(sessionWrite, updatedAt);
  const rpeChanges = useLocalRpeChanges(updatedAt);

  return useMemo(
    () =>
      applySessionWrites(sessions ?? [], writes).map((session) => {
        const changes = rpeChanges.filter(({ sessionId }) => sessionId === session.id);
        if (changes.length === 0) return session;
        const [ownEntry = null] = applyRpeChanges(
          session.ownEntry ? [session.ownEntry] : [],
          changes.filter((change) => change.playerId === playerId),
        );
        const isPending = session.isPending || changes.some((change) => change.isPending);
        return { ...session, ownEntry, isPending };
      }),
    [playerId, rpeChanges, sessions, writes],
  );
}
