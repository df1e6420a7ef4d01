import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '../api/ApiError';
import { applyServerError } from '../api/formErrors';
import { emailSchema } from '../features/forms/emailSchema';
import { FormError } from '../features/forms/FormError';
import { FormIntro } from '../features/forms/FormIntro';
import { useInviteStaffMutation } from '../features/staff/staffQueries';
import { Button, FormTextField, playSuccessHaptic, Screen, useUnsavedChangesGuard } from '../ui';

const staffInviteSchema = z.object({ email: emailSchema });

export function InviteStaffScreen(): ReactNode {
  const navigation = useNavigation();
  const inviteStaff = useInviteStaffMutation();
  const form = useForm({ resolver: zodResolver(staffInviteSchema), defaultValues: { email: '' } });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  function showError(error: Error): void {
    if (error instanceof ApiError && error.code === 'alreadyMember') {
      form.setError('email', { message: 'This person is already in the team.' });
    } else {
      applyServerError(form, error);
    }
  }

  const submitForm = form.handleSubmit(({ email }) =>
    inviteStaff.mutate(email, {
      onSuccess: () => {
        playSuccessHaptic();
        allowLeave();
        navigation.dispatch(StackActions.replace('StaffInvite', { email }));
      },
      onError: showError,
    }),
  );

  return (
    <Screen
      footer={<Button label="Send invite" loading={inviteStaff.isPending} onPress={submitForm} />}
    >
      <FormIntro
        icon="people-outline"
        title="Add a coach or physio"
        message="They'll see every player's wellness and load, and can enter forms and plan sessions."
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Their email address"
        hint="The invite works only for someone who signs in with this address."
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError errors={form.formState.errors} />
    </Screen>
  );
}
