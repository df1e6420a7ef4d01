import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { RowGroup, SectionLabel } from '../../ui';
import { usePlayerWellnessEntries } from '../wellness/wellnessOverlay';
import { WellnessEntryRow } from './WellnessEntryRow';
import { WellnessEntrySheet } from './WellnessEntrySheet';
import type { WellnessTrendProps } from './wellnessTrendProps';

const RECENT_ENTRY_COUNT = 5;

export function RecentWellnessEntries({
  playerId,
  trend,
  updatedAt,
}: WellnessTrendProps): ReactNode {
  const navigation = useNavigation();
  const entries = usePlayerWellnessEntries(playerId, trend.entries, updatedAt);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const openEntry = entries.find(({ date }) => date === openDate);

  return (
    <>
      <SectionLabel
        title={entries.length > 0 ? 'Recent entries' : 'No recent entries'}
        action={{
          label: 'All entries',
          onPress: () => navigation.navigate('WellnessEntries', { playerId }),
        }}
      />
      {entries.length > 0 && (
        <RowGroup>
          {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
            <WellnessEntryRow
              key={entry.date}
              entry={entry}
              onPress={() => setOpenDate(entry.date)}
            />
          ))}
        </RowGroup>
      )}
      {openEntry && <WellnessEntrySheet entry={openEntry} onClose={() => setOpenDate(null)} />}
    </>
  );
}
