import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { getFirstName } from '../../lib/text';
import { Button, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { useRestorePlayerMutation } from './playerQueries';

/** The profile's main action: enter a form for an active player, or restore an archived one. */
export function PlayerActionButton({ player }: { player: Schemas['Player'] }): ReactNode {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isWritable = useIsTeamWritable();
  const restorePlayer = useRestorePlayerMutation(player.id);

  if (player.active) {
    return (
      <Button
        label={`Enter a form for ${getFirstName(player.name)}`}
        disabled={!isWritable}
        onPress={() =>
          navigation.navigate('WellnessForm', { playerId: player.id, playerName: player.name })
        }
      />
    );
  }

  return (
    <Button
      label="Restore player"
      disabled={!isWritable}
      loading={restorePlayer.isPending}
      onPress={() =>
        restorePlayer.mutate(undefined, {
          onSuccess: () => showSnackbar({ message: `${player.name} restored` }),
          onError: showError,
        })
      }
    />
  );
}
