import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { getFirstName } from '../../lib/text';
import { useNow } from '../../sync/useNow';
import { Banner, Button, EmptyState, useConfirm } from '../../ui';
import { FormIntro } from '../forms/FormIntro';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { InviteCodeCard } from './InviteCodeCard';
import { useReissueInviteMutation } from './playerQueries';

export function PlayerInvite({ player }: { player: Schemas['Player'] }): ReactNode {
  const now = useNow();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const isWritable = useIsTeamWritable();
  const reissueInvite = useReissueInviteMutation(player.id);
  const { inviteCode } = player;
  const inviteExpiresAt = player.invite?.expiresAt ?? null;
  const firstName = getFirstName(player.name);
  const hasValidCode =
    inviteCode !== null && inviteExpiresAt !== null && new Date(inviteExpiresAt) > now;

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

  async function replaceCode(): Promise<void> {
    const canReplace =
      !hasValidCode ||
      (await confirm({
        title: 'Replace this code?',
        message: 'The current code stops working.',
        confirmLabel: 'Replace',
      }));
    if (canReplace) reissueInvite.mutate(undefined, { onError: showError });
  }

  return (
    <>
      <FormIntro
        icon="ticket-outline"
        title={`Invite ${firstName}`}
        message={`Send this code to ${firstName} only. Whoever enters it joins as them, and sees their history.`}
      />
      {hasValidCode ? (
        <InviteCodeCard code={inviteCode} expiresAt={inviteExpiresAt} />
      ) : (
        <Banner tone="neutral" icon="time-outline" message="Their last code no longer works." />
      )}
      <Button
        label="Get a new code"
        variant={hasValidCode ? 'text' : 'primary'}
        disabled={!isWritable}
        loading={reissueInvite.isPending}
        onPress={replaceCode}
      />
    </>
  );
}
