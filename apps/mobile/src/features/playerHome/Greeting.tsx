import type { ReactElement } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { getLocalHour } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import { getFirstName } from '../../lib/text';
import { useNow, useToday } from '../../sync/useNow';
import { Stack, Text } from '../../ui';

export function Greeting({ playerName }: { playerName: string | undefined }): ReactElement {
  const team = useCurrentTeam();
  const salutation = getSalutation(getLocalHour(useNow(), team.timeZone));

  return (
    <Stack gap="none">
      <Text color="textMuted" numberOfLines={2}>
        {formatDate(useToday(), 'long')} · {team.name}
      </Text>
      <Text variant="title" role="heading" numberOfLines={2}>
        {playerName ? `${salutation}, ${getFirstName(playerName)}` : salutation}
      </Text>
    </Stack>
  );
}

function getSalutation(hour: number): string {
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 18 ? 'Afternoon' : 'Evening';
}
