import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Badge } from '../../ui';

/** Renders nothing for an active player. */
export function RosterStatusBadge({ row }: { row: Schemas['ReportRow'] }): ReactNode {
  return row.active ? null : <Badge label={row.removed ? 'Removed' : 'Archived'} />;
}
