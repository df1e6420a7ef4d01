import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { ListRow, useConfirm, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useRestoreTeam } from '../teams/useRestoreTeam';
import { useArchiveTeamMutation } from './teamSettingsQueries';

/** Archives the current team, or restores it when it is archived. */
export function ArchiveTeamRow(): ReactNode {
  const { name, readOnlyReason } = useCurrentTeam();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const archiveTeam = useArchiveTeamMutation();
  const restoreTeam = useRestoreTeam();

  if (readOnlyReason === 'archived') {
    return (
      <ListRow
        icon="refresh-outline"
        title="Restore team"
        subtitle="Players can send forms again"
        showChevron={false}
        onPress={restoreTeam}
      />
    );
  }

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Archive ${name}?`,
      message:
        'It becomes read-only, sends no reminders and stops counting toward your plan. Nothing is deleted, and you can restore it.',
      confirmLabel: 'Archive',
    });
    if (!isConfirmed) return;
    archiveTeam.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: `${name} archived` }),
      onError: showError,
    });
  }

  return (
    <ListRow
      icon="archive-outline"
      tone="neutral"
      title="Archive team"
      subtitle="Keep it as read-only"
      showChevron={false}
      disabled={archiveTeam.isPending}
      onPress={confirmArchiving}
    />
  );
}
