import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { ListRow, useConfirm } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useDeleteTeamMutation } from './teamSettingsQueries';

export function DeleteTeamRow(): ReactNode {
  const { name } = useCurrentTeam();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const deleteTeam = useDeleteTeamMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        "Its players, forms, sessions, alerts and photos are erased for everyone. This can't be undone. To keep the history, archive the team instead.",
      confirmLabel: 'Delete for good',
      destructive: true,
      typedConfirmation: name,
    });
    if (isConfirmed) deleteTeam.mutate(name, { onError: showError });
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
