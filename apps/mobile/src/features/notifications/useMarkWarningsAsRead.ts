import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { type CalendarDate, getCalendarDate } from '../../lib/dates';
import { useIsScreenVisible } from '../../sync/deviceState';
import { listCachedInboxItems, useMarkAsRead } from './notificationQueries';

/**
 * Marks as read the warnings about `playerId` that the visible screen accounts for: those up to
 * `asOf`, the `generatedAt` of its response, and with `date` only those of that day.
 */
export function useMarkWarningsAsRead(playerId: string, asOf: string, date?: CalendarDate): void {
  const queryClient = useQueryClient();
  const { timeZone } = useCurrentTeam();
  const isVisible = useIsScreenVisible();
  const markAsRead = useMarkAsRead();

  useEffect(() => {
    if (!isVisible) return;
    const ids = listCachedInboxItems(queryClient)
      .filter(({ message }) => message.kind === 'lowWellness' && message.playerId === playerId)
      .filter(({ isRead, createdAt }) => !isRead && Date.parse(createdAt) <= Date.parse(asOf))
      .filter(
        ({ createdAt }) => date === undefined || getCalendarDate(createdAt, timeZone) === date,
      )
      .map(({ message }) => message.id);
    if (ids.length > 0) markAsRead(ids);
  }, [asOf, date, isVisible, markAsRead, playerId, queryClient, timeZone]);
}
