import NetInfo from '@react-native-community/netinfo';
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

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}

function subscribeToFocusState(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
