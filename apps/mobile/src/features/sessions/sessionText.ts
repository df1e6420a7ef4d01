import type { Schemas } from '../../api/types';
import {
  type CalendarDate,
  differsFromDeviceTime,
  getCalendarDate,
  type Instant,
  MINUTE_MS,
} from '../../lib/dates';
import { formatCount, formatRelativeDate, formatTime } from '../../lib/format';
import { formatTimeZone } from '../../lib/timeZones';

/** Returns "Oslo time" when clocks in `timeZone` differ from the device's at `instant`. */
export function describeForeignZone(instant: Instant, timeZone: string): string | undefined {
  if (!differsFromDeviceTime(instant, timeZone)) return undefined;
  return `${formatTimeZone(timeZone).split(',')[0]} time`;
}

/** Returns "17:30", or "17:30 Oslo time". */
export function formatSessionTime(instant: Instant, timeZone: string): string {
  const parts = [formatTime(instant, timeZone), describeForeignZone(instant, timeZone)];
  return parts.filter(Boolean).join(' ');
}

/** Returns `formatSessionTime` after the day: "Today 17:30". */
export function formatSessionDateTime(
  instant: Instant,
  timeZone: string,
  today: CalendarDate,
): string {
  const day = formatRelativeDate(getCalendarDate(instant, timeZone), today);
  return `${day} ${formatSessionTime(instant, timeZone)}`;
}

/** Returns "46 h left" or "20 min left". */
export function describeTimeLeft(closesAt: string, now: Date): string {
  const minutes = Math.floor((Date.parse(closesAt) - now.getTime()) / MINUTE_MS);
  return `${minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`} left`;
}

export function describeAssignment({
  allPlayers,
  playerIds,
}: Pick<Schemas['Session'], 'allPlayers' | 'playerIds'>): string {
  return allPlayers ? 'Whole team' : formatCount(playerIds.length, 'player');
}

export function describeReminder(reminderMinutes: number | null): string {
  if (reminderMinutes === null) return 'No reminder';
  const isInHours = reminderMinutes >= 60;
  return `${isInHours ? formatCount(reminderMinutes / 60, 'hour') : `${reminderMinutes} min`} before`;
}
