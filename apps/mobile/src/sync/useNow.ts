import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { getServerNow, serverClockStore } from '../api/serverClock';
import { useCurrentTeam } from '../auth/currentTeam';
import { type CalendarDate, getCalendarDate, MINUTE_MS } from '../lib/dates';

let latestToday: { minute: number; timeZone: string; date: CalendarDate } | undefined;

/** Returns the server-corrected time, rounded down to the minute. It re-renders every minute. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}

/** Returns today's date in the current team's time zone. It re-renders at midnight. */
export function useToday(): CalendarDate {
  return useTodayIn(useCurrentTeam().timeZone);
}

/** Returns today's date in `timeZone`. It re-renders at midnight. */
export function useTodayIn(timeZone: string): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getToday(timeZone));
}

/** React reads a snapshot at every render, and on Hermes a time zone lookup runs in a polyfill. */
function getToday(timeZone: string): CalendarDate {
  const minute = getEpochMinute();
  if (latestToday?.minute !== minute || latestToday.timeZone !== timeZone) {
    latestToday = { minute, timeZone, date: getCalendarDate(minute * MINUTE_MS, timeZone) };
  }
  return latestToday.date;
}

function getEpochMinute(): number {
  return Math.floor(getServerNow().getTime() / MINUTE_MS);
}

/** Calls `onChange` at the start of each minute, on an offset change and on foregrounding. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const notifyAndReschedule = () => {
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, MINUTE_MS - (getServerNow().getTime() % MINUTE_MS));
    onChange();
  };
  notifyAndReschedule();
  const unsubscribeFromOffset = serverClockStore.subscribe(notifyAndReschedule);
  const unsubscribeFromFocus = focusManager.subscribe(notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    unsubscribeFromOffset();
    unsubscribeFromFocus();
  };
}
