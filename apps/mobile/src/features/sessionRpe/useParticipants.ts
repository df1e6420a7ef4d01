import type { Schemas } from '../../api/types';
import { useRosterQuery } from '../players/playerQueries';
import { applyRpeChanges, type LocalRpeEntry, useLocalRpeChanges } from '../rpe/rpeOverlay';
import type { LocalSessionDetail } from '../sessions/useSessionDetail';

export interface Participant {
  player: Schemas['PlayerSummary'];
  entry: LocalRpeEntry | undefined;
  availability: Schemas['Availability'] | null;
}

/**
 * Returns the session's players by name, with this device's RPE changes. Until the server has sent
 * them, they come from the cached roster, so that staff can enter RPE offline. For staff only.
 */
export function useParticipants(detail: LocalSessionDetail): Participant[] | undefined {
  const { session, participants, updatedAt } = detail;
  const roster = useRosterQuery().data;
  const entries = applyRpeChanges(
    participants?.flatMap(({ entry }) => entry ?? []) ?? [],
    useLocalRpeChanges(updatedAt).filter(({ sessionId }) => sessionId === session.id),
  );
  const players =
    participants ??
    roster?.players
      .filter(({ id, active }) => active && (session.allPlayers || session.playerIds.includes(id)))
      .map((player) => ({ player, availability: player.availability }));

  return players?.map(({ player, availability }) => ({
    player,
    availability,
    entry: entries.find(({ playerId }) => playerId === player.id),
  }));
}
