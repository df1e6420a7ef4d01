import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import Constants from 'expo-constants';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useAuth } from '../../auth/AuthProvider';
import { useServices } from '../../platform/services';

const MAX_PASSKEY_NAME_LENGTH = 60;
const passkeysKey = ['passkeys'];

export function usePasskeysQuery(): UseQueryResult<Schemas['Passkey'][]> {
  const api = useApi();
  return useQuery({
    queryKey: passkeysKey,
    queryFn: async ({ signal }) => (await unwrap(api.GET('/me/passkeys', { signal }))).items,
  });
}

/** Resolves to null when the user cancels. */
export function useAddPasskeyMutation(): UseMutationResult<Schemas['Passkey'] | null, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { passkeys } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await unwrap(api.POST('/auth/passkey/register/challenge'));
      const credential = await passkeys.createCredential(options);
      if (credential === null) {
        return null;
      }
      const body = { challengeId, credential, name: getDeviceName() };
      return unwrap(api.POST('/auth/passkey/register', { body }));
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: passkeysKey }),
  });
}

export function useRemovePasskeyMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/me/passkeys/{id}', { params: { path: { id } } })),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: passkeysKey }),
  });
}

/** Signs the user in, unless they cancel. */
export function usePasskeySignInMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signIn } = useAuth();
  const { passkeys } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await unwrap(api.POST('/auth/passkey/assert/challenge'));
      const credential = await passkeys.createAssertion(options);
      if (credential !== null) {
        const body = { challengeId, credential };
        const { token, user } = await unwrap(api.POST('/auth/passkey/assert', { body }));
        await signIn({ token, userId: user.id });
      }
    },
  });
}

function getDeviceName(): string {
  const name = Constants.deviceName?.trim() || 'Phone';
  return [...name].slice(0, MAX_PASSKEY_NAME_LENGTH).join('');
}
