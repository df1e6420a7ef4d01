import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import type { SheetAction } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useRemoveStaffMutation, useTransferOwnershipMutation } from './staffQueries';

/** Returns what the owner can do with `member`. */
export function useStaffMemberActions(member: Schemas['StaffMember']): SheetAction[] {
  const { membershipId, displayName } = member;
  const team = useCurrentTeam();
  const runAfterConfirmation = useConfirmedAction();
  const removeStaff = useRemoveStaffMutation();
  const transferOwnership = useTransferOwnershipMutation();

  function describeTransferError(error: unknown): string {
    return error instanceof ApiError && error.details?.limit === 'newOwnerTeams'
      ? `${displayName}'s plan has no room for another team. They need to upgrade, or archive one of theirs.`
      : getErrorMessage(error);
  }

  function confirmTransfer(): void {
    runAfterConfirmation({
      title: `Make ${displayName} the owner?`,
      message: `${team.name} moves to their plan and its limits. You stay on as staff, and only they can hand it back.`,
      confirmLabel: 'Transfer team',
      destructive: true,
      action: () => transferOwnership.mutateAsync(membershipId),
      successMessage: `${displayName} now owns ${team.name}`,
      describeError: describeTransferError,
    });
  }

  function confirmRemoval(): void {
    runAfterConfirmation({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${team.name} at once. The sessions and forms they entered stay. Players who haven't joined yet get new invite codes, which you'll need to share again.`,
      confirmLabel: 'Remove',
      destructive: true,
      action: () => removeStaff.mutateAsync(membershipId),
      successMessage: `${displayName} removed`,
    });
  }

  return [
    {
      label: 'Make owner',
      description: 'You stay on as staff',
      icon: 'key-outline',
      onPress: confirmTransfer,
    },
    {
      label: 'Remove from team',
      icon: 'person-remove-outline',
      destructive: true,
      onPress: confirmRemoval,
    },
  ];
}
