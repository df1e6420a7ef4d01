import { createNavigationContainerRef, createStaticNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useMemo } from 'react';

import { useAuth, useIsSignedIn } from '../auth/AuthProvider';
import { useServices } from '../platform/services';
import { useNavigationTheme } from '../theme';
import { MembershipGate } from './MembershipGate';
import { rootStack } from './rootStack';

const Navigation = createStaticNavigation(rootStack);

/** Navigates from outside the React tree. Components use `useNavigation`. */
export const navigationRef = createNavigationContainerRef();

export function AppNavigation(): ReactElement {
  // Invite links are on the API server's origin.
  const { apiUrl } = useServices();
  const hasSignedOut = useAuth().signOutReason !== undefined;
  const linking = useMemo(
    () => ({
      prefixes: [createURL('/'), apiUrl],
      // Only routes with a `linking` entry open from a link. `Tabs` goes beneath them, for Back.
      config: { initialRouteName: 'Tabs' },
      // Each mount reads the link that launched the app, which must not reopen for the next user.
      getInitialURL: hasSignedOut ? () => null : undefined,
    }),
    [apiUrl, hasSignedOut],
  );

  const navigation = (
    <Navigation
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ formatter: () => 'Squadwell' }}
      onReady={SplashScreen.hide}
    />
  );
  return useIsSignedIn() ? <MembershipGate>{navigation}</MembershipGate> : navigation;
}
