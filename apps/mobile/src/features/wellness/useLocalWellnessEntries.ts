import { useMemo } from 'react';

import type { CalendarDate } from '../../lib/dates';
import { useOverlayWrites } from '../../sync/useWrites';
import { calculateWellnessScore } from './score';
import { type WellnessPayload, wellnessWrite } from './wellnessWrite';

export type LocalWellnessEntry = WellnessPayload['body'] & {
  playerId: string;
  date: CalendarDate;
  score: number;
  /** False once the server has stored the entry. */
  isPending: boolean;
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
