import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyServerError } from '../api/formErrors';
import { emailSchema } from '../features/forms/emailSchema';
import { FormError } from '../features/forms/FormError';
import { FormIntro } from '../features/forms/FormIntro';
import { PasskeySignInButton } from '../features/passkeys/PasskeySignInButton';
import { useRequestCodeMutation } from '../features/signIn/signInMutations';
import { Button, FormTextField, Screen } from '../ui';

const TITLES = { coach: "Let's get you set up", join: 'One step to join', return: 'Welcome back' };

const emailFormSchema = z.object({ email: emailSchema });

/** `purpose` only changes the wording. */
type Props = StaticScreenProps<{ purpose: keyof typeof TITLES }>;

export function SignInScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const requestCode = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: (error) => applyServerError(form, error),
    }),
  );

  return (
    <Screen
      footer={
        <Button label="Email me a code" loading={requestCode.isPending} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="mail-outline"
        title={TITLES[route.params.purpose]}
        message="We'll email you a 6-digit code. There is no password to remember."
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        // On a small phone, the keyboard would cover a returning user's passkey button.
        autoFocus={route.params.purpose !== 'return'}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError errors={form.formState.errors} />
      <PasskeySignInButton />
    </Screen>
  );
}
