import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useNow } from '../../sync/useNow';
import { Badge } from '../../ui';
import { isInviteValid } from './inviteText';

/** Renders nothing for a valid invite that was never emailed. */
export function InviteStatusBadge({ invite }: { invite: Schemas['Invite'] | null }): ReactNode {
  if (!isInviteValid(invite, useNow())) return <Badge label="Expired" icon="time-outline" />;
  if (invite.emailStatus === null) return null;
  return invite.emailStatus === 'sent' ? (
    <Badge label="Emailed" tone="accent" icon="mail-outline" />
  ) : (
    <Badge label="Email not sent" tone="error" icon="alert-circle" />
  );
}
