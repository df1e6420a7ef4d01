import { tzOffset } from '@date-fns/tz/tzOffset';
import { getCalendars } from 'expo-localization';

/** `YYYY-MM-DD`, in no time zone. Calendar dates compare correctly as strings. */
export type CalendarDate = string;

/** `HH:mm` on a 24-hour clock. */
export type LocalTime = string;

/** A `Date`, epoch milliseconds or an RFC 3339 timestamp. */
export type Instant = Date | number | string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function getOffsetMs(instant: Instant, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
}

/** Returns a `Date` whose UTC fields are `date` and `time`. Read it in UTC only. */
export function toUtcDate(date: CalendarDate, time: LocalTime = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

function toLocalIsoString(instant: Instant, timeZone: string): string {
  return new Date(new Date(instant).getTime() + getOffsetMs(instant, timeZone)).toISOString();
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

export function getLocalHour(instant: Instant, timeZone: string): number {
  return Number(getLocalTime(instant, timeZone).slice(0, 2));
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time that a DST
 * change skips moves forward, and one that it repeats takes the first occurrence.
 */
export function toInstant(date: CalendarDate, time: LocalTime, timeZone: string): Date {
  const localMs = toUtcDate(date, time).getTime();
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(localMs - (validOffsetMs ?? earlierOffsetMs));
}

/** Returns whether clocks in `timeZone` differ from the device's at `instant`. */
export function differsFromDeviceTime(instant: Instant, timeZone: string): boolean {
  return getOffsetMs(instant, timeZone) !== getOffsetMs(instant, getDeviceTimeZone());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(toUtcDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDayDifference(laterDate: CalendarDate, earlierDate: CalendarDate): number {
  return (toUtcDate(laterDate).getTime() - toUtcDate(earlierDate).getTime()) / DAY_MS;
}

/** Returns every date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: CalendarDate, lastDate: CalendarDate): CalendarDate[] {
  const length = getDayDifference(lastDate, firstDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return toUtcDate(date).getUTCDay() || 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function getYear(date: CalendarDate): number {
  return toUtcDate(date).getUTCFullYear();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function shiftMonth(date: CalendarDate, monthCount: number): CalendarDate {
  const utcDate = toUtcDate(date);
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthCount, 1);
  return utcDate.toISOString().slice(0, 10);
}
