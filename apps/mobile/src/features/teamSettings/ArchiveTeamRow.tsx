import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useRestoreTeam } from '../teams/useRestoreTeam';
import { useArchiveTeamMutation } from './teamSettingsQueries';

/** Archives the current team, or restores it when it is archived. */
export function ArchiveTeamRow(): ReactNode {
  const { name, readOnlyReason } = useCurrentTeam();
  const runAfterConfirmation = useConfirmedAction();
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

  function confirmArchiving(): void {
    runAfterConfirmation({
      title: `Archive ${name}?`,
      message:
        'It becomes read-only, sends no reminders and stops counting toward your plan. Nothing is deleted, and you can restore it.',
      confirmLabel: 'Archive',
      action: () => archiveTeam.mutateAsync(),
      successMessage: `${name} archived`,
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
