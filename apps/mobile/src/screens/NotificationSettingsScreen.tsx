import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Schemas } from '../api/types';
import { useMeQuery } from '../auth/useMeQuery';
import { PermissionBanner } from '../features/notifications/PermissionBanner';
import { toggleStore } from '../features/notifications/toggleStore';
import { type IconName, RowGroup, Screen, SwitchRow, Text } from '../ui';

interface ToggleRow {
  category: Schemas['NotificationCategory'];
  icon: IconName;
  title: string;
  subtitle: string;
}

const PLAYER_ROWS: ToggleRow[] = [
  {
    category: 'wellness',
    icon: 'sunny-outline',
    title: 'Wellness reminder',
    subtitle: 'Every morning at 08:00',
  },
  {
    category: 'rpe',
    icon: 'flash-outline',
    title: 'RPE reminder',
    subtitle: '30 min after a session',
  },
  {
    category: 'sessions',
    icon: 'alarm-outline',
    title: 'Session reminders',
    subtitle: 'Before a session, and if it moves or is cancelled',
  },
];

const STAFF_ROWS: ToggleRow[] = [
  {
    category: 'lowWellness',
    icon: 'alert-circle-outline',
    title: 'Low-wellness warnings',
    subtitle: 'By email too, if no phone has it after 2 minutes',
  },
  {
    category: 'wellness',
    icon: 'sunny-outline',
    title: 'Wellness completion',
    subtitle: 'When all forms are in, or at 11:00',
  },
  {
    category: 'rpe',
    icon: 'flash-outline',
    title: 'RPE completion',
    subtitle: "When a session's forms are in, or at the next 11:00",
  },
  {
    category: 'weeklySummary',
    icon: 'stats-chart-outline',
    title: 'Weekly summary',
    subtitle: 'Mondays at 09:00, here and by email',
  },
  {
    category: 'sessions',
    icon: 'alarm-outline',
    title: 'Session reminders',
    subtitle: 'For teams that you play in',
  },
];

export function NotificationSettingsScreen(): ReactElement {
  const toggles = useStore(toggleStore);
  const roles = useMeQuery().data?.memberships.map(({ role }) => role) ?? [];
  const isOnlyPlayer = roles.length > 0 && roles.every((role) => role === 'player');

  return (
    <Screen>
      <PermissionBanner />
      <RowGroup>
        {(isOnlyPlayer ? PLAYER_ROWS : STAFF_ROWS).map(({ category, ...row }) => (
          <SwitchRow
            key={category}
            {...row}
            value={toggles[category]}
            onValueChange={(isEnabled) => toggleStore.setState({ [category]: isEnabled })}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {isOnlyPlayer
          ? 'These apply to this phone, for all your teams. Reminders arrive even without signal.'
          : 'These apply to this phone, for all your teams. Alerts always show on the dashboard. While the app is closed, your phone decides when it checks for news, so keep an eye on your email.'}
      </Text>
    </Screen>
  );
}
