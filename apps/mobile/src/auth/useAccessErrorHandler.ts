import { useQueryClient } from '@tanstack/react-query';

import { useApiErrorListener } from '../api/ApiContext';
import { meKey } from '../api/queryKeys';
import { useAuth } from './AuthProvider';

/** Signs out on 401, and reloads the memberships on 402 and 403, which suggest that they changed. */
export function useAccessErrorHandler(): void {
  const { signOut } = useAuth();
  const queryClient = useQueryClient();

  useApiErrorListener(({ status, code }) => {
    if (code === 'unauthenticated') {
      void signOut('tokenRejected');
    } else if (status === 402 || status === 403) {
      void queryClient.invalidateQueries({ queryKey: meKey }, { cancelRefetch: false });
    }
  });
}
