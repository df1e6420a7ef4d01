import type { ReactNode } from 'react';

import { formatRelativeDate } from '../../lib/format';
import { capitalize } from '../../lib/text';
import { useToday } from '../../sync/useNow';
import { BadgeRow, ListRow, Text } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import type { LocalWellnessEntry } from '../wellness/wellnessOverlay';
import { getEntryTone } from './entryTone';
import { describeWorstAnswers } from './wellnessText';

type Props = { entry: LocalWellnessEntry; onPress: () => void };

export function WellnessEntryRow({ entry, onPress }: Props): ReactNode {
  const today = useToday();
  const answersText = describeWorstAnswers(entry, entry.painRegions).join(', ') || 'feeling good';

  return (
    <ListRow
      title={formatRelativeDate(entry.date, today)}
      subtitle={entry.isLow ? `Low · ${answersText}` : capitalize(answersText)}
      icon={entry.isLow ? 'alert-circle-outline' : 'sunny-outline'}
      tone={getEntryTone(entry)}
      trailing={
        <Text variant="heading" color={entry.isLow ? 'lowWellness' : 'text'} tabular>
          {entry.score}
        </Text>
      }
      showChevron
      onPress={onPress}
    >
      {entry.comment ? <Text numberOfLines={2}>“{entry.comment}”</Text> : null}
      {entry.isPending && (
        <BadgeRow>
          <PendingSyncBadge />
        </BadgeRow>
      )}
    </ListRow>
  );
}
