import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useNow } from '../../sync/useNow';
import { ListRow, Stack, Text } from '../../ui';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { InviteStatusBadge } from './InviteStatusBadge';
import { formatInviteCode, isInviteValid } from './inviteText';

export function PendingPlayerRow({ player, invite }: Schemas['PlayerInvite']): ReactNode {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <ListRow
      title={player.name}
      leading={<PlayerAvatar player={player} />}
      onPress={() => navigation.navigate('PlayerInvite', { playerId: player.id })}
    >
      <Stack direction="row" gap="xs" wrap>
        {isInviteValid(invite, now) && <Text color="textMuted">{formatInviteCode(invite)}</Text>}
        <InviteStatusBadge invite={invite} />
      </Stack>
    </ListRow>
  );
}
