import type { ReactNode } from 'react';

import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import { Button, Screen } from '../../ui';
import { useCloseAfterSave } from '../forms/useCloseAfterSave';
import { PlayerFields } from './PlayerFields';
import { usePlayerForm } from './playerForm';
import { useUpdatePlayerMutation } from './playerQueries';

export function EditPlayerForm({ player }: { player: Schemas['Player'] }): ReactNode {
  const updatePlayer = useUpdatePlayerMutation(player.id);
  const form = usePlayerForm(player);
  const closeForm = useCloseAfterSave(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    updatePlayer.mutate(values, {
      onSuccess: () => closeForm('Changes saved'),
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
