import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { useAuth } from '../../auth/AuthProvider';
import { schedulePasskeyOffer } from '../passkeys/passkeyOfferStore';

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => unwrap(api.POST('/auth/code/request', { body: { email } })),
  });
}

/** Signs the user in when the code is valid. */
export function useVerifyCodeMutation(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: async (code) => {
      const body = { email, code };
      const { token, user } = await unwrap(api.POST('/auth/code/verify', { body }));
      schedulePasskeyOffer(user.id);
      await signIn({ token, userId: user.id });
    },
  });
}
