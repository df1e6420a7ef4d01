import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Banner, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { useEmailInvitesMutation } from './inviteQueries';

function describeEmail({ email, emailStatus }: Schemas['Invite']) {
  switch (emailStatus) {
    case null:
      return { tone: 'neutral', message: `Not emailed to ${email} yet`, label: 'Send' } as const;
    case 'sent':
      return { tone: 'neutral', message: `Emailed to ${email}`, label: 'Resend' } as const;
    case 'failed':
      return {
        tone: 'error',
        message: `We couldn't email ${email}. The code still works, so you can share it yourself.`,
        label: 'Try again',
      } as const;
    case 'rateLimited':
      return {
        tone: 'error',
        message: `We didn't email ${email}: too many invite emails for one day. Share the code yourself, or try tomorrow.`,
        label: 'Try again',
      } as const;
  }
}

/** The outcome of the invite's email. Renders nothing for an invite without an address. */
export function InviteEmailBanner({ invite }: { invite: Schemas['Invite'] }): ReactNode {
  const isWritable = useIsTeamWritable();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const emailInvites = useEmailInvitesMutation();
  if (invite.email === null) return null;

  if (emailInvites.isPending) {
    return <Banner tone="neutral" icon="mail-outline" message={`Emailing ${invite.email}…`} />;
  }

  function sendEmail(): void {
    emailInvites.mutate([invite], {
      onSuccess: (sentCount) =>
        showSnackbar({ message: sentCount > 0 ? 'Email sent' : "The email wasn't sent" }),
      onError: showError,
    });
  }

  const { tone, message, label } = describeEmail(invite);
  return (
    <Banner
      tone={tone}
      icon={tone === 'error' ? 'alert-circle' : 'mail-outline'}
      message={message}
      action={isWritable ? { label, onPress: sendEmail } : undefined}
    />
  );
}
