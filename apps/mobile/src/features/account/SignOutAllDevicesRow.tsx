import type { ReactElement } from 'react';

import { ListRow, useConfirm } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useSignOutAllDevicesMutation } from './accountMutations';
import { useUnsentWarning } from './useUnsentWarning';

export function SignOutAllDevicesRow(): ReactElement {
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const unsentWarning = useUnsentWarning();
  const signOutAllDevices = useSignOutAllDevicesMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out on all devices?',
      message:
        `Every phone is signed out, this one too. If you lost a phone, also remove its passkey. ${unsentWarning ?? ''}`.trim(),
      confirmLabel: 'Sign out everywhere',
      destructive: true,
    });
    if (isConfirmed) {
      signOutAllDevices.mutate(undefined, { onError: showError });
    }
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
