import { ApiError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { type SheetAction, useConfirm, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useRemoveStaffMutation, useTransferOwnershipMutation } from './staffQueries';

/** Returns what the owner can do with `member`. */
export function useStaffMemberActions(member: Schemas['StaffMember']): SheetAction[] {
  const { membershipId, displayName } = member;
  const team = useCurrentTeam();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const removeStaff = useRemoveStaffMutation();
  const transferOwnership = useTransferOwnershipMutation();

  function showTransferError(error: unknown): void {
    if (error instanceof ApiError && error.details?.limit === 'newOwnerTeams') {
      showSnackbar({
        message: `${displayName}'s plan has no room for another team. They need to upgrade, or archive one of theirs.`,
      });
    } else {
      showError(error);
    }
  }

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: `${team.name} moves to their plan and its limits. You stay on as staff, and only they can hand it back.`,
      confirmLabel: 'Transfer team',
      destructive: true,
    });
    if (!isConfirmed) return;
    transferOwnership.mutate(membershipId, {
      onSuccess: () => showSnackbar({ message: `${displayName} now owns ${team.name}` }),
      onError: showTransferError,
    });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${team.name} at once. The sessions and forms they entered stay. Players who haven't joined yet get new invite codes, which you'll need to share again.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    removeStaff.mutate(membershipId, {
      onSuccess: () => showSnackbar({ message: `${displayName} removed` }),
      onError: showError,
    });
  }

  return [
    {
      label: 'Make owner',
      description: 'You stay on as staff',
      icon: 'key-outline',
      onPress: () => void confirmTransfer(),
    },
    {
      label: 'Remove from team',
      icon: 'person-remove-outline',
      destructive: true,
      onPress: () => void confirmRemoval(),
    },
  ];
}
