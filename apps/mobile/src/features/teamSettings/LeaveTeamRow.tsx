import type { ReactNode } from 'react';

import { useCurrentMembership } from '../../auth/currentTeam';
import { ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useLeaveTeamMutation } from './teamSettingsQueries';

export function LeaveTeamRow(): ReactNode {
  const { team, role } = useCurrentMembership();
  const runAfterConfirmation = useConfirmedAction();
  const leaveTeam = useLeaveTeamMutation();

  function confirmLeaving(): void {
    const consequence =
      role === 'player'
        ? "You lose access to your history, and the forms you've sent stay with the team."
        : "You lose access to its players and sessions, and what you've entered stays. Players who haven't joined yet get new invite codes, which the team needs to share again.";
    runAfterConfirmation({
      title: `Leave ${team.name}?`,
      message: `${consequence} To come back, you need a new invite.`,
      confirmLabel: 'Leave',
      destructive: true,
      action: () => leaveTeam.mutateAsync(),
    });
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
