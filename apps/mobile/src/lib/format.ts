import { getCalendars, getLocales } from 'expo-localization';

import {
  type CalendarDate,
  getCalendarDate,
  getDayDifference,
  getDeviceTimeZone,
  getLocalTime,
  type Instant,
  type LocalTime,
  MINUTE_MS,
  toUtcDate,
} from './dates';
import { SystemDateTimeFormat, SystemNumberFormat } from './systemIntl';

/** The examples are for en-GB. */
const DATE_STYLES = {
  /** Thu */
  weekday: { weekday: 'short' },
  /** Thursday */
  weekdayLong: { weekday: 'long' },
  /** 11 Mar */
  short: { day: 'numeric', month: 'short' },
  /** Thu 11 Mar */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 11 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 11 Mar 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  /** 2027 */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MAX_DAY_DIFFERENCE_WITHOUT_YEAR = 180;

// Constructing a formatter costs far more than using one, and lists format every row.
const dateTimeFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<number, Intl.NumberFormat>();

function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

function formatUtcDate(utcDate: Date, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter =
    dateTimeFormatters.get(key) ??
    // Some locales default to another calendar, whose months would not match the app's grids.
    new SystemDateTimeFormat(getDeviceLocale(), {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  dateTimeFormatters.set(key, formatter);
  return formatter.format(utcDate);
}

export function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
  return formatUtcDate(toUtcDate(date), DATE_STYLES[style]);
}

/** Returns the bare number, to which a date format would add a suffix in some locales. */
export function formatDayOfMonth(date: CalendarDate): string {
  return formatNumber(toUtcDate(date).getUTCDate());
}

/** Returns "11 Mar 2027" in the device's time zone, for an instant that belongs to no team. */
export function formatDeviceDate(instant: Instant): string {
  return formatDate(getCalendarDate(instant, getDeviceTimeZone()), 'full');
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when it is distant. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayDifference = getDayDifference(date, today);
  const isDistant = Math.abs(dayDifference) > MAX_DAY_DIFFERENCE_WITHOUT_YEAR;
  return RELATIVE_DAY_NAMES[dayDifference] ?? formatDate(date, isDistant ? 'full' : 'medium');
}

/** Follows the device's 12-hour or 24-hour setting. */
export function formatLocalTime(time: LocalTime): string {
  if (uses24HourClock()) return time;
  const options = { hour: 'numeric', minute: '2-digit', hour12: true } as const;
  return formatUtcDate(toUtcDate('2000-01-01', time), options);
}

/** Returns "17" or "5 PM" for the two-digit `hour`, by the device's clock setting. */
export function formatHour(hour: string): string {
  if (uses24HourClock()) return hour;
  return formatUtcDate(toUtcDate('2000-01-01', `${hour}:00`), { hour: 'numeric', hour12: true });
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatLocalTime(getLocalTime(instant, timeZone));
}

/** Returns "Today 07:42" or "Thu 11 Mar 07:42". */
export function formatRelativeDateTime(
  instant: Instant,
  timeZone: string,
  today: CalendarDate,
): string {
  const date = getCalendarDate(instant, timeZone);
  return `${formatRelativeDate(date, today)} ${formatTime(instant, timeZone)}`;
}

/** Returns "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatElapsedTime(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < 24) return `${hours} h ago`;
  return `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

export function formatNumber(value: number, fractionDigitCount = 0): string {
  const formatter =
    numberFormatters.get(fractionDigitCount) ??
    new SystemNumberFormat(getDeviceLocale(), {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  numberFormatters.set(fractionDigitCount, formatter);
  return formatter.format(value);
}

/** Returns "1 player" or "18 players". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "12/18 · 66%", rounded down, or a dash when `expectedCount` is 0. */
export function formatCompletion(completedCount: number, expectedCount: number): string {
  if (expectedCount === 0) return '–';
  const percent = Math.floor((completedCount * 100) / expectedCount);
  return `${formatNumber(completedCount)}/${formatNumber(expectedCount)} · ${percent}%`;
}
