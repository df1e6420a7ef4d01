import type { ReactElement } from 'react';

import { useCurrentPlayerId, useCurrentTeam } from '../../auth/currentTeam';
import { Card, QueryContent, Skeleton, Stack, Text } from '../../ui';
import { usePlayerHomeQuery } from '../playerHome/usePlayerHomeQuery';
import { PlayerPhotoPicker } from '../players/PlayerPhotoPicker';

/** The signed-in player's photo in the current team. */
export function OwnPhotoPicker(): ReactElement {
  const team = useCurrentTeam();
  const homeQuery = usePlayerHomeQuery(useCurrentPlayerId());

  return (
    <QueryContent query={homeQuery} skeleton={<Skeleton height={180} />}>
      {({ player }) => (
        <Card>
          <Stack align="center">
            <PlayerPhotoPicker player={player} size={88} />
            <Stack gap="none">
              <Text variant="subheading" align="center">
                {player.name}
              </Text>
              <Text color="textMuted" align="center">
                Only you and the staff of {team.name} see your photo.
              </Text>
            </Stack>
          </Stack>
        </Card>
      )}
    </QueryContent>
  );
}
