import type { Schemas } from '../../api/types';
import { createPersistedStore } from '../../lib/persistedStore';

/** Holds this device's five notification toggles, across restarts. */
export const toggleStore = createPersistedStore<Schemas['NotificationToggles']>(
  'notificationToggles',
  { wellness: true, rpe: true, lowWellness: true, sessions: true, weeklySummary: true },
);
