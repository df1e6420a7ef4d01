import { createPersistedStore } from '../lib/persistedStore';

/** Offset changes below this value are network latency, not clock error. */
const OFFSET_TOLERANCE_MS = 2_000;

/** Holds the last known server time minus device time, across restarts. */
export const serverClockStore = createPersistedStore('serverClock', { offsetMs: 0 });

/** Updates the offset from the RFC 3339 value of an `X-Server-Time` header. */
export function recordServerTime(headerValue: string | null): void {
  const offsetMs = Date.parse(headerValue ?? '') - Date.now();
  if (Math.abs(offsetMs - serverClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    void serverClockStore.setState({ offsetMs });
  }
}

/** Returns the device time corrected by the last known server offset. */
export function getServerNow(): Date {
  return new Date(Date.now() + serverClockStore.getState().offsetMs);
}
