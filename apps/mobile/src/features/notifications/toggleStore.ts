import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '../../api/types';

/** Holds this device's five notification toggles, across restarts. */
export const toggleStore = createStore(
  persist<Schemas['NotificationToggles']>(
    () => ({ wellness: true, rpe: true, lowWellness: true, sessions: true, weeklySummary: true }),
    { name: 'notificationToggles', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
