import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

/** Returns a list's `refreshControl`. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        // An offline refetch stays paused, so its promise would keep the spinner on.
        if (!onlineManager.isOnline()) return;
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
