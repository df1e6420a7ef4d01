import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { getFirstName } from '../../lib/text';
import { EmptyState } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { InviteDetails } from './InviteDetails';
import { useReissueInviteMutation } from './inviteQueries';

export function PlayerInvite({ player }: { player: Schemas['Player'] }): ReactNode {
  const showError = useErrorSnackbar();
  const reissueInvite = useReissueInviteMutation(player.id);
  const firstName = getFirstName(player.name);

  if (player.hasAccount) {
    return (
      <EmptyState
        icon="checkmark"
        tone="scoreNormal"
        title={`${firstName} has joined`}
        message="Their forms show on your dashboard."
      />
    );
  }

  return (
    <InviteDetails
      title={`Invite ${firstName}`}
      message={`For ${firstName} only: whoever scans or enters this joins as them, and sees their history.`}
      invite={player.invite}
      isReissuing={reissueInvite.isPending}
      onReissue={() => reissueInvite.mutate(undefined, { onError: showError })}
    />
  );
}
