import { useEffect, useEffectEvent, useRef } from 'react';

import { useMeQuery } from './useMeQuery';

/** Calls `listener` for each team that leaves the memberships, to delete its data from the device. */
export function useLostTeamListener(listener: (teamId: string) => unknown): void {
  const memberships = useMeQuery().data?.memberships;
  const previousMembershipsRef = useRef(memberships);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    if (memberships === undefined) return;
    for (const { teamId } of previousMembershipsRef.current ?? []) {
      if (memberships.every((membership) => membership.teamId !== teamId)) notifyListener(teamId);
    }
    previousMembershipsRef.current = memberships;
  }, [memberships]);
}
