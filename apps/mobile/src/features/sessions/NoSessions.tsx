import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsStaff } from '../../auth/currentTeam';
import type { CalendarDate } from '../../lib/dates';
import { EmptyState } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

/** `date` is the day that is empty, and the date of the session that the action adds. */
export function NoSessions({ date }: { date?: CalendarDate }): ReactNode {
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const isWritable = useIsTeamWritable();
  const staffMessage = 'Add one, or set it to repeat weekly and plan the whole season.';

  return (
    <EmptyState
      icon="calendar-outline"
      title="No sessions scheduled"
      message={isStaff ? staffMessage : 'Sessions show here as soon as your coach adds them.'}
      action={
        isStaff && isWritable
          ? { label: 'Add a session', onPress: () => navigation.navigate('NewSession', { date }) }
          : undefined
      }
    />
  );
}
