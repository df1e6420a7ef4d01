import { createNavigationContainerRef, createStaticNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useMemo, useState } from 'react';

import { useIsSignedIn } from '../auth/AuthProvider';
import { useServices } from '../platform/services';
import { useNavigationTheme } from '../theme';
import { MembershipGate } from './MembershipGate';
import { clearPendingLink, usePendingLinkSubscription } from './pendingLink';
import { rootStack } from './rootStack';

const Navigation = createStaticNavigation(rootStack);

/** Navigates from outside the React tree. Components use `useNavigation`. */
export const navigationRef = createNavigationContainerRef();

export function AppNavigation(): ReactElement {
  // Invite links are on the API server's origin.
  const { apiUrl } = useServices();
  const [isReady, setIsReady] = useState(false);
  const subscribe = usePendingLinkSubscription(isReady);
  const linking = useMemo(
    () => ({
      prefixes: [createURL('/'), apiUrl],
      // Only routes with a `linking` entry open from a link. `Tabs` goes beneath them, for Back.
      config: { initialRouteName: 'Tabs' },
      // The link that launched the app also arrives through `subscribe`.
      getInitialURL: () => null,
      subscribe,
    }),
    [apiUrl, subscribe],
  );

  const navigation = (
    <Navigation
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ formatter: () => 'Squadwell' }}
      onReady={() => {
        SplashScreen.hide();
        setIsReady(true);
      }}
      onStateChange={clearOpenedLink}
    />
  );
  return useIsSignedIn() ? <MembershipGate>{navigation}</MembershipGate> : navigation;
}

/** A route has a `path` only when a link opened it. */
function clearOpenedLink(): void {
  if (navigationRef.getCurrentRoute()?.path !== undefined) clearPendingLink();
}
