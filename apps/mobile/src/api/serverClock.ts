import { clamp } from '../lib/numbers';
import { createPersistedStore } from '../lib/persistedStore';

/** Smaller changes of the offset are not stored. */
const OFFSET_TOLERANCE_MS = 2_000;

/** Holds the last known server time minus device time, across restarts. */
export const serverClockStore = createPersistedStore('serverClock', { offsetMs: 0 });

/**
 * Updates the offset from the RFC 3339 value of an `X-Server-Time` header. The server read its clock
 * between `requestedAt` and now, which are hours apart if the app was suspended meanwhile, so the
 * offset moves only as far as that interval requires.
 */
export function recordServerTime(headerValue: string | null, requestedAt: number): void {
  const serverTime = Date.parse(headerValue ?? '');
  const currentOffsetMs = serverClockStore.getState().offsetMs;
  const offsetMs = clamp(currentOffsetMs, serverTime - Date.now(), serverTime - requestedAt);
  if (Math.abs(offsetMs - currentOffsetMs) > OFFSET_TOLERANCE_MS) {
    void serverClockStore.setState({ offsetMs });
  }
}

/** Returns the device time corrected by the last known server offset. */
export function getServerNow(): Date {
  return new Date(Date.now() + serverClockStore.getState().offsetMs);
}
