import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentTeam } from '../auth/currentTeam';
import { SessionEditor } from '../features/sessions/SessionEditor';
import { toFormValues } from '../features/sessions/sessionForm';
import { SessionLoader } from '../features/sessions/SessionLoader';
import { addDays } from '../lib/dates';
import { useToday } from '../sync/useNow';

/** The copy starts a week after the original, and no earlier than today. */
export function DuplicateSessionScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactNode {
  const { timeZone } = useCurrentTeam();
  const today = useToday();
  return (
    <SessionLoader sessionId={route.params.sessionId} keepsContent>
      {({ session }) => {
        const values = toFormValues(session, timeZone);
        const date = addDays(values.date, 7);
        return <SessionEditor defaultValues={{ ...values, date: date > today ? date : today }} />;
      }}
    </SessionLoader>
  );
}
