import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import {
  useHasNoTeam,
  useHasTeam,
  useIsPlayer,
  useIsStaff,
  useOptionalMembership,
} from '../auth/currentTeam';
import { ImportHeaderButton } from '../features/import/ImportLinks';
import { InboxButton } from '../features/notifications/InboxButton';
import { AddPlayerButton } from '../features/players/AddPlayerButton';
import { SwitchTeamButton } from '../features/teams/SwitchTeamButton';
import { TeamTitleButton } from '../features/teams/TeamTitleButton';
import { HistoryScreen } from '../screens/HistoryScreen';
import { PlayerHomeScreen } from '../screens/PlayerHomeScreen';
import { PlayersScreen } from '../screens/PlayersScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SessionsScreen } from '../screens/SessionsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TeamDashboardScreen } from '../screens/TeamDashboardScreen';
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
      options: { ...createTabOptions('Teams', 'shield'), headerRight: () => <InboxButton /> },
    },
    Dashboard: {
      if: useIsStaff,
      screen: TeamDashboardScreen,
      options: {
        ...createTabOptions('Dashboard', 'pulse'),
        headerTitle: () => <TeamTitleButton />,
        headerRight: () => <InboxButton />,
      },
      linking: 'dashboard',
    },
    Today: {
      if: useIsPlayer,
      screen: PlayerHomeScreen,
      options: {
        ...createTabOptions('Today', 'sunny'),
        headerLeft: () => <SwitchTeamButton />,
        headerRight: () => <InboxButton />,
      },
      linking: 'today',
    },
    Players: {
      if: useIsStaff,
      screen: PlayersScreen,
      options: {
        ...createTabOptions('Players', 'people'),
        headerLeft: () => <ImportHeaderButton />,
        headerRight: () => <AddPlayerButton />,
      },
      linking: 'players',
    },
    Sessions: {
      if: useHasTeam,
      screen: SessionsScreen,
      options: createTabOptions('Sessions', 'calendar'),
      linking: 'sessions',
    },
    Reports: {
      if: useIsStaff,
      screen: ReportsScreen,
      options: createTabOptions('Reports', 'bar-chart'),
      linking: 'reports',
    },
    History: {
      if: useIsPlayer,
      screen: HistoryScreen,
      options: createTabOptions('History', 'stats-chart'),
      linking: 'history',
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
