import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountCard } from '../features/account/AccountCard';
import { SignOutRow } from '../features/account/SignOutRow';
import { AppearanceRow } from '../features/appearance/AppearanceRow';
import { SyncSettingsRow } from '../features/outbox/SyncSettingsRow';
import { TeamSwitchRow } from '../features/teams/TeamSwitchRow';
import { RowGroup, Screen, SectionLabel, Text } from '../ui';

/** It also opens while the user has no current team. */
export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <AccountCard />

      <SectionLabel title="Team" />
      <RowGroup>
        <TeamSwitchRow />
      </RowGroup>

      <SectionLabel title="This phone" />
      <RowGroup>
        <AppearanceRow />
        <SyncSettingsRow />
      </RowGroup>

      <SectionLabel title="Account" />
      <RowGroup>
        <SignOutRow />
      </RowGroup>

      <Text variant="caption" color="textMuted" align="center">
        Squadwell {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
