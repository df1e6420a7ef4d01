import type { ReactNode } from 'react';

import { Card, EmptyState } from '../../ui';
import { usePlayerRpeEntries } from '../rpe/rpeOverlay';
import { LoadCard } from './LoadCard';
import type { LoadTrendProps } from './loadTrendProps';

export function PlayerLoadCard({ playerId, trend, updatedAt }: LoadTrendProps): ReactNode {
  const entries = usePlayerRpeEntries(playerId, trend.entries, updatedAt);

  if (trend.metrics.historyDayCount === 0 && entries.every(({ absent }) => absent)) {
    return (
      <Card>
        <EmptyState
          icon="flash-outline"
          title="No load yet"
          message="Daily load shows here after the first RPE form."
        />
      </Card>
    );
  }
  return <LoadCard trend={trend} entries={entries} updatedAt={updatedAt} />;
}
