import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useOptionalMembership } from '../auth/currentTeam';
import { useTodayIn } from './useNow';

/** Invalidates all queries at the current team's midnight, because their keys hold no date. */
export function useRefetchOnNewDay(): void {
  const queryClient = useQueryClient();
  const today = useTodayIn(useOptionalMembership()?.team.timeZone ?? 'UTC');
  const previousDateRef = useRef(today);

  useEffect(() => {
    if (today !== previousDateRef.current) {
      previousDateRef.current = today;
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
  }, [queryClient, today]);
}
