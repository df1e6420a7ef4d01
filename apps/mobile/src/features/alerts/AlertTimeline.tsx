import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { formatRelativeDateTime } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { Card, Icon, type IconName, SectionLabel, Stack, Text } from '../../ui';

type TimelineEvent = { label: string; icon: IconName; instant: string };

function listEvents(alert: Schemas['Alert']): TimelineEvent[] {
  const resolvedLabel = alert.resolution === 'manual' ? 'Resolved by staff' : 'Back to normal';
  const candidates = [
    { label: 'Opened', icon: 'flag-outline', instant: alert.openedAt },
    { label: 'Form edited', icon: 'create-outline', instant: alert.editedAt },
    { label: 'Seen by staff', icon: 'eye-outline', instant: alert.seenAt },
    { label: resolvedLabel, icon: 'checkmark-circle-outline', instant: alert.resolvedAt },
  ] as const;

  return candidates
    .flatMap(({ instant, ...event }) => (instant === null ? [] : [{ ...event, instant }]))
    .sort((first, second) => Date.parse(first.instant) - Date.parse(second.instant));
}

export function AlertTimeline({ alert }: { alert: Schemas['Alert'] }): ReactNode {
  const { timeZone } = useCurrentTeam();
  const today = useToday();

  return (
    <>
      <SectionLabel title="Timeline" />
      <Card>
        {listEvents(alert).map(({ label, icon, instant }) => (
          <Stack key={label} direction="row" accessible>
            <Icon name={icon} size={18} />
            <Text variant="bodyStrong" style={{ flexGrow: 1 }}>
              {label}
            </Text>
            <Text color="textMuted" align="right">
              {formatRelativeDateTime(instant, timeZone, today)}
            </Text>
          </Stack>
        ))}
      </Card>
    </>
  );
}
