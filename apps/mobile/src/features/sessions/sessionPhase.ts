import type { Schemas } from '../../api/types';
import { MINUTE_MS } from '../../lib/dates';

type SessionTimes = Pick<
  Schemas['Session'],
  'opensAt' | 'endsAt' | 'closesAt' | 'correctableUntil'
>;

/** `now` comes from `useNow`, which rounds down, so an instant in the current minute has passed. */
function hasPassed(instant: string, now: Date): boolean {
  return Date.parse(instant) < now.getTime() + MINUTE_MS;
}

export function hasStarted(session: SessionTimes, now: Date): boolean {
  return hasPassed(session.opensAt, now);
}

export function hasEnded(session: SessionTimes, now: Date): boolean {
  return hasPassed(session.endsAt, now);
}

export function isRpeFormOpen(session: SessionTimes, now: Date): boolean {
  return hasStarted(session, now) && !hasPassed(session.closesAt, now);
}

/** Whether staff can still mark an absence, or correct or delete a stored entry. */
export function isCorrectable(session: SessionTimes, now: Date): boolean {
  return !hasPassed(session.correctableUntil, now);
}
