import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { useOptionalMembership } from '../../auth/currentTeam';
import { useMeQuery } from '../../auth/useMeQuery';
import { Avatar, NavigationCard } from '../../ui';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { usePlayerHomeQuery } from '../playerHome/usePlayerHomeQuery';
import { getChosenName } from './displayName';

const AVATAR_SIZE = 52;

export function AccountCard(): ReactElement | null {
  const user = useMeQuery().data?.user;
  const playerId = useOptionalMembership()?.playerId;
  if (user === undefined) {
    return null;
  }
  return playerId ? <PlayerCard user={user} playerId={playerId} /> : <UserCard user={user} />;
}

function PlayerCard({ user, playerId }: { user: Schemas['User']; playerId: string }): ReactElement {
  return <UserCard user={user} player={usePlayerHomeQuery(playerId).data?.player} />;
}

type UserCardProps = { user: Schemas['User']; player?: Schemas['PlayerSummary'] };

function UserCard({ user, player }: UserCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <NavigationCard
      leading={
        player ? (
          <PlayerAvatar player={player} size={AVATAR_SIZE} />
        ) : (
          <Avatar name={user.displayName} size={AVATAR_SIZE} />
        )
      }
      title={getChosenName(user) ?? player?.name ?? 'Add your name'}
      subtitle={user.email}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
