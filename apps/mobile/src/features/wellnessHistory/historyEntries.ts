import { useMemo } from 'react';

import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';
import {
  type LocalWellnessEntry,
  useLocalWellnessEntries,
} from '../wellness/useLocalWellnessEntries';

/** A local entry lacks the fields that only the server computes. */
export type HistoryEntry = Partial<Schemas['WellnessEntry']> &
  Omit<LocalWellnessEntry, 'isPending'> & { isPending?: boolean };

export type WellnessTrendProps = {
  playerId: string;
  trend: Schemas['WellnessTrend'];
  /** The `dataUpdatedAt` of the query that holds `trend`. */
  updatedAt: number;
};

/** Returns `storedEntries` with this device's writes applied, newest first. */
export function useHistoryEntries(
  playerId: string,
  storedEntries: readonly HistoryEntry[],
  updatedAt: number,
): HistoryEntry[] {
  const localEntries = useLocalWellnessEntries(updatedAt);

  return useMemo(() => {
    const entries = [
      ...storedEntries,
      ...localEntries.filter((entry) => entry.playerId === playerId),
    ];
    const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
    return [...entriesByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
  }, [localEntries, playerId, storedEntries]);
}

/** Never green: an entry that is not low can still have opened an early warning. */
export function getEntryTone({ isLow }: HistoryEntry): Tone {
  return isLow ? 'lowWellness' : 'accent';
}
