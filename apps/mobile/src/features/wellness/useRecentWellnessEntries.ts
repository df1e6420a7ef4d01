import type { CalendarDate } from '../../lib/dates';
import { usePlayerHomeQuery } from '../playerHome/usePlayerHomeQuery';
import { type LocalWellnessEntry, usePendingWellnessEntries } from './usePendingWellnessEntries';

/** Returns the player's entries of the last 28 days by date, with this device's writes applied. */
export function useRecentWellnessEntries(playerId: string): Map<CalendarDate, LocalWellnessEntry> {
  const { data, dataUpdatedAt } = usePlayerHomeQuery(playerId);
  const storedEntries = (data?.wellness.entries ?? []).map((entry) => ({
    ...entry,
    isPending: false,
  }));
  const localEntries = usePendingWellnessEntries(dataUpdatedAt).filter(
    (entry) => entry.playerId === playerId,
  );
  return new Map([...storedEntries, ...localEntries].map((entry) => [entry.date, entry]));
}
