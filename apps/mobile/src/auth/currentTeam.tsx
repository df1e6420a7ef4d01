import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useStore } from 'zustand';

import { getKeyTeamId } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { useRequiredContext } from '../lib/useRequiredContext';
import { useSignOutListener } from './AuthProvider';
import { selectedTeamStore, selectTeam } from './selectedTeamStore';
import { useMeQuery } from './useMeQuery';

type Membership = Schemas['Membership'];

const CurrentMembershipContext = createContext<Membership | null>(null);

export function CurrentTeamProvider({ children }: { children: ReactNode }): ReactElement {
  const memberships = useMeQuery().data?.memberships;
  const selectedTeamId = useStore(selectedTeamStore, (state) => state.teamId);
  useFormerTeamCleanup(memberships);
  useSignOutListener(() => selectTeam(null));

  return (
    <CurrentMembershipContext value={findCurrentMembership(memberships ?? [], selectedTeamId)}>
      {children}
    </CurrentMembershipContext>
  );
}

/** Without a selection, a user who is only a player starts in their team, and staff in none. */
function findCurrentMembership(
  memberships: Membership[],
  selectedTeamId: string | null,
): Membership | null {
  const isOnlyPlayer = memberships.every(({ role }) => role === 'player');
  const defaultMembership = isOnlyPlayer ? memberships[0] : undefined;
  return memberships.find(({ team }) => team.id === selectedTeamId) ?? defaultMembership ?? null;
}

/** Removes the cached queries of each team that is not in `memberships`. */
function useFormerTeamCleanup(memberships: Membership[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (memberships === undefined) {
      return;
    }
    queryClient.removeQueries({
      predicate: ({ queryKey }) => {
        const teamId = getKeyTeamId(queryKey);
        return teamId !== undefined && !memberships.some(({ team }) => team.id === teamId);
      },
    });
  }, [memberships, queryClient]);
}

/** Returns null while no team is open. */
export function useOptionalMembership(): Membership | null {
  return use(CurrentMembershipContext);
}

export function useCurrentMembership(): Membership {
  return useRequiredContext(CurrentMembershipContext, 'CurrentMembershipContext');
}

export function useCurrentTeam(): Membership['team'] {
  return useCurrentMembership().team;
}

export function useCurrentTeamId(): string {
  return useCurrentTeam().id;
}

/** Returns the signed-in player's own id in the current team. */
export function useCurrentPlayerId(): string {
  const { playerId, role } = useCurrentMembership();
  if (playerId === null) {
    throw new Error(`useCurrentPlayerId requires the role "player", but the role is "${role}"`);
  }
  return playerId;
}

export function useHasTeam(): boolean {
  return useOptionalMembership() !== null;
}

export function useHasNoTeam(): boolean {
  return !useHasTeam();
}

export function useIsOwner(): boolean {
  return useOptionalMembership()?.role === 'owner';
}

/** The owner counts as staff. */
export function useIsStaff(): boolean {
  const role = useOptionalMembership()?.role;
  return role === 'owner' || role === 'staff';
}

export function useIsPlayer(): boolean {
  return useOptionalMembership()?.role === 'player';
}
