import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { NavigationCard } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useRemoveStaffMutation } from './staffQueries';

export function RevokeInviteButton({ invite }: { invite: Schemas['Invite'] }): ReactNode {
  const navigation = useNavigation();
  const runAfterConfirmation = useConfirmedAction();
  const removeStaff = useRemoveStaffMutation();

  function confirmRevocation(): void {
    runAfterConfirmation({
      title: 'Revoke this invite?',
      message: `${invite.email} can no longer join with it.`,
      confirmLabel: 'Revoke',
      destructive: true,
      action: () => removeStaff.mutateAsync(invite.id, { onSuccess: () => navigation.goBack() }),
      successMessage: 'Invite revoked',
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
