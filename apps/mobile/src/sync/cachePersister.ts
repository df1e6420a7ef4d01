import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, hashKey } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import { meKey } from '../api/queryKeys';

/**
 * Android reads at most 2 MB per AsyncStorage value and stores 6 MB in total, which the cache
 * shares with the outbox.
 */
const MAX_CACHE_LENGTH = 1_000_000;

export interface CachePersister extends Persister {
  /** Deletes the stored cache, and discards the throttled saves that are still to come. */
  destroy: () => Promise<void>;
}

export function createCachePersister(userId: string): CachePersister {
  let isDestroyed = false;
  const persister = createAsyncStoragePersister({
    key: `queryCache/${userId}`,
    serialize: serializeWithinLimit,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => (isDestroyed ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });

  return {
    ...persister,
    destroy: async () => {
      isDestroyed = true;
      await persister.removeClient();
    },
  };
}

/** Keeps the queries with the highest priority that fit in `MAX_CACHE_LENGTH`. */
function serializeWithinLimit(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((left, right) => getPriority(right) - getPriority(left))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      const fits = length <= remainingLength;
      remainingLength -= fits ? length : 0;
      return fits;
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** No team opens offline without the memberships. Among the other queries, the newest wins. */
function getPriority({ queryHash, state }: DehydratedState['queries'][number]): number {
  return queryHash === hashKey(meKey) ? Infinity : state.dataUpdatedAt;
}
