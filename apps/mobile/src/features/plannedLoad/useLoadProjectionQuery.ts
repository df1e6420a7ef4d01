import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { getTeamKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';

/** A stepper changes the draft several times a second. */
const DEBOUNCE_MS = 300;

/** Keeps the previous draft's result as placeholder data while the next one loads. */
export function useLoadProjectionQuery(
  body: Schemas['LoadProjectionRequest'],
): UseQueryResult<Schemas['LoadProjection']> {
  const api = useApi();
  const id = useCurrentTeamId();
  return useQuery({
    queryKey: getTeamKey(id, 'loadProjection', body),
    queryFn: async ({ signal }) => {
      // A newer draft aborts `signal` during the delay.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      if (signal.aborted) throw new Error('The projection request was superseded');
      return unwrap(
        api.POST('/teams/{id}/load-projection', { params: { path: { id } }, body, signal }),
      );
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
