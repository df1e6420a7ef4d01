import type { ReactElement } from 'react';

import { ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useSignOutMutation } from './accountMutations';
import { useUnsentWarning } from './useUnsentWarning';

export function SignOutRow(): ReactElement {
  const runAfterConfirmation = useConfirmedAction();
  const signOut = useSignOutMutation();
  const unsentWarning = useUnsentWarning();

  function confirmSignOut(): void {
    runAfterConfirmation({
      title: 'Sign out?',
      message: unsentWarning ?? 'Your data stays in your account, and is removed from this phone.',
      confirmLabel: unsentWarning ? 'Sign out anyway' : 'Sign out',
      destructive: true,
      action: signOut.mutateAsync,
    });
  }

  return <ListRow icon="log-out-outline" title="Sign out" destructive onPress={confirmSignOut} />;
}
