import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { spacing } from '../../theme';
import { Banner } from '../../ui';

/** The header of the roster list. Renders nothing once every active player has joined. */
export function NotJoinedBanner({ roster }: { roster: Schemas['Roster'] }): ReactNode {
  const navigation = useNavigation();
  const pendingCount = roster.players.filter(
    (player) => player.active && !player.hasAccount,
  ).length;
  if (pendingCount === 0) return null;

  return (
    <View style={{ marginBottom: spacing.md }}>
      <Banner
        icon="ticket-outline"
        message={`${formatCount(pendingCount, "player hasn't", "players haven't")} joined`}
        action={{ label: 'Invite', onPress: () => navigation.navigate('InvitePlayers') }}
      />
    </View>
  );
}
