import { useMemo } from 'react';

import type { Schemas } from '../../api/types';
import { useOverlayWrites } from '../../sync/useWrites';
import { applyExternalTrainingWrites } from './externalTrainingOverlay';
import { externalTrainingWrite } from './externalTrainingWrite';
import { calculateLoad } from './rpeAnswer';
import { type RpeChange, type RpePayload, rpeWrite } from './rpeWrite';

export type LocalRpeEntry = Omit<Schemas['RpeEntry'], 'source' | 'capturedAt'> & {
  /** Whether the entry is still in the outbox. */
  isPending?: boolean;
};

type LocalRpeChange = RpeChange & Omit<RpePayload, 'changes'> & { isPending: boolean };

/** Returns this device's changes that a query fetched at `updatedAt` lacks, oldest first. */
export function useLocalRpeChanges(updatedAt: number): LocalRpeChange[] {
  const writes = useOverlayWrites(rpeWrite, updatedAt);
  return useMemo(
    () =>
      writes.flatMap(({ payload: { changes, ...session }, status }) =>
        changes.map((change) => ({ ...session, ...change, isPending: status === 'pending' })),
      ),
    [writes],
  );
}

/** Returns `entries` with `changes` applied. Changed entries move to the end. */
export function applyRpeChanges(
  entries: readonly LocalRpeEntry[],
  changes: readonly LocalRpeChange[],
): LocalRpeEntry[] {
  let result = [...entries];
  for (const { playerId, sessionId, sessionTitle, date, answer, isPending } of changes) {
    result = result.filter((entry) => entry.sessionId !== sessionId || entry.playerId !== playerId);
    if (answer === null) continue;
    const values =
      answer === 'absent'
        ? { absent: true, rpe: null, minutes: null, load: null }
        : { absent: false, ...answer, load: calculateLoad(answer) };
    const id = `${sessionId}/${playerId}`;
    result.push({
      id,
      playerId,
      sessionId,
      sessionTitle,
      externalActivity: null,
      date,
      isPending,
      ...values,
    });
  }
  return result;
}

/** Returns a player's `entries`, fetched at `updatedAt`, with this device's changes. Newest first. */
export function usePlayerRpeEntries(
  playerId: string,
  entries: readonly LocalRpeEntry[],
  updatedAt: number,
): LocalRpeEntry[] {
  const changes = useLocalRpeChanges(updatedAt);
  const externalWrites = useOverlayWrites(externalTrainingWrite, updatedAt);
  return useMemo(() => {
    const playerWrites = externalWrites.filter(({ payload }) => payload.playerId === playerId);
    const playerChanges = changes.filter((change) => change.playerId === playerId);
    const getSortKey = ({ date, id, isPending }: LocalRpeEntry) =>
      `${date} ${isPending ? 1 : 0} ${id}`;
    return applyExternalTrainingWrites(applyRpeChanges(entries, playerChanges), playerWrites).sort(
      (left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1),
    );
  }, [changes, entries, externalWrites, playerId]);
}
