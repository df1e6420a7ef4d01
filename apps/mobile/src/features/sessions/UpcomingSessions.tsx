import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useIsStaff } from '../../auth/currentTeam';
import { useNow } from '../../sync/useNow';
import { NavigationCard, SectionLabel } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { SessionCard } from './SessionCard';
import { hasEnded } from './sessionPhase';
import { useLocalSessions } from './useLocalSessions';

type Props = {
  title: string;
  sessions: readonly Schemas['Session'][];
  updatedAt: number;
  maxCount: number;
};

/** A section of the first sessions that have not ended. */
export function UpcomingSessions({ title, sessions, updatedAt, maxCount }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const isStaff = useIsStaff();
  const isWritable = useIsTeamWritable();
  const upcomingSessions = useLocalSessions(sessions, updatedAt)
    .filter((session) => !hasEnded(session, now))
    .slice(0, maxCount);
  const canAdd = isStaff && isWritable;

  return (
    <>
      <SectionLabel title={title} />
      {upcomingSessions.map((session) => (
        <SessionCard key={session.id} session={session} showsDay />
      ))}
      {upcomingSessions.length === 0 && (
        <NavigationCard
          icon="calendar-outline"
          tone={canAdd ? 'accent' : 'neutral'}
          title="Nothing planned"
          subtitle={canAdd ? 'Schedule the next session' : undefined}
          onPress={canAdd ? () => navigation.navigate('NewSession', {}) : undefined}
        />
      )}
    </>
  );
}
