import type { CalendarDate } from '../../lib/dates';
import { usePlayerHomeQuery } from '../playerHome/usePlayerHomeQuery';
import { type LocalWellnessEntry, usePlayerWellnessEntries } from './wellnessOverlay';

/** Returns the player's entries of the last 28 days by date, with this device's writes applied. */
export function useRecentWellnessEntries(playerId: string): Map<CalendarDate, LocalWellnessEntry> {
  const { data, dataUpdatedAt } = usePlayerHomeQuery(playerId);
  const entries = usePlayerWellnessEntries(playerId, data?.wellness.entries, dataUpdatedAt);
  return new Map(entries.map((entry) => [entry.date, entry]));
}
