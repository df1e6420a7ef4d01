import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { codeInputStyle } from '../features/forms/codeInputStyle';
import { FormIntro } from '../features/forms/FormIntro';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../features/signIn/signInMutations';
import { Banner, Button, Screen, TextField } from '../ui';

const CODE_LENGTH = 6;

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCodeMutation(email);
  const requestCode = useRequestCodeMutation();

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verifyCode.isPending) {
      return;
    }
    setCode(digits);
    verifyCode.reset();
    if (digits.length === CODE_LENGTH) {
      verifyCode.mutate(digits);
    }
  }

  return (
    <Screen
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          loading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <FormIntro
        icon="keypad-outline"
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <TextField
        label="6-digit code"
        value={code}
        onChangeText={changeCode}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={codeInputStyle}
      />
      {requestCode.isSuccess && <Banner icon="mail-outline" message="We sent you a new code." />}
      {requestCode.isError && <Banner tone="error" message={getErrorMessage(requestCode.error)} />}
      <Button
        label="Send a new code"
        variant="text"
        loading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: () => changeCode('') })}
      />
    </Screen>
  );
}
