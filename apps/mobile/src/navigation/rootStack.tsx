import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsSignedIn, useIsSignedOut } from '../auth/AuthProvider';
import { useHasTeam, useIsStaff } from '../auth/currentTeam';
import { accountRoutes } from './routes/accountRoutes';
import { alertRoutes } from './routes/alertRoutes';
import { importRoutes } from './routes/importRoutes';
import { joinRoutes } from './routes/joinRoutes';
import { notificationRoutes, weeklySummaryRoutes } from './routes/notificationRoutes';
import { planningRoutes } from './routes/planningRoutes';
import { planRoutes } from './routes/planRoutes';
import { playerRoutes } from './routes/playerRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { sessionRoutes, staffSessionRoutes } from './routes/sessionRoutes';
import { signInRoutes } from './routes/signInRoutes';
import { teamRoutes } from './routes/teamRoutes';
import { teamSettingsRoutes } from './routes/teamSettingsRoutes';
import { wellnessRoutes } from './routes/wellnessRoutes';
import { headerOptions } from './screenOptions';
import { SignedInLayout } from './SignedInLayout';
import { tabs } from './tabs';

/** A route exists only while its group's condition holds, and closes when it stops holding. */
export const rootStack = createNativeStackNavigator({
  screenOptions: headerOptions,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: signInRoutes,
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: {
          screen: tabs,
          layout: ({ children }) => <SignedInLayout>{children}</SignedInLayout>,
          options: { headerShown: false, title: 'Home' },
        },
        ...accountRoutes,
        ...notificationRoutes,
        ...planRoutes,
        ...teamRoutes,
      },
    },
    TeamMember: {
      if: useHasTeam,
      screens: {
        ...planningRoutes,
        ...sessionRoutes,
        ...wellnessRoutes,
      },
    },
    Staff: {
      if: useIsStaff,
      screens: {
        ...alertRoutes,
        ...importRoutes,
        ...playerRoutes,
        ...reportRoutes,
        ...staffSessionRoutes,
        ...teamSettingsRoutes,
        ...weeklySummaryRoutes,
      },
    },
    Anyone: {
      screens: joinRoutes,
    },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
