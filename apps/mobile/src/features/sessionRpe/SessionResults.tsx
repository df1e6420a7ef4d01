import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNow } from '../../sync/useNow';
import { BadgeRow, Banner, ListRow, RowGroup, SectionLabel, SkeletonList, Text } from '../../ui';
import { AvailabilityBadge } from '../availability/AvailabilityBadge';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { describeAnswer, formatLoad, getAnswer } from '../rpe/rpeAnswer';
import { hasStarted } from '../sessions/sessionPhase';
import type { LocalSessionDetail } from '../sessions/useSessionDetail';
import { RpeSpreadCard } from './RpeSpreadCard';
import { type Participant, useParticipants } from './useParticipants';

/** For staff: who is assigned, and from the start on who answered and how. */
export function SessionResults({ detail }: { detail: LocalSessionDetail }): ReactNode {
  const participants = useParticipants(detail) ?? [];
  const isStarted = hasStarted(detail.session, useNow());
  const answered = participants
    .filter(({ entry }) => entry && !entry.absent)
    .sort((left, right) => (right.entry?.load ?? 0) - (left.entry?.load ?? 0));
  const absent = participants.filter(({ entry }) => entry?.absent);
  const unanswered = participants.filter(({ entry }) => !entry);
  const out = unanswered.filter(({ availability }) => availability?.status === 'out');
  const missing = unanswered.filter(({ availability }) => availability?.status !== 'out');
  const efforts = answered
    .map(({ entry }) => (entry ? getAnswer(entry) : 'absent'))
    .filter((answer) => answer !== 'absent');
  // Without the server's entries, a player who has none on this device may still have answered.
  const isComplete = detail.participants !== undefined;

  return (
    <>
      {isStarted && isComplete && <RpeSpreadCard efforts={efforts} missingCount={missing.length} />}
      {isStarted && !isComplete && <ResultsPlaceholder isLoading={detail.isLoading} />}
      {!isStarted && <ParticipantSection title="Out" participants={out} />}
      {!isStarted && <ParticipantSection title="Players" participants={missing} />}
      {isStarted && isComplete && <ParticipantSection title="Missing" participants={missing} />}
      <ParticipantSection title="Answered" participants={answered} />
      <ParticipantSection title="Absent" participants={absent} />
      {isStarted && <ParticipantSection title="Out" participants={out} />}
    </>
  );
}

function ResultsPlaceholder({ isLoading }: { isLoading: boolean }): ReactNode {
  if (isLoading) return <SkeletonList rowCount={4} />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      message="The players' answers will show once Squadwell can be reached."
    />
  );
}

type SectionProps = { title: string; participants: Participant[] };

function ParticipantSection({ title, participants }: SectionProps): ReactNode {
  const navigation = useNavigation();
  if (participants.length === 0) return null;

  return (
    <>
      <SectionLabel title={`${title} · ${participants.length}`} />
      <RowGroup>
        {participants.map(({ player, entry, availability }) => (
          <ListRow
            key={player.id}
            title={player.name}
            subtitle={entry ? describeAnswer(getAnswer(entry)) : (availability?.note ?? undefined)}
            leading={<PlayerAvatar player={player} />}
            trailing={
              entry?.load == null ? undefined : (
                <Text variant="bodyStrong" tabular>
                  {formatLoad(entry.load)}
                </Text>
              )
            }
            showChevron
            onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
          >
            {(availability !== null || entry?.isPending) && (
              <BadgeRow>
                {availability && <AvailabilityBadge availability={availability} showsReturnDate />}
                {entry?.isPending && <PendingSyncBadge />}
              </BadgeRow>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
