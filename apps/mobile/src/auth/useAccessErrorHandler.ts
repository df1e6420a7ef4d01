import { useQueryClient } from '@tanstack/react-query';

import { useApiErrorListener } from '../api/ApiContext';
import { meKey } from '../api/queryKeys';
import { useAuth } from './AuthProvider';

/** These statuses suggest a changed plan, role or membership, or a deleted or archived team. */
const MEMBERSHIP_CHANGE_STATUSES: readonly (number | undefined)[] = [402, 403, 404, 409];

/** Signs out on 401, and reloads the memberships after an error that suggests that they changed. */
export function useAccessErrorHandler(): void {
  const { signOut } = useAuth();
  const queryClient = useQueryClient();

  useApiErrorListener(({ status, code }, request) => {
    if (code === 'unauthenticated') {
      void signOut('tokenRejected');
    } else if (MEMBERSHIP_CHANGE_STATUSES.includes(status) && !request.url.endsWith('/me')) {
      void queryClient.invalidateQueries({ queryKey: meKey }, { cancelRefetch: false });
    }
  });
}
