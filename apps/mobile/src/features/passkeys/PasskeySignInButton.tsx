import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useServices } from '../../platform/services';
import { Banner, Button } from '../../ui';
import { usePasskeySignInMutation } from './passkeyQueries';

const DEVICE_FAILURE_MESSAGE =
  "This phone couldn't find a Squadwell passkey. Sign in with an email code instead.";

export function PasskeySignInButton(): ReactElement | null {
  const { passkeys } = useServices();
  const { mutate: signIn, isPending, error } = usePasskeySignInMutation();
  if (!passkeys.isSupported()) {
    return null;
  }

  return (
    <>
      <Button
        label="Use a passkey"
        icon="finger-print"
        variant="secondary"
        loading={isPending}
        onPress={() => {
          Keyboard.dismiss();
          signIn();
        }}
      />
      {error && (
        <Banner
          tone="error"
          message={error instanceof ApiError ? getErrorMessage(error) : DEVICE_FAILURE_MESSAGE}
        />
      )}
    </>
  );
}
