import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatNumber, formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { BadgeRow, ListRow, Stack, Text } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { describeAnswer, getAnswer } from './rpeAnswer';
import type { LocalRpeEntry } from './rpeOverlay';

export function RpeEntryRow({ entry }: { entry: LocalRpeEntry }): ReactNode {
  const navigation = useNavigation();
  const { sessionId, load } = entry;

  return (
    <ListRow
      title={entry.sessionTitle ?? 'Training'}
      subtitle={`${formatRelativeDate(entry.date, useToday())} · ${describeAnswer(getAnswer(entry))}`}
      trailing={
        load !== null && (
          <Stack gap="none" align="flex-end">
            <Text variant="subheading" tabular>
              {formatNumber(load)}
            </Text>
            <Text variant="caption" color="textMuted">
              AU
            </Text>
          </Stack>
        )
      }
      showChevron={sessionId !== null}
      onPress={sessionId ? () => navigation.navigate('SessionDetail', { sessionId }) : undefined}
    >
      {entry.isPending && (
        <BadgeRow>
          <PendingSyncBadge />
        </BadgeRow>
      )}
    </ListRow>
  );
}
