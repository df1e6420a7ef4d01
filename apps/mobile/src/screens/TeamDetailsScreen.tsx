import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyServerError } from '../api/formErrors';
import { useCurrentTeam } from '../auth/currentTeam';
import { FormError } from '../features/forms/FormError';
import { OptionalPastDateField } from '../features/forms/OptionalPastDateField';
import { createTextSchema } from '../features/forms/textSchema';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { teamNameSchema } from '../features/teams/teamNameSchema';
import { TimeZoneField } from '../features/teams/TimeZoneField';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import { TeamDetailsSummary } from '../features/teamSettings/TeamDetailsSummary';
import { TeamLogoPicker } from '../features/teamSettings/TeamLogoPicker';
import { useUpdateTeamMutation } from '../features/teamSettings/teamSettingsQueries';
import { Button, FormTextField, Screen, Stack, useSnackbar, useUnsavedChangesGuard } from '../ui';

const MAX_SPORT_LENGTH = 40;

const teamDetailsSchema = z.object({
  name: teamNameSchema,
  sport: createTextSchema(MAX_SPORT_LENGTH),
  timeZone: z.string(),
  seasonStart: z.string().nullable(),
});

export function TeamDetailsScreen(): ReactNode {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { name, sport, timeZone, seasonStart } = useCurrentTeam();
  const isWritable = useIsTeamWritable();
  const updateTeam = useUpdateTeamMutation();
  const form = useForm({
    resolver: zodResolver(teamDetailsSchema),
    values: { name, sport: sport ?? '', timeZone, seasonStart },
    resetOptions: { keepDirtyValues: true },
  });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    updateTeam.mutate(values, {
      onSuccess: () => {
        allowLeave();
        navigation.goBack();
        showSnackbar({ message: 'Team details saved' });
      },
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
        <Controller
          control={form.control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <TimeZoneField
              hint="Days and reminders follow it from now on. Past forms keep their dates."
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={form.control}
          name="seasonStart"
          render={({ field, fieldState }) => (
            <OptionalPastDateField
              label="Season start"
              hint="Season reports run from this day. Without it, they cover the last 365 days."
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Stack>
    </Screen>
  );
}
