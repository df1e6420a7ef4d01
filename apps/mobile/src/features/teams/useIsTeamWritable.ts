import { useCurrentTeam } from '../../auth/currentTeam';

export function useIsTeamWritable(): boolean {
  return useCurrentTeam().readOnlyReason === null;
}
