import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useApi } from '../api/ApiContext';
import { teamKey, teamListKey } from '../api/queryKeys';
import { useSignOutListener } from '../auth/AuthProvider';
import { useRequiredContext } from '../lib/useRequiredContext';
import { Outbox } from './Outbox';
import { createOutboxStorage } from './outboxStorage';
import type { WriteKind } from './writeKind';

const OutboxContext = createContext<Outbox | null>(null);

interface OutboxProviderProps {
  userId: string;
  kinds: readonly WriteKind[];
  children: ReactNode;
}

/** Renders `children` once the user's stored writes are loaded. */
export function OutboxProvider({
  userId,
  kinds,
  children,
}: OutboxProviderProps): ReactElement | null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  const outbox = useMemo(
    () =>
      new Outbox({
        api,
        kinds,
        storage: createOutboxStorage(userId),
        onSettled: ({ teamId }) => void refetchTeam(queryClient, teamId),
      }),
    [api, kinds, queryClient, userId],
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

  return isLoaded ? <OutboxContext value={outbox}>{children}</OutboxContext> : null;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxContext');
}

async function refetchTeam(queryClient: QueryClient, teamId: string): Promise<void> {
  // A response that was requested before the write must not count as newer than it.
  await queryClient.cancelQueries({ queryKey: teamKey(teamId) });
  void queryClient.invalidateQueries({ queryKey: teamKey(teamId) });
  void queryClient.invalidateQueries({ queryKey: teamListKey });
}
