import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useDeleteTeamMutation } from './teamSettingsQueries';

export function DeleteTeamRow(): ReactNode {
  const { name } = useCurrentTeam();
  const runAfterConfirmation = useConfirmedAction();
  const deleteTeam = useDeleteTeamMutation();

  function confirmDeletion(): void {
    runAfterConfirmation({
      title: `Delete ${name}?`,
      message:
        "Its players, forms, sessions, alerts and photos are erased for everyone. This can't be undone. To keep the history, archive the team instead.",
      confirmLabel: 'Delete for good',
      destructive: true,
      typedConfirmation: name,
      action: () => deleteTeam.mutateAsync(name),
    });
  }

  return (
    <ListRow
      icon="trash-outline"
      title="Delete team"
      destructive
      disabled={deleteTeam.isPending}
      onPress={confirmDeletion}
    />
  );
}
