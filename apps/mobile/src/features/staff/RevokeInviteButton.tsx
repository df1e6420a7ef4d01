import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { NavigationCard, useConfirm, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useRemoveStaffMutation } from './staffQueries';

export function RevokeInviteButton({ invite }: { invite: Schemas['Invite'] }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const removeStaff = useRemoveStaffMutation();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `${invite.email} can no longer join with it.`,
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!isConfirmed) return;
    removeStaff.mutate(invite.id, {
      onSuccess: () => {
        navigation.goBack();
        showSnackbar({ message: 'Invite revoked' });
      },
      onError: showError,
    });
  }

  return (
    <NavigationCard
      title="Revoke invite"
      icon="close-circle-outline"
      destructive
      disabled={removeStaff.isPending}
      onPress={confirmRevocation}
    />
  );
}
