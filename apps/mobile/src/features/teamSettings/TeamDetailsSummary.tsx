import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { formatRelativeDate } from '../../lib/format';
import { formatTimeZone } from '../../lib/timeZones';
import { useToday } from '../../sync/useNow';
import { ListRow, RowGroup } from '../../ui';

/** The details of a read-only team. */
export function TeamDetailsSummary(): ReactNode {
  const { name, sport, timeZone, seasonStart } = useCurrentTeam();
  const today = useToday();

  return (
    <RowGroup>
      <ListRow title="Team name" subtitle={name} />
      <ListRow title="Sport" subtitle={sport ?? 'Not set'} />
      <ListRow title="Time zone" subtitle={formatTimeZone(timeZone)} />
      <ListRow
        title="Season start"
        subtitle={seasonStart === null ? 'Not set' : formatRelativeDate(seasonStart, today)}
      />
    </RowGroup>
  );
}
