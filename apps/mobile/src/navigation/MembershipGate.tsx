import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useMeQuery } from '../auth/useMeQuery';
import { spacing } from '../theme';
import { Screen, SkeletonList } from '../ui';

/**
 * Renders `children` once the memberships are known, or the first request for them has failed or
 * paused. The role decides which routes exist, and with them the first screen.
 */
export function MembershipGate({ children }: { children: ReactNode }): ReactNode {
  const { isLoading, failureCount } = useMeQuery();
  const isAwaitingResponse = isLoading && failureCount === 0;
  // A later retry must not unmount the navigator.
  const [isOpen, setIsOpen] = useState(!isAwaitingResponse);
  if (!isOpen && !isAwaitingResponse) setIsOpen(true);

  return isOpen ? children : <LoadingScreen />;
}

function LoadingScreen(): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen hasHeader={false}>
      <View accessible role="progressbar" aria-label="Loading" style={{ paddingTop: spacing.xxl }}>
        <SkeletonList rowCount={3} />
      </View>
    </Screen>
  );
}
