import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useCurrentTeam, useIsStaff } from '../../auth/currentTeam';
import { useNow, useToday } from '../../sync/useNow';
import { Badge, BadgeRow, NavigationCard } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import type { LocalSession } from './sessionOverlay';
import { hasEnded, hasStarted, isRpeFormOpen } from './sessionPhase';
import { describeAssignment, formatSessionDateTime, formatSessionTime } from './sessionText';
import { SESSION_TYPES } from './sessionTypes';

type Props = {
  session: LocalSession;
  /** Pass true where no heading names the day. */
  showsDay?: boolean;
};

export const SessionCard = memo(function SessionCard({ session, showsDay }: Props): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useCurrentTeam();
  const isStaff = useIsStaff();
  const today = useToday();
  const badge = getStatusBadge(session, isStaff, useNow());
  const details = [
    showsDay
      ? formatSessionDateTime(session.startsAt, timeZone, today)
      : formatSessionTime(session.startsAt, timeZone),
    `${session.plannedMinutes} min`,
    isStaff && describeAssignment(session),
  ];

  return (
    <NavigationCard
      title={session.title}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={SESSION_TYPES[session.type].icon}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      {(badge || session.isPending) && (
        <BadgeRow>
          {badge}
          {session.isPending && <PendingSyncBadge />}
        </BadgeRow>
      )}
    </NavigationCard>
  );
});

function getStatusBadge(session: LocalSession, isStaff: boolean, now: Date): ReactNode {
  const { completion, ownEntry } = session;
  if (ownEntry) {
    return <Badge label={ownEntry.absent ? 'Absent' : `RPE ${ownEntry.rpe}`} icon="checkmark" />;
  }
  if (!hasStarted(session, now)) return null;
  if (!hasEnded(session, now)) return <Badge label="In progress" tone="accent" />;
  if (session.isExcused) return null;
  const isOpen = isRpeFormOpen(session, now);
  if (!isStaff) {
    return <Badge label={isOpen ? 'Rate it' : 'Not rated'} tone={isOpen ? 'accent' : 'neutral'} />;
  }
  if (!completion || completion.expected === 0) return null;
  return (
    <Badge
      label={`RPE ${completion.completed}/${completion.expected}`}
      tone={isOpen ? 'accent' : 'neutral'}
      icon={completion.completed === completion.expected ? 'checkmark' : undefined}
    />
  );
}
