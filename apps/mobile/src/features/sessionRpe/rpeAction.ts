import type { LocalSession } from '../sessions/sessionOverlay';
import { hasStarted, isCorrectable, isRpeFormOpen } from '../sessions/sessionPhase';

/** Returns the label of the RPE action that the viewer has at `now`, if any. */
export function getRpeActionLabel(
  session: LocalSession,
  isStaff: boolean,
  now: Date,
): string | undefined {
  if (isRpeFormOpen(session, now)) {
    if (isStaff) return 'Enter RPE and absence';
    return session.ownEntry ? 'Change my answer' : 'Rate this session';
  }
  const canCorrect = isStaff && hasStarted(session, now) && isCorrectable(session, now);
  return canCorrect ? 'Correct RPE and absence' : undefined;
}
