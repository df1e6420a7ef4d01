import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useSignOutListener } from '../auth/AuthProvider';
import { useHasTeam } from '../auth/currentTeam';

type OpenUrl = (url: string) => void;

/** The link that has not opened its route yet. It outlives the navigator, which sign-in remounts. */
const pendingLinkStore = createStore<{ url: string | null }>(() => ({ url: null }));

export function clearPendingLink(): void {
  pendingLinkStore.setState({ url: null });
}

/** Records the link that launched the app, and each later one. */
export function useLinkListener(): void {
  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && pendingLinkStore.setState({ url }));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      pendingLinkStore.setState({ url }),
    );
    return () => {
      subscription.remove();
      clearPendingLink();
    };
  }, []);
}

/**
 * Returns React Navigation's `linking.subscribe`, whose listener gets the pending link. A team's
 * routes exist only while a team is open, so until then the link stays pending and is repeated.
 */
export function usePendingLinkSubscription(isNavigatorReady: boolean): (openUrl: OpenUrl) => void {
  const { url } = useStore(pendingLinkStore);
  const hasTeam = useHasTeam();
  const openUrlRef = useRef<OpenUrl>(undefined);
  useSignOutListener(clearPendingLink);

  useEffect(() => {
    if (url === null || !isNavigatorReady) return;
    openUrlRef.current?.(url);
    if (hasTeam) clearPendingLink();
  }, [hasTeam, isNavigatorReady, url]);

  return useCallback((openUrl) => {
    openUrlRef.current = openUrl;
  }, []);
}
