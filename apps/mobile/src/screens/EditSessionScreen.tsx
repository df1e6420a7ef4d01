import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentTeam } from '../auth/currentTeam';
import { SessionEditor } from '../features/sessions/SessionEditor';
import { toFormValues } from '../features/sessions/sessionForm';
import { SessionLoader } from '../features/sessions/SessionLoader';

export function EditSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactNode {
  const { timeZone } = useCurrentTeam();
  return (
    <SessionLoader sessionId={route.params.sessionId} keepsContent>
      {({ session }) => (
        <SessionEditor session={session} defaultValues={toFormValues(session, timeZone)} />
      )}
    </SessionLoader>
  );
}
