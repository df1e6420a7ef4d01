import { addDays, type CalendarDate } from '../../lib/dates';
import type { ExternalTraining } from './externalTrainingWrite';
import type { LocalRpeEntry } from './rpeOverlay';

const EDITABLE_DAY_COUNT = 28;

export type ExternalEntry = { id: string; training: ExternalTraining };

/** Returns the earliest date on which external training can be logged, corrected or deleted. */
export function getFirstEditableDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1 - EDITABLE_DAY_COUNT);
}

/** Returns undefined unless `entry` is external training that can still be changed. */
export function toEditableEntry(
  { id, date, externalActivity: activity, rpe, minutes }: LocalRpeEntry,
  today: CalendarDate,
): ExternalEntry | undefined {
  if (activity === null || rpe === null || minutes === null) return undefined;
  if (date < getFirstEditableDate(today)) return undefined;
  return { id, training: { date, activity, rpe, minutes } };
}
