import NetInfo from '@react-native-community/netinfo';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// The reachability probe calls a third-party host, and says nothing about the API server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Feeds connectivity and foreground changes to TanStack Query, which the outbox also observes. */
export function useDeviceStateListeners(): void {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      // iOS reports no connectivity change that happens while the app is in the background.
      if (status === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

/** False also in the background, where a live update can still refetch the screen's queries. */
export function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToFocusState, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}

function subscribeToFocusState(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
