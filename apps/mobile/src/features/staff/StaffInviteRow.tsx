import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { ListRow, Stack } from '../../ui';
import { InviteStatusBadge } from '../invites/InviteStatusBadge';

export function StaffInviteRow({ invite }: { invite: Schemas['Invite'] }): ReactNode {
  const navigation = useNavigation();
  const email = invite.email ?? '';

  return (
    <ListRow
      title={email}
      icon="hourglass-outline"
      tone="neutral"
      onPress={() => navigation.navigate('StaffInvite', { email })}
    >
      <Stack direction="row">
        <InviteStatusBadge invite={invite} />
      </Stack>
    </ListRow>
  );
}
