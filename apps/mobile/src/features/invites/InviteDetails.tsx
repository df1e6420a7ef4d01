import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useNow } from '../../sync/useNow';
import { Banner, Button, Stack, Text, useConfirm } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { InviteCodeCard } from './InviteCodeCard';
import { InviteEmailBanner } from './InviteEmailBanner';
import { isInviteValid } from './inviteText';

type Props = {
  title: string;
  message: string;
  invite: Schemas['Invite'] | null;
  isReissuing: boolean;
  onReissue: () => void;
};

/** One player's or staff member's invite: its email status, QR code and code. */
export function InviteDetails({
  title,
  message,
  invite,
  isReissuing,
  onReissue,
}: Props): ReactNode {
  const confirm = useConfirm();
  const isWritable = useIsTeamWritable();
  const isValid = isInviteValid(invite, useNow());

  async function reissueCode(): Promise<void> {
    const canReissue =
      !isValid ||
      (await confirm({
        title: 'Replace this code?',
        message: 'The current code and its link stop working.',
        confirmLabel: 'Replace',
      }));
    if (canReissue) onReissue();
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Stack>
      {isValid ? (
        <>
          <InviteEmailBanner invite={invite} />
          <InviteCodeCard invite={invite} />
        </>
      ) : (
        <Banner tone="neutral" icon="time-outline" message="Their last code no longer works." />
      )}
      <Button
        label="Get a new code"
        variant={isValid ? 'text' : 'primary'}
        disabled={!isWritable}
        loading={isReissuing}
        onPress={reissueCode}
      />
    </>
  );
}
