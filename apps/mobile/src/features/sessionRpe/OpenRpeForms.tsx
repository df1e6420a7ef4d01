import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { useNow, useToday } from '../../sync/useNow';
import { BadgeRow, NavigationCard, SectionLabel } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { describeAnswer, getAnswer } from '../rpe/rpeAnswer';
import { hasEnded, isRpeFormOpen } from '../sessions/sessionPhase';
import { describeTimeLeft, formatSessionDateTime } from '../sessions/sessionText';
import { SESSION_TYPES } from '../sessions/sessionTypes';
import { useLocalSessions } from '../sessions/useLocalSessions';

type Props = { sessions: readonly Schemas['Session'][]; updatedAt: number };

/** The player's unanswered forms of sessions that have ended, and answers that wait to be sent. */
export function OpenRpeForms({ sessions, updatedAt }: Props): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useCurrentTeam();
  const now = useNow();
  const today = useToday();
  const listedSessions = useLocalSessions(sessions, updatedAt).filter((session) =>
    session.ownEntry
      ? session.ownEntry.isPending
      : !session.isExcused && hasEnded(session, now) && isRpeFormOpen(session, now),
  );

  if (listedSessions.length === 0) return null;
  return (
    <>
      <SectionLabel title="How hard was it?" />
      {listedSessions.map(({ id, title, type, startsAt, closesAt, ownEntry }) => (
        <NavigationCard
          key={id}
          highlighted={!ownEntry}
          title={title}
          subtitle={
            ownEntry
              ? describeAnswer(getAnswer(ownEntry))
              : `${formatSessionDateTime(startsAt, timeZone, today)} · ${describeTimeLeft(closesAt, now)}`
          }
          icon={SESSION_TYPES[type].icon}
          onPress={() => navigation.navigate('RpeForm', { sessionId: id })}
        >
          {ownEntry && (
            <BadgeRow>
              <PendingSyncBadge />
            </BadgeRow>
          )}
        </NavigationCard>
      ))}
    </>
  );
}
