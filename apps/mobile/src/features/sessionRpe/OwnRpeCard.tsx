import type { ReactNode } from 'react';

import { useNow } from '../../sync/useNow';
import { NavigationCard, SectionLabel } from '../../ui';
import { describeAnswer, formatLoad, getAnswer } from '../rpe/rpeAnswer';
import type { LocalSession } from '../sessions/sessionOverlay';
import { hasStarted, isRpeFormOpen } from '../sessions/sessionPhase';
import { describeTimeLeft } from '../sessions/sessionText';

/** The player's answer for a session, or the state of its form. */
export function OwnRpeCard({ session }: { session: LocalSession }): ReactNode {
  const now = useNow();
  const { ownEntry } = session;

  function describeFormState(): string {
    if (session.isExcused) return "You're marked as out, so no rating is needed";
    if (isRpeFormOpen(session, now)) return describeTimeLeft(session.closesAt, now);
    return hasStarted(session, now) ? 'The form has closed' : 'Opens when the session starts';
  }

  return (
    <>
      <SectionLabel title="Your effort" />
      <NavigationCard
        icon={ownEntry ? 'checkmark-circle-outline' : 'speedometer-outline'}
        tone={ownEntry ? 'accent' : 'neutral'}
        title={ownEntry ? describeAnswer(getAnswer(ownEntry)) : 'Not rated'}
        subtitle={ownEntry ? undefined : describeFormState()}
        value={ownEntry?.load == null ? undefined : formatLoad(ownEntry.load)}
      />
    </>
  );
}
