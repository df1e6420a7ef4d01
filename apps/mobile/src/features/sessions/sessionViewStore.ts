import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Holds this device's view of the Sessions tab, across restarts. */
export const sessionViewStore = createStore(
  persist<{ view: 'list' | 'calendar' }>(() => ({ view: 'list' }), {
    name: 'sessionsView',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function toggleSessionView(): void {
  void sessionViewStore.setState(({ view }) => ({ view: view === 'list' ? 'calendar' : 'list' }));
}
