import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Holds the team that was opened last on this device, across restarts. */
export const selectedTeamStore = createStore(
  persist<{ teamId: string | null }>(() => ({ teamId: null }), {
    name: 'selectedTeam',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectTeam(teamId: string | null): void {
  void selectedTeamStore.setState({ teamId });
}
