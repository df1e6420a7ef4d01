import type { Schemas } from '../../api/types';
import { type CalendarDate, getIsoWeekday, listDates } from '../../lib/dates';

export type WeeklyRepeat = Schemas['RepeatRequest'];

const ID_SUFFIX_LENGTH = 8;

/** Returns the dates from `firstDate` to `until` that fall on one of `weekdays`. */
export function listRepeatDates(
  firstDate: CalendarDate,
  { weekdays, until }: WeeklyRepeat,
): CalendarDate[] {
  return listDates(firstDate, until).filter((date) => weekdays.includes(getIsoWeekday(date)));
}

/** Returns the date one year after `firstDate`. 29 February gives 28 February. */
export function getLastRepeatDate(firstDate: CalendarDate): CalendarDate {
  return `${Number(firstDate.slice(0, 4)) + 1}${firstDate.slice(4).replace('-02-29', '-02-28')}`;
}

/** Returns the id that the server gives occurrence `index`: the last 32 bits are XORed with it. */
export function deriveOccurrenceId(seriesId: string, index: number): string {
  const suffix = (parseInt(seriesId.slice(-ID_SUFFIX_LENGTH), 16) ^ index) >>> 0;
  return seriesId.slice(0, -ID_SUFFIX_LENGTH) + suffix.toString(16).padStart(ID_SUFFIX_LENGTH, '0');
}
