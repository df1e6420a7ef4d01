import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { getServerNow, serverClockStore } from '../api/serverClock';
import { useCurrentTeam } from '../auth/currentTeam';
import { type CalendarDate, getCalendarDate, MINUTE_MS } from '../lib/dates';

/** Returns the server-corrected time, rounded down to the minute. It re-renders every minute. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}

/** Returns today's date in the current team's time zone. It re-renders at midnight. */
export function useToday(): CalendarDate {
  const { timeZone } = useCurrentTeam();
  const now = useNow();
  return useMemo(() => getCalendarDate(now, timeZone), [now, timeZone]);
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
