import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RpeForm } from '../features/sessionRpe/RpeForm';
import { SessionLoader } from '../features/sessions/SessionLoader';

export function RpeFormScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactNode {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {({ session }) => <RpeForm session={session} />}
    </SessionLoader>
  );
}
