import type { ReactElement } from 'react';

import { ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useSignOutAllDevicesMutation } from './accountMutations';
import { useUnsentWarning } from './useUnsentWarning';

export function SignOutAllDevicesRow(): ReactElement {
  const runAfterConfirmation = useConfirmedAction();
  const unsentWarning = useUnsentWarning();
  const signOutAllDevices = useSignOutAllDevicesMutation();

  function confirmSignOut(): void {
    runAfterConfirmation({
      title: 'Sign out on all devices?',
      message:
        `Every phone is signed out, this one too. If you lost a phone, also remove its passkey. ${unsentWarning ?? ''}`.trim(),
      confirmLabel: 'Sign out everywhere',
      destructive: true,
      action: () => signOutAllDevices.mutateAsync(),
    });
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title="Sign out on all devices"
      showChevron={false}
      disabled={signOutAllDevices.isPending}
      onPress={confirmSignOut}
    />
  );
}
