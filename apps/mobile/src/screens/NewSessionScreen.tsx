import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SessionEditor } from '../features/sessions/SessionEditor';
import { createDefaultValues } from '../features/sessions/sessionForm';
import type { CalendarDate } from '../lib/dates';
import { useToday } from '../sync/useNow';

export function NewSessionScreen({ route }: StaticScreenProps<{ date?: CalendarDate }>): ReactNode {
  const today = useToday();
  return <SessionEditor defaultValues={createDefaultValues(route.params.date ?? today)} />;
}
