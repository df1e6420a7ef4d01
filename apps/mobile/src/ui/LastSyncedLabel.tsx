import { type ReactNode, useEffect, useState } from 'react';

import { formatElapsedTime } from '../lib/format';
import { Text } from './Text';

const TICK_INTERVAL_MS = 30_000;

/** `updatedAt` is a query's `dataUpdatedAt`: epoch milliseconds, or 0 before the first fetch. */
export function LastSyncedLabel({ updatedAt }: { updatedAt: number }): ReactNode {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (updatedAt === 0) return null;

  return (
    <Text variant="caption" color="textMuted">
      Last synced {formatElapsedTime(now - updatedAt)}
    </Text>
  );
}
