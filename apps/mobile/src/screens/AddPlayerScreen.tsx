import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { applyServerError } from '../api/formErrors';
import { PlayerFields } from '../features/players/PlayerFields';
import { usePlayerForm } from '../features/players/playerForm';
import { useAddPlayerMutation } from '../features/players/playerQueries';
import { Button, playSuccessHaptic, Screen, useUnsavedChangesGuard } from '../ui';

export function AddPlayerScreen(): ReactNode {
  const navigation = useNavigation();
  const addPlayer = useAddPlayerMutation();
  // One id for all attempts, so that a retry after a lost response adds no second player.
  const [playerId] = useState(() => randomUUID());
  const form = usePlayerForm();
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    addPlayer.mutate(
      { id: playerId, ...values },
      {
        onSuccess: () => {
          playSuccessHaptic();
          allowLeave();
          navigation.dispatch(
            StackActions.replace('PlayerInvite', { playerId, isNewPlayer: true }),
          );
        },
        onError: (error) => applyServerError(form, error),
      },
    ),
  );

  return (
    <Screen
      footer={
        <Button
          label="Add and get invite code"
          loading={addPlayer.isPending}
          onPress={submitForm}
        />
      }
    >
      <PlayerFields form={form} />
    </Screen>
  );
}
