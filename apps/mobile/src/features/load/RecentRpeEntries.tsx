import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup, SectionLabel } from '../../ui';
import { RpeEntryRow } from '../rpe/RpeEntryRow';
import { usePlayerRpeEntries } from '../rpe/rpeOverlay';
import type { LoadTrendProps } from './loadTrendProps';

const RECENT_ENTRY_COUNT = 5;

export function RecentRpeEntries({ playerId, trend, updatedAt }: LoadTrendProps): ReactNode {
  const navigation = useNavigation();
  const entries = usePlayerRpeEntries(playerId, trend.entries, updatedAt);

  if (trend.metrics.historyDayCount === 0 && entries.length === 0) return null;
  return (
    <>
      <SectionLabel
        title={entries.length > 0 ? 'Recent RPE' : 'No recent RPE'}
        action={{
          label: 'All RPE',
          onPress: () => navigation.navigate('RpeEntries', { playerId }),
        }}
      />
      {entries.length > 0 && (
        <RowGroup>
          {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
            <RpeEntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
