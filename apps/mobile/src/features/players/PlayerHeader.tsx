import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Badge, Stack, Text } from '../../ui';
import { PlayerPhotoPicker } from './PlayerPhotoPicker';

export function PlayerHeader({ player }: { player: Schemas['Player'] }): ReactNode {
  return (
    <Stack direction="row">
      <PlayerPhotoPicker player={player} size={64} />
      <Stack gap="xs" flex>
        <Text variant="heading" role="heading">
          {player.name}
        </Text>
        <Stack direction="row" gap="xs" wrap>
          {player.position ? <Text color="textMuted">{player.position}</Text> : null}
          {player.tags.map(({ id, label, color }) => (
            <Badge key={id} label={label} color={color} />
          ))}
        </Stack>
      </Stack>
    </Stack>
  );
}
