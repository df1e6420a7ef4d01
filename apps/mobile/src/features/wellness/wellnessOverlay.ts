import { useMemo } from 'react';

import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/dates';
import { useOverlayWrites } from '../../sync/useWrites';
import { calculateWellnessScore } from './score';
import { type WellnessPayload, wellnessWrite } from './wellnessWrite';

/** An entry that this device made lacks the fields that only the server sets, such as `isLow`. */
export type LocalWellnessEntry = Partial<Schemas['WellnessEntry']> &
  WellnessPayload['body'] & {
    playerId: string;
    date: CalendarDate;
    score: number;
    /** Whether the entry is still in the outbox. */
    isPending?: boolean;
  };

/**
 * Returns the entries from this device that a query fetched at `dataUpdatedAt` does not contain:
 * the latest for each player and date.
 */
export function useLocalWellnessEntries(dataUpdatedAt: number): LocalWellnessEntry[] {
  const writes = useOverlayWrites(wellnessWrite, dataUpdatedAt);
  return useMemo(() => {
    const entries = new Map<string, LocalWellnessEntry>();
    for (const { payload, status } of writes) {
      const { playerId, date, body } = payload;
      const score = calculateWellnessScore(body);
      const isPending = status === 'pending';
      entries.set(`${playerId}/${date}`, { ...body, playerId, date, score, isPending });
    }
    return [...entries.values()];
  }, [writes]);
}

/** Returns a player's `entries`, fetched at `updatedAt`, with this device's writes. Newest first. */
export function usePlayerWellnessEntries(
  playerId: string,
  entries: readonly LocalWellnessEntry[] | undefined,
  updatedAt: number,
): LocalWellnessEntry[] {
  const localEntries = useLocalWellnessEntries(updatedAt);
  return useMemo(() => {
    const playerEntries = localEntries.filter((entry) => entry.playerId === playerId);
    const entriesByDate = new Map(
      [...(entries ?? []), ...playerEntries].map((entry) => [entry.date, entry]),
    );
    return [...entriesByDate.values()].sort((left, right) => (left.date < right.date ? 1 : -1));
  }, [entries, localEntries, playerId]);
}
