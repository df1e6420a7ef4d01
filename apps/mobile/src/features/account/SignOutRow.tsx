import type { ReactElement } from 'react';

import { useApi } from '../../api/ApiContext';
import { useAuth } from '../../auth/AuthProvider';
import { ListRow, useConfirm } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useUnsentWarning } from './useUnsentWarning';

export function SignOutRow(): ReactElement {
  const api = useApi();
  const { signOut } = useAuth();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const unsentWarning = useUnsentWarning();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: unsentWarning ?? 'Your data stays in your account, and is removed from this phone.',
      confirmLabel: unsentWarning ? 'Sign out anyway' : 'Sign out',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await signOut('requested');
      // Signing out also works offline: a token that is not revoked expires on the server.
      void Promise.allSettled([api.POST('/auth/signout')]);
    } catch (error) {
      showError(error);
    }
  }

  return <ListRow icon="log-out-outline" title="Sign out" destructive onPress={confirmSignOut} />;
}
