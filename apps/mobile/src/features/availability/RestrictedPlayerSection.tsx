import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../sync/useNow';
import { ListRow, RowGroup, SectionLabel, Text } from '../../ui';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { AvailabilityBadge } from './AvailabilityBadge';
import { describeReturn } from './availabilityText';

type Props = { dashboard: Schemas['Dashboard'] };

export function RestrictedPlayerSection({ dashboard }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { restrictedPlayers } = dashboard;
  if (restrictedPlayers.length === 0) return null;

  return (
    <>
      <SectionLabel title={`Out or modified · ${restrictedPlayers.length}`} />
      <RowGroup>
        {restrictedPlayers.map(({ player, availability }) => (
          <ListRow
            key={player.id}
            title={player.name}
            badge={<AvailabilityBadge availability={availability} />}
            leading={<PlayerAvatar player={player} />}
            showChevron={false}
            onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
          >
            {availability.note ? <Text numberOfLines={2}>{availability.note}</Text> : null}
            <Text variant="caption" color="textMuted">
              {describeReturn(availability.expectedReturnDate, today)}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
