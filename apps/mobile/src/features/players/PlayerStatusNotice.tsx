import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Banner, NavigationCard } from '../../ui';

/** Says that the player is removed, is archived or has not joined. Otherwise it is empty. */
export function PlayerStatusNotice({ player }: { player: Schemas['Player'] }): ReactNode {
  const navigation = useNavigation();

  if (!player.active) {
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        title={player.removed ? 'No longer on this team' : 'Archived'}
        message="They're left out of sessions and daily counts. Their history is kept."
      />
    );
  }
  if (player.hasAccount) return null;

  return (
    <NavigationCard
      highlighted
      icon="ticket-outline"
      title="Not joined yet"
      subtitle="Share their invite code"
      onPress={() => navigation.navigate('PlayerInvite', { playerId: player.id })}
    />
  );
}
