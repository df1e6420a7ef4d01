import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { HeaderMenu, type SheetAction } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import {
  useArchivePlayerMutation,
  useDisconnectAccountMutation,
  useRemovePlayerMutation,
} from './playerQueries';

export function PlayerMenu({ player }: { player: Schemas['Player'] }): ReactNode {
  const navigation = useNavigation();
  const runAfterConfirmation = useConfirmedAction();
  const isWritable = useIsTeamWritable();
  const archivePlayer = useArchivePlayerMutation(player.id);
  const disconnectAccount = useDisconnectAccountMutation(player.id);
  const removePlayer = useRemovePlayerMutation(player.id);

  function confirmAndArchive(): void {
    runAfterConfirmation({
      title: `Archive ${player.name}?`,
      message:
        'They stop getting forms and reminders, and their open alerts are resolved. Their history is kept, and you can restore them.',
      confirmLabel: 'Archive',
      destructive: true,
      action: () => archivePlayer.mutateAsync(),
      successMessage: `${player.name} archived`,
    });
  }

  function confirmAndDisconnect(): void {
    runAfterConfirmation({
      title: `Disconnect ${player.name}'s account?`,
      message:
        'Whoever joined with their code loses access at once. The history is kept, and you can give the right person a new code.',
      confirmLabel: 'Disconnect',
      destructive: true,
      action: () => disconnectAccount.mutateAsync(),
      successMessage: 'Account disconnected',
    });
  }

  function confirmAndRemove(): void {
    runAfterConfirmation({
      title: `Remove ${player.name}?`,
      message:
        "They lose access to the team at once and leave your player list. Their past forms stay in your reports. This can't be undone: archive them if they may return.",
      confirmLabel: 'Remove',
      destructive: true,
      action: () => removePlayer.mutateAsync(undefined, { onSuccess: () => navigation.goBack() }),
      successMessage: `${player.name} removed`,
    });
  }

  const actions: SheetAction[] = [];
  if (isWritable && !player.removed) {
    actions.push({
      label: 'Edit player',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditPlayer', { playerId: player.id }),
    });
  }
  if (player.hasAccount && !player.removed) {
    actions.push({
      label: 'Disconnect account',
      description: 'If the wrong person used their code',
      icon: 'unlink-outline',
      onPress: confirmAndDisconnect,
    });
  }
  if (player.active) {
    actions.push({
      label: 'Archive player',
      icon: 'archive-outline',
      destructive: true,
      onPress: confirmAndArchive,
    });
  }
  if (!player.removed) {
    actions.push({
      label: 'Remove from team',
      icon: 'person-remove-outline',
      destructive: true,
      onPress: confirmAndRemove,
    });
  }

  return (
    actions.length > 0 && (
      <HeaderMenu label="Player options" title={player.name} actions={actions} />
    )
  );
}
