import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Badge, ListRow, Stack, Text } from '../../ui';
import { AlertBadge } from '../alerts/AlertBadge';
import { AvailabilityBadge } from '../availability/AvailabilityBadge';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { RosterScore } from './RosterScore';

const MAX_VISIBLE_TAG_COUNT = 2;

type Props = { player: Schemas['RosterPlayer']; teamTags: readonly Schemas['Tag'][] };

export function RosterRow({ player, teamTags }: Props): ReactNode {
  const navigation = useNavigation();
  const tags = teamTags.filter(({ id }) => player.tagIds.includes(id));
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;
  // Low wellness outranks an early warning, and a second badge would add a line to the row.
  const alertKinds = player.alertKinds.filter(
    (kind) => kind !== 'earlyWarning' || !player.alertKinds.includes('lowWellness'),
  );

  return (
    <ListRow
      title={player.name}
      leading={<PlayerAvatar player={player} />}
      trailing={<RosterScore player={player} />}
      onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
    >
      <Stack direction="row" gap="xs" wrap>
        {player.position ? (
          <Text color="textMuted" numberOfLines={1}>
            {player.position}
          </Text>
        ) : null}
        {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(({ id, label, color }) => (
          <Badge key={id} label={label} color={color} />
        ))}
        {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
        {player.active && player.availability && (
          <AvailabilityBadge availability={player.availability} showsReturnDate />
        )}
        {alertKinds.map((kind) => (
          <AlertBadge key={kind} kind={kind} />
        ))}
        {player.active && !player.hasAccount && <Badge label="Not joined" icon="ticket-outline" />}
      </Stack>
    </ListRow>
  );
}
