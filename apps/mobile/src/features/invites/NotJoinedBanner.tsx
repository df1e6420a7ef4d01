import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../lib/format';
import { spacing } from '../../theme';
import { Banner } from '../../ui';

/** Renders nothing once every active player has joined. */
export function NotJoinedBanner({ pendingCount }: { pendingCount: number }): ReactNode {
  const navigation = useNavigation();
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
