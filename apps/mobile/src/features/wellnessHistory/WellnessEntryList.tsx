import { type ReactNode, useState } from 'react';

import { CardList, EmptyState } from '../../ui';
import { usePlayerWellnessEntries } from '../wellness/wellnessOverlay';
import type { useWellnessEntriesQuery } from './wellnessEntryQueries';
import { WellnessEntryRow } from './WellnessEntryRow';
import { WellnessEntrySheet } from './WellnessEntrySheet';

type Props = { playerId: string; query: ReturnType<typeof useWellnessEntriesQuery> };

export function WellnessEntryList({ playerId, query }: Props): ReactNode {
  const entries = usePlayerWellnessEntries(playerId, query.data, query.dataUpdatedAt);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const openEntry = entries.find(({ date }) => date === openDate);

  return (
    <>
      <CardList
        items={entries}
        getKey={(entry) => entry.date}
        renderRow={(entry) => (
          <WellnessEntryRow entry={entry} onPress={() => setOpenDate(entry.date)} />
        )}
        paging={query}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <EmptyState
            icon="sunny-outline"
            title="No entries yet"
            message="Each day's wellness form is kept here."
          />
        }
      />
      {openEntry && <WellnessEntrySheet entry={openEntry} onClose={() => setOpenDate(null)} />}
    </>
  );
}
