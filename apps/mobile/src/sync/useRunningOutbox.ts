import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useApi } from '../api/ApiContext';
import { getTeamKey, teamListKey } from '../api/queryKeys';
import { useSignOutListener } from '../auth/AuthProvider';
import { Outbox } from './Outbox';
import { createOutboxStorage } from './outboxStorage';
import type { WriteKind } from './writeKind';

/**
 * Runs an outbox until sign-out, and returns null until its stored writes are loaded. `storageId`
 * must contain the user's id, and `kinds` must be a stable array.
 */
export function useRunningOutbox(storageId: string, kinds: readonly WriteKind[]): Outbox | null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  const outbox = useMemo(
    () =>
      new Outbox({
        api,
        kinds,
        storage: createOutboxStorage(storageId),
        onSettled: ({ teamId }) => void refetchTeam(queryClient, teamId),
      }),
    [api, kinds, queryClient, storageId],
  );

  useEffect(() => {
    outbox.start().then(() => setIsLoaded(true), showBoundary);
    const flushIfActive = (isActive: boolean) => isActive && outbox.flush();
    const unsubscribeFromNetwork = onlineManager.subscribe(flushIfActive);
    const unsubscribeFromFocus = focusManager.subscribe(flushIfActive);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      outbox.stop();
    };
  }, [outbox, showBoundary]);

  useSignOutListener(() => {
    outbox.stop();
    return outbox.deleteSyncedWrites();
  });

  return isLoaded ? outbox : null;
}

async function refetchTeam(queryClient: QueryClient, teamId: string): Promise<void> {
  // A response that was requested before the write must not count as newer than it.
  await queryClient.cancelQueries({ queryKey: getTeamKey(teamId) });
  void queryClient.invalidateQueries({ queryKey: getTeamKey(teamId) });
  void queryClient.invalidateQueries({ queryKey: teamListKey });
}
