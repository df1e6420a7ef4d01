import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { formatCount } from '../../lib/format';
import { useNow } from '../../sync/useNow';
import { Button, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { useEmailInvitesMutation } from './inviteQueries';
import { formatTeamInviteMessage, isInviteValid } from './inviteText';
import { useShareMessage } from './useShareMessage';

type Props = { pending: readonly Schemas['PlayerInvite'][] };

/** Emails the unsent invites, or shares all valid ones in one message. */
export function TeamInviteActions({ pending }: Props): ReactNode {
  const team = useCurrentTeam();
  const now = useNow();
  const isWritable = useIsTeamWritable();
  const shareMessage = useShareMessage();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const emailInvites = useEmailInvitesMutation();

  const validInvites = pending.flatMap(({ player, invite }) =>
    isInviteValid(invite, now) ? [{ playerName: player.name, invite }] : [],
  );
  const unsentInvites = validInvites
    .map(({ invite }) => invite)
    .filter(({ email, emailStatus }) => email !== null && emailStatus !== 'sent');

  function sendEmails(): void {
    emailInvites.mutate(unsentInvites, {
      onSuccess: (sentCount, invites) =>
        showSnackbar({ message: `${sentCount} of ${formatCount(invites.length, 'email')} sent` }),
      onError: showError,
    });
  }

  return (
    <>
      {unsentInvites.length > 0 && (
        <Button
          label={`Email ${formatCount(unsentInvites.length, 'invite')}`}
          icon="mail-outline"
          variant="secondary"
          disabled={!isWritable}
          loading={emailInvites.isPending}
          onPress={sendEmails}
        />
      )}
      <Button
        label="Share all invites"
        icon="share-outline"
        disabled={validInvites.length === 0}
        onPress={() => shareMessage(formatTeamInviteMessage(validInvites, team))}
      />
    </>
  );
}
