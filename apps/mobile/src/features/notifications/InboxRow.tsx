import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { useMeQuery } from '../../auth/useMeQuery';
import { getCalendarDate, getDeviceTimeZone } from '../../lib/dates';
import { formatRelativeDate, formatTime } from '../../lib/format';
import { capitalize } from '../../lib/text';
import { useTodayIn } from '../../sync/useNow';
import { Badge, type IconName, ListRow, Stack, Text } from '../../ui';
import { openNotification } from './useNotificationRouting';

const ICONS: Record<Schemas['NotificationKind'], IconName> = {
  lowWellness: 'alert-circle',
  rpeCompletion: 'flash-outline',
  rpeReminder: 'flash-outline',
  sessionCancelled: 'close-circle-outline',
  sessionMoved: 'swap-horizontal-outline',
  sessionReminder: 'alarm-outline',
  weeklySummary: 'stats-chart-outline',
  wellnessCompletion: 'sunny-outline',
  wellnessReminder: 'sunny-outline',
};

export function InboxRow({ item }: { item: Schemas['InboxItem'] }): ReactElement {
  const { message, createdAt, isCurrent, isRead } = item;
  const team = useMeQuery().data?.memberships.find(({ teamId }) => teamId === message.teamId)?.team;
  const timeZone = team?.timeZone ?? getDeviceTimeZone();
  const today = useTodayIn(timeZone);
  const day = formatRelativeDate(getCalendarDate(createdAt, timeZone), today);
  const isNew = isCurrent && !isRead;
  const regularTone = isNew ? 'accent' : 'neutral';

  return (
    <ListRow
      icon={ICONS[message.kind]}
      tone={message.kind === 'lowWellness' ? 'lowWellness' : regularTone}
      title={getSubject(message.title, team?.name)}
      showChevron={false}
      // A warning's own text asks the reader to open the app.
      subtitle={message.kind === 'lowWellness' ? 'Tap to see who and why.' : message.body}
      onPress={() => openNotification(message)}
    >
      <Stack direction="row" gap="sm" wrap>
        <Text variant="caption" color="textMuted">
          {team?.name} · {day} · {formatTime(createdAt, timeZone)}
        </Text>
        {isNew && <Badge label="New" tone="accent" />}
      </Stack>
    </ListRow>
  );
}

/** Removes the "Team: " prefix, so that a long team name does not truncate the title. */
function getSubject(title: string, teamName: string | undefined): string {
  const prefix = `${teamName}: `;
  const subject = title.startsWith(prefix) ? title.slice(prefix.length) : title;
  return capitalize(subject);
}
