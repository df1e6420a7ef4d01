import type { ReactNode } from 'react';

import { useCurrentMembership } from '../../auth/currentTeam';
import { ListRow, useConfirm } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useLeaveTeamMutation } from './teamSettingsQueries';

export function LeaveTeamRow(): ReactNode {
  const { team, role } = useCurrentMembership();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const leaveTeam = useLeaveTeamMutation();

  async function confirmLeaving(): Promise<void> {
    const consequence =
      role === 'player'
        ? "You lose access to your history, and the forms you've sent stay with the team."
        : "You lose access to its players and sessions, and what you've entered stays. Players who haven't joined yet get new invite codes, which the team needs to share again.";
    const isConfirmed = await confirm({
      title: `Leave ${team.name}?`,
      message: `${consequence} To come back, you need a new invite.`,
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (isConfirmed) leaveTeam.mutate(undefined, { onError: showError });
  }

  return (
    <ListRow
      icon="exit-outline"
      title="Leave team"
      destructive
      disabled={leaveTeam.isPending}
      onPress={confirmLeaving}
    />
  );
}
