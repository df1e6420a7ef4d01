import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/dates';
import { usePlayerHomeQuery } from '../playerHome/usePlayerHomeQuery';
import { type LocalWellnessEntry, useLocalWellnessEntries } from './useLocalWellnessEntries';

/** An entry that this device made lacks the fields that only the server sets, such as `isLow`. */
type RecentEntry = LocalWellnessEntry & Partial<Schemas['WellnessEntry']>;

/** Returns the player's entries of the last 28 days by date, with this device's writes applied. */
export function useRecentWellnessEntries(playerId: string): Map<CalendarDate, RecentEntry> {
  const { data, dataUpdatedAt } = usePlayerHomeQuery(playerId);
  const storedEntries = (data?.wellness.entries ?? []).map((entry) => ({
    ...entry,
    isPending: false,
  }));
  const localEntries = useLocalWellnessEntries(dataUpdatedAt).filter(
    (entry) => entry.playerId === playerId,
  );
  return new Map([...storedEntries, ...localEntries].map((entry) => [entry.date, entry]));
}
