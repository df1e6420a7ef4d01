import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TeamRpeForm } from '../features/sessionRpe/TeamRpeForm';
import { SessionLoader } from '../features/sessions/SessionLoader';

export function TeamRpeScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactNode {
  return (
    <SessionLoader sessionId={route.params.sessionId} keepsContent>
      {(detail) => <TeamRpeForm detail={detail} />}
    </SessionLoader>
  );
}
