import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { meKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useAuth } from '../../auth/AuthProvider';
import { useServices } from '../../platform/services';
import { useOutbox } from '../../sync/OutboxProvider';
import { useImageOutbox } from '../photos/ImageOutboxProvider';
import { useDiscardImageWrite } from '../photos/useImageWrites';

export function useRenameUserMutation(): UseMutationResult<Schemas['User'], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (displayName) => unwrap(api.PUT('/me', { body: { displayName } })),
    onSuccess: (user) =>
      void queryClient.setQueryData<Schemas['Me']>(meKey, (me) => me && { ...me, user }),
  });
}

export function useSharePersonalDataMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const personalData = await unwrap(api.GET('/me/export'));
      await fileSharing.shareFile({
        name: 'squadwell-my-data.json',
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(JSON.stringify(personalData, null, 2)),
      });
    },
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useAuth();
  return useMutation({
    mutationFn: async () => {
      await signOut('requested');
      // Signing out also works offline: a token that is not revoked expires on the server.
      void Promise.allSettled([api.POST('/auth/signout')]);
    },
  });
}

export function useSignOutAllDevicesMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useAuth();
  return useMutation({
    mutationFn: async () => {
      await unwrap(api.POST('/auth/signout/all'));
      await signOut('requested');
    },
  });
}

/** Also deletes the unsent items, which a sign-out keeps for the next sign-in. */
export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useAuth();
  const outbox = useOutbox();
  const imageOutbox = useImageOutbox();
  const discardImageWrite = useDiscardImageWrite();
  return useMutation({
    mutationFn: async () => {
      await unwrap(api.DELETE('/me'));
      await Promise.allSettled([
        ...outbox.store.getState().writes.map(({ id }) => outbox.dismiss(id)),
        ...imageOutbox.store.getState().writes.map(discardImageWrite),
      ]);
      await signOut('accountDeleted');
    },
  });
}
