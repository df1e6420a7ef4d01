import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useSignOutListener } from '../auth/AuthProvider';
import { createCachePersister } from './cachePersister';
import { createQueryClient } from './queryClient';

interface QueryCacheProviderProps {
  userId: string;
  children: ReactNode;
}

/** Renders `children` once the user's stored queries are restored. Key it by `userId`. */
export function QueryCacheProvider({ userId, children }: QueryCacheProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createCachePersister(userId));
  useSignOutListener(async () => {
    await persister.destroy();
    queryClient.clear();
  });

  return (
    <PersistQueryClientProvider
      client={queryClient}
      // Saves are throttled, so a restored query can be outdated although it is recent.
      onSuccess={() => queryClient.invalidateQueries()}
      persistOptions={{
        persister,
        maxAge: Infinity,
        // Another app version can expect other response shapes.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          // The default would drop a query's data after a failed refetch.
          // A query without a cache time, such as an import's preview, never reaches the disk.
          shouldDehydrateQuery: ({ state, gcTime }) => state.data !== undefined && gcTime > 0,
          shouldDehydrateMutation: () => false,
        },
      }}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

function AfterRestore({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}
