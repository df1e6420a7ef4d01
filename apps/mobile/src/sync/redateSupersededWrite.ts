import { randomUUID } from 'expo-crypto';

import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { Write } from './writeKind';

/**
 * The server dates a write late by the network delay of its request, so an earlier write in `queue`
 * can supersede a quick second edit. Returns `write` as pending and dated after those writes, or
 * undefined when none of them can have superseded it.
 */
export function redateSupersededWrite(write: Write, queue: Write[]): Write | undefined {
  if (write.status !== 'rejected' || write.code !== 'entrySuperseded') {
    return undefined;
  }
  const { id, kindName, teamId, payload } = write;
  const index = queue.findIndex((other) => other.id === id);
  const earlierWrites = queue.slice(0, index).filter((other) => other.kindName === kindName);
  const capturedAt = Math.max(...earlierWrites.map(getLatestServerCaptureTime));
  return capturedAt > write.capturedAt
    ? { id: randomUUID(), kindName, teamId, payload, capturedAt, status: 'pending' }
    : undefined;
}

/** Returns an upper bound, in device time, of the capture time that the server stored. */
function getLatestServerCaptureTime(write: Write): number {
  return write.status === 'synced'
    ? Math.min(write.syncedAt, write.capturedAt + REQUEST_TIMEOUT_MS)
    : -Infinity;
}
