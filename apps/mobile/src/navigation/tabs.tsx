import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useHasNoTeam, useIsPlayer, useOptionalMembership } from '../auth/currentTeam';
import { PlayerHomeScreen } from '../screens/PlayerHomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TeamListScreen } from '../screens/TeamListScreen';
import { headerOptions } from './screenOptions';
import { createTabOptions, TabBar } from './TabBar';

/** The role in the current team decides which tabs exist. The first of them opens. */
export const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: headerOptions,
  screenLayout: ({ children }) => <TeamBoundary>{children}</TeamBoundary>,
  screens: {
    Teams: {
      if: useHasNoTeam,
      screen: TeamListScreen,
      options: createTabOptions('Teams', 'shield'),
    },
    Today: {
      if: useIsPlayer,
      screen: PlayerHomeScreen,
      options: createTabOptions('Today', 'sunny'),
      linking: 'today',
    },
    Settings: {
      screen: SettingsScreen,
      options: createTabOptions('Settings', 'settings'),
      linking: 'settings',
    },
  },
});

/** Resets a tab's local state, such as its filters, when the current team changes. */
function TeamBoundary({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useOptionalMembership()?.id}>{children}</Fragment>;
}
