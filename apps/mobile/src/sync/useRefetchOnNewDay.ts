import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useOptionalMembership } from '../auth/currentTeam';
import { getCalendarDate } from '../lib/dates';
import { useNow } from './useNow';

/** Invalidates all queries at the current team's midnight, because their keys hold no date. */
export function useRefetchOnNewDay(): void {
  const queryClient = useQueryClient();
  const today = getCalendarDate(useNow(), useOptionalMembership()?.team.timeZone ?? 'UTC');
  const previousDateRef = useRef(today);

  useEffect(() => {
    if (today !== previousDateRef.current) {
      previousDateRef.current = today;
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
  }, [queryClient, today]);
}
