import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import { Button, Screen, useSnackbar, useUnsavedChangesGuard } from '../../ui';
import { PlayerFields } from './PlayerFields';
import { usePlayerForm } from './playerForm';
import { useUpdatePlayerMutation } from './playerQueries';

export function EditPlayerForm({ player }: { player: Schemas['Player'] }): ReactNode {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const updatePlayer = useUpdatePlayerMutation(player.id);
  const form = usePlayerForm(player);
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    updatePlayer.mutate(values, {
      onSuccess: () => {
        showSnackbar({ message: 'Changes saved' });
        allowLeave();
        navigation.goBack();
      },
      onError: (error) => applyServerError(form, error),
    }),
  );

  return (
    <Screen
      footer={<Button label="Save changes" loading={updatePlayer.isPending} onPress={submitForm} />}
    >
      <PlayerFields form={form} player={player} />
    </Screen>
  );
}
