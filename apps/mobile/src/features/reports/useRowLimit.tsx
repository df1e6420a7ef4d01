import { type ReactNode, useState } from 'react';

import { Button } from '../../ui';

/** Returns the first `limit` of a team's `rows`, and a button that shows the rest. */
export function useRowLimit<Row>(
  rows: readonly Row[],
  limit: number,
): { visibleRows: readonly Row[]; showAllButton: ReactNode } {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || rows.length <= limit) return { visibleRows: rows, showAllButton: null };

  const label = `Show all ${rows.length} players`;
  return {
    visibleRows: rows.slice(0, limit),
    showAllButton: (
      <Button variant="text" compact label={label} onPress={() => setIsExpanded(true)} />
    ),
  };
}
