import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyServerError } from '../api/formErrors';
import { useIsPlayer } from '../auth/currentTeam';
import { useMeQuery } from '../auth/useMeQuery';
import { useRenameUserMutation } from '../features/account/accountMutations';
import { displayNameSchema, getChosenName } from '../features/account/displayName';
import { DisplayNameField } from '../features/account/DisplayNameField';
import { OwnPhotoPicker } from '../features/account/OwnPhotoPicker';
import { FormError } from '../features/forms/FormError';
import { useCloseAfterSave } from '../features/forms/useCloseAfterSave';
import { Button, ListRow, RowGroup, Screen } from '../ui';

const profileSchema = z.object({ displayName: displayNameSchema.min(1, 'Enter your name.') });

export function ProfileScreen(): ReactElement {
  const isPlayer = useIsPlayer();
  const user = useMeQuery().data?.user;
  const renameUser = useRenameUserMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: (user && getChosenName(user)) ?? '' },
  });
  const { isDirty, errors } = form.formState;
  const closeForm = useCloseAfterSave(isDirty);

  const submitForm = form.handleSubmit(({ displayName }) =>
    renameUser.mutate(displayName, {
      onSuccess: () => closeForm(),
      onError: (error) => applyServerError(form, error),
    }),
  );

  return (
    <Screen
      footer={
        <Button
          label="Save name"
          disabled={!isDirty}
          loading={renameUser.isPending}
          onPress={submitForm}
        />
      }
    >
      {isPlayer && <OwnPhotoPicker />}
      <DisplayNameField
        control={form.control}
        name="displayName"
        hint={
          isPlayer
            ? 'For your account. Your coach sets your name in the team.'
            : 'Players see it when they join, and so do the other staff.'
        }

        onSubmitEditing={submitForm}
      />
      <FormError errors={errors} />
      <RowGroup>
        <ListRow icon="mail-outline" tone="neutral" title="Email address" subtitle={user?.email} />
      </RowGroup>
    </Screen>
  );
}
