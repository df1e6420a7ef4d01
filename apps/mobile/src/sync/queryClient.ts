import { QueryClient } from '@tanstack/react-query';

import { isRejection } from '../api/ApiError';
import { DAY_MS } from '../lib/dates';

const STALE_TIME_MS = 15_000;
/** Unused queries stay available offline for this long. */
const GARBAGE_COLLECTION_TIME_MS = 14 * DAY_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isRejection(error),
      },
      // Offline, a mutation fails at once. Only the outbox defers writes.
      mutations: { networkMode: 'always' },
    },
  });
}
