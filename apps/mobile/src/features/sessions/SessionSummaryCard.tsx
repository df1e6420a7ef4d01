import type { ReactNode } from 'react';

import { useCurrentTeam, useIsStaff } from '../../auth/currentTeam';
import { getCalendarDate } from '../../lib/dates';
import { formatRelativeDate, formatTime } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import {
  Badge,
  BadgeRow,
  Card,
  Divider,
  Icon,
  type IconName,
  IconTile,
  Stack,
  Text,
} from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { calculateLoad, formatLoad } from '../rpe/rpeAnswer';
import type { LocalSession } from './sessionOverlay';
import { describeAssignment, describeReminder, formatSessionTime } from './sessionText';
import { SESSION_TYPES } from './sessionTypes';

export function SessionSummaryCard({ session }: { session: LocalSession }): ReactNode {
  const { timeZone } = useCurrentTeam();
  const isStaff = useIsStaff();
  const day = formatRelativeDate(getCalendarDate(session.startsAt, timeZone), useToday());
  const times = `${formatTime(session.startsAt, timeZone)}–${formatSessionTime(session.endsAt, timeZone)}`;
  const { plannedRpe: rpe, plannedMinutes: minutes } = session;
  const { label, icon } = SESSION_TYPES[session.type];

  return (
    <Card>
      <Stack direction="row">
        <IconTile icon={icon} size={52} />
        <Stack gap="none" flex>
          <Text variant="heading" role="heading">
            {session.title}
          </Text>
          <BadgeRow>
            <Badge label={label} tone="accent" />
            {session.seriesId !== null && <Badge label="Weekly" icon="repeat" />}
            {session.isPending && <PendingSyncBadge />}
          </BadgeRow>
        </Stack>
      </Stack>
      <Divider />
      <Stack gap="sm">
        <Fact icon="time-outline" text={`${day} · ${times} · ${minutes} min`} />
        {rpe !== null && (
          <Fact
            icon="speedometer-outline"
            text={`Planned RPE ${rpe} · ${formatLoad(calculateLoad({ rpe, minutes }))}`}
          />
        )}
        {isStaff && <Fact icon="people-outline" text={describeAssignment(session)} />}
        <Fact icon="notifications-outline" text={describeReminder(session.reminderMinutes)} />
        {session.notes ? <Fact icon="document-text-outline" text={session.notes} /> : null}
      </Stack>
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Stack direction="row" align="flex-start">
      <Icon name={icon} size={18} />
      <Text selectable>{text}</Text>
    </Stack>
  );
}
