import { createContext, type ReactElement, type ReactNode } from 'react';

import { useLostTeamListener } from '../auth/useLostTeamListener';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { Outbox } from './Outbox';
import { useRunningOutbox } from './useRunningOutbox';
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
  const outbox = useRunningOutbox(userId, kinds);
  useLostTeamListener((teamId) => outbox?.deleteSyncedWrites(teamId));
  return outbox && <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxContext');
}
