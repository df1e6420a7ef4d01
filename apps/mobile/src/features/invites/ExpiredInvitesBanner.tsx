import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { useNow } from '../../sync/useNow';
import { Banner } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { useRenewInvitesMutation } from './inviteQueries';
import { isInviteValid } from './inviteText';

type Props = { pending: readonly Schemas['PlayerInvite'][] };

/** Renders nothing while every pending player has a valid code. */
export function ExpiredInvitesBanner({ pending }: Props): ReactNode {
  const now = useNow();
  const isWritable = useIsTeamWritable();
  const showError = useErrorSnackbar();
  const renewInvites = useRenewInvitesMutation();
  const expiredCount = pending.filter(({ invite }) => !isInviteValid(invite, now)).length;
  if (expiredCount === 0) return null;

  const renewAction = {
    label: 'Renew',
    onPress: () => renewInvites.mutate(undefined, { onError: showError }),
  };
  return (
    <Banner
      icon="time-outline"
      message={`${formatCount(expiredCount, 'code has', 'codes have')} expired.`}
      action={isWritable && !renewInvites.isPending ? renewAction : undefined}
    />
  );
}
