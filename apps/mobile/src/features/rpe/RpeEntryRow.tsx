import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatNumber, formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { Badge, BadgeRow, ListRow, Stack, Text } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { toEditableEntry } from './externalEntry';
import { ACTIVITY_LABELS } from './externalTrainingWrite';
import { describeAnswer, getAnswer } from './rpeAnswer';
import type { LocalRpeEntry } from './rpeOverlay';

export function RpeEntryRow({ entry }: { entry: LocalRpeEntry }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { playerId, sessionId, externalActivity, load } = entry;
  const editableEntry = toEditableEntry(entry, today);
  const openEntry = sessionId
    ? () => navigation.navigate('SessionDetail', { sessionId })
    : editableEntry &&
      (() => navigation.navigate('ExternalTraining', { playerId, entry: editableEntry }));

  return (
    <ListRow
      title={
        externalActivity ? ACTIVITY_LABELS[externalActivity] : (entry.sessionTitle ?? 'Training')
      }
      subtitle={`${formatRelativeDate(entry.date, today)} · ${describeAnswer(getAnswer(entry))}`}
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
      showChevron={openEntry !== undefined}
      onPress={openEntry}
    >
      {(externalActivity !== null || entry.isPending) && (
        <BadgeRow>
          {externalActivity !== null && <Badge label="Elsewhere" icon="location-outline" />}
          {entry.isPending && <PendingSyncBadge />}
        </BadgeRow>
      )}
    </ListRow>
  );
}
