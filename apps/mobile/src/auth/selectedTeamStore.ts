import { createPersistedStore } from '../lib/persistedStore';

/** Holds the team that was opened last on this device, across restarts. */
export const selectedTeamStore = createPersistedStore<{ teamId: string | null }>('selectedTeam', {
  teamId: null,
});

export function selectTeam(teamId: string | null): void {
  void selectedTeamStore.setState({ teamId });
}
