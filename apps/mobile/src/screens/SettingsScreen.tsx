import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { useHasTeam, useIsOwner, useIsStaff } from '../auth/currentTeam';
import { AccountCard } from '../features/account/AccountCard';
import { AccountSection } from '../features/account/AccountSection';
import { AppearanceRow } from '../features/appearance/AppearanceRow';
import { ImportSettingsRow } from '../features/import/ImportLinks';
import { NotificationSettingsRow } from '../features/notifications/NotificationSettingsRow';
import { SyncSettingsRow } from '../features/outbox/SyncSettingsRow';
import { OwnPlanRow, TeamPlanRow } from '../features/plans/PlanRow';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { TeamSwitchRow } from '../features/teams/TeamSwitchRow';
import { ArchiveTeamRow } from '../features/teamSettings/ArchiveTeamRow';
import { DeleteTeamRow } from '../features/teamSettings/DeleteTeamRow';
import { LeaveTeamRow } from '../features/teamSettings/LeaveTeamRow';
import {
  InvitePlayersRow,
  StaffRow,
  TagsRow,
  TeamDetailsRow,
  ThresholdRow,
} from '../features/teamSettings/TeamSettingsRows';
import { RowGroup, Screen, SectionLabel, Text } from '../ui';

/** It also opens while the user has no current team. */
export function SettingsScreen(): ReactElement {
  const hasTeam = useHasTeam();
  const isStaff = useIsStaff();
  const isOwner = useIsOwner();

  return (
    <Screen>
      {hasTeam && <ReadOnlyBanner />}
      <AccountCard />

      <SectionLabel title="Team" />
      <RowGroup>
        {isStaff && <TeamDetailsRow />}
        {isStaff && <ThresholdRow />}
        {(isOwner || !hasTeam) && <OwnPlanRow />}
        {isStaff && !isOwner && <TeamPlanRow />}
        <TeamSwitchRow />
      </RowGroup>

      {isStaff && (
        <>
          <SectionLabel title="Players and staff" />
          <RowGroup>
            <InvitePlayersRow />
            <StaffRow />
            <TagsRow />
            <ImportSettingsRow />
          </RowGroup>
        </>
      )}

      <SectionLabel title="This phone" />
      <RowGroup>
        <NotificationSettingsRow />
        <AppearanceRow />
        <SyncSettingsRow />
      </RowGroup>

      {hasTeam && (
        <>
          <SectionLabel title={isOwner ? 'Archive or delete' : 'Membership'} />
          <RowGroup>
            {isOwner && <ArchiveTeamRow />}
            {isOwner ? <DeleteTeamRow /> : <LeaveTeamRow />}
          </RowGroup>
        </>
      )}

      <AccountSection />

      <Text variant="caption" color="textMuted" align="center">
        Squadwell {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
