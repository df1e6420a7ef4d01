import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { applyServerError } from '../api/formErrors';
import { useMeQuery } from '../auth/useMeQuery';
import { useRenameUserMutation } from '../features/account/accountMutations';
import { displayNameSchema, getChosenName } from '../features/account/displayName';
import { DisplayNameField } from '../features/account/DisplayNameField';
import { FormError } from '../features/forms/FormError';
import { FormIntro } from '../features/forms/FormIntro';
import { useCreateTeamMutation } from '../features/teams/teamQueries';
import { newTeamSchema } from '../features/teams/teamSchemas';
import { TimeZoneField } from '../features/teams/TimeZoneField';
import { useOpenTeam } from '../features/teams/useOpenTeam';
import { getDeviceTimeZone } from '../lib/dates';
import { Button, FormTextField, Screen, useUnsavedChangesGuard } from '../ui';

const formSchema = newTeamSchema.extend({ displayName: displayNameSchema });

export function NewTeamScreen(): ReactElement {
  const openTeam = useOpenTeam();
  const createTeam = useCreateTeamMutation();
  const renameUser = useRenameUserMutation();
  const user = useMeQuery().data?.user;
  const [needsDisplayName] = useState(user !== undefined && getChosenName(user) === undefined);
  // One id for all attempts, so that a retry after a lost response creates no second team.
  const [teamId] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', displayName: '', timeZone: getDeviceTimeZone() },
  });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({ displayName, ...team }) => {
    try {
      if (displayName !== '') {
        await renameUser.mutateAsync(displayName);
      }
      await createTeam.mutateAsync({ id: teamId, ...team });
      allowLeave();
      openTeam(teamId);
    } catch (error) {
      applyServerError(form, error);
    }
  });

  return (
    <Screen
      footer={
        <Button label="Create team" loading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="shield-outline"
        title="Name your team"
        message="Your players see this name when they join. You can change it later."
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Team name"
        placeholder="For example, U18"
        autoCapitalize="words"
        autoFocus
        enterKeyHint={needsDisplayName ? 'next' : 'done'}
        onSubmitEditing={needsDisplayName ? () => form.setFocus('displayName') : submitForm}
      />
      {needsDisplayName && (
        <DisplayNameField
          control={form.control}
          name="displayName"
          hint="So that players know who invited them."

          onSubmitEditing={submitForm}
        />
      )}
      <TimeZoneField
        control={form.control}
        name="timeZone"
        hint="Days, reminders and session times follow it."
      />
      <FormError errors={form.formState.errors} />
    </Screen>
  );
}
