import { createPersistedStore } from '../../lib/persistedStore';

/** Holds this device's view of the Sessions tab, across restarts. */
export const sessionViewStore = createPersistedStore<{ view: 'list' | 'calendar' }>(
  'sessionsView',
  { view: 'list' },
);

export function toggleSessionView(): void {
  void sessionViewStore.setState(({ view }) => ({ view: view === 'list' ? 'calendar' : 'list' }));
}
