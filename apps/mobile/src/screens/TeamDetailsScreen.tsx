import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { applyServerError } from '../api/formErrors';
import { useCurrentTeam } from '../auth/currentTeam';
import { FormError } from '../features/forms/FormError';
import { OptionalPastDateField } from '../features/forms/OptionalPastDateField';
import { useCloseAfterSave } from '../features/forms/useCloseAfterSave';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { teamDetailsSchema } from '../features/teams/teamSchemas';
import { TimeZoneField } from '../features/teams/TimeZoneField';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import { TeamDetailsSummary } from '../features/teamSettings/TeamDetailsSummary';
import { TeamLogoPicker } from '../features/teamSettings/TeamLogoPicker';
import { useUpdateTeamMutation } from '../features/teamSettings/teamSettingsQueries';
import { Button, FormTextField, Screen, Stack } from '../ui';

export function TeamDetailsScreen(): ReactNode {
  const { name, sport, timeZone, seasonStart } = useCurrentTeam();
  const isWritable = useIsTeamWritable();
  const updateTeam = useUpdateTeamMutation();
  const form = useForm({
    resolver: zodResolver(teamDetailsSchema),
    values: { name, sport: sport ?? '', timeZone, seasonStart },
    resetOptions: { keepDirtyValues: true },
  });
  const closeForm = useCloseAfterSave(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    updateTeam.mutate(values, {
      onSuccess: () => closeForm('Team details saved'),
      onError: (error) => applyServerError(form, error),
    }),
  );

  if (!isWritable) {
    return (
      <Screen>
        <ReadOnlyBanner />
        <TeamLogoPicker />
        <TeamDetailsSummary />
      </Screen>
    );
  }

  return (
    <Screen footer={<Button label="Save" loading={updateTeam.isPending} onPress={submitForm} />}>
      <Stack gap="lg">
        <TeamLogoPicker />
        <FormError errors={form.formState.errors} />
        <FormTextField
          control={form.control}
          name="name"
          label="Team name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('sport')}
        />
        <FormTextField
          control={form.control}
          name="sport"
          label="Sport (optional)"
          placeholder="For example, Football"
          enterKeyHint="done"
        />
        <TimeZoneField
          control={form.control}
          name="timeZone"
          hint="Days and reminders follow it from now on. Past forms keep their dates."
        />
        <OptionalPastDateField
          control={form.control}
          name="seasonStart"
          label="Season start"
          hint="Season reports run from this day. Without it, they cover the last 365 days."
        />
      </Stack>
    </Screen>
  );
}
