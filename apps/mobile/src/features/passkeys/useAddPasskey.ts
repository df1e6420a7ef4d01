import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useSnackbar } from '../../ui';
import { useAddPasskeyMutation } from './passkeyQueries';

const DEVICE_FAILURE_MESSAGE =
  "This phone couldn't add a passkey. It needs a screen lock, and may already have one for this account.";

/** Returns the props of a button that adds a passkey and tells the user the outcome. */
export function useAddPasskey(onAdded?: () => void): { loading: boolean; onPress: () => void } {
  const showSnackbar = useSnackbar();
  const addPasskey = useAddPasskeyMutation();

  return {
    loading: addPasskey.isPending,
    onPress: () =>
      addPasskey.mutate(undefined, {
        onSuccess: (passkey) => {
          if (passkey !== null) {
            showSnackbar({ message: 'Passkey added' });
            onAdded?.();
          }
        },
        onError: (error) =>
          showSnackbar({
            message: error instanceof ApiError ? getErrorMessage(error) : DEVICE_FAILURE_MESSAGE,
          }),
      }),
  };
}
