import { type ReactNode, useState } from 'react';

import { useCurrentPlayerId, useCurrentTeam } from '../../auth/currentTeam';
import { useNow, useToday } from '../../sync/useNow';
import { Banner, Button, Screen, Stepper, Text } from '../../ui';
import { PrivacyNote } from '../forms/PrivacyNote';
import { useQueuedSave } from '../outbox/useQueuedSave';
import {
  calculateLoad,
  formatLoad,
  getAnswer,
  MINUTES_RANGE,
  type Effort,
  type RpeAnswer,
} from '../rpe/rpeAnswer';
import { RpeScale } from '../rpe/RpeScale';
import { createRpePayload, rpeWrite } from '../rpe/rpeWrite';
import type { LocalSession } from '../sessions/sessionOverlay';
import { hasStarted, isRpeFormOpen } from '../sessions/sessionPhase';
import { formatSessionDateTime } from '../sessions/sessionText';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { useRejectedRpe } from './useRejectedRpe';

/** The signed-in player's form. It starts from their entry, or from an answer that was rejected. */
export function RpeForm({ session }: { session: LocalSession }): ReactNode {
  const playerId = useCurrentPlayerId();
  const { timeZone } = useCurrentTeam();
  const today = useToday();
  const now = useNow();
  const isOpen = isRpeFormOpen(session, now);
  const canSubmit = useIsTeamWritable() && isOpen;
  const rejection = useRejectedRpe(session.id);
  const [edits, setEdits] = useState<Partial<Effort>>({});
  const { save, isSaving, errorMessage } = useQueuedSave(rpeWrite, Object.keys(edits).length > 0);

  const previousAnswer = session.ownEntry
    ? getAnswer(session.ownEntry)
    : rejection?.changes[0]?.answer;
  const previousEffort = previousAnswer === 'absent' ? null : previousAnswer;
  const { rpe, minutes = session.plannedMinutes } = { ...previousEffort, ...edits };
  const effort = rpe === undefined ? undefined : { rpe, minutes };

  function submitAnswer(answer: RpeAnswer): void {
    void save(
      createRpePayload(session, timeZone, [{ playerId, answer }]),
      answer === 'absent' ? 'Marked as absent' : `Logged ${formatLoad(calculateLoad(answer))}`,
    );
  }

  const submitLabel = effort ? `Submit · ${formatLoad(calculateLoad(effort))}` : 'Choose a rating';
  const footer = (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Stepper
        label="Minutes"
        {...MINUTES_RANGE}
        value={minutes}
        onChange={(value) => setEdits({ ...edits, minutes: value })}
      />
      <Button
        label={isOpen ? submitLabel : 'Not open for ratings'}
        disabled={!effort || !canSubmit}
        loading={isSaving}
        onPress={() => effort && submitAnswer(effort)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Text color="textMuted" align="center">
        {session.title} · {formatSessionDateTime(session.startsAt, timeZone, today)}
      </Text>
      <ReadOnlyBanner />
      {rejection && !session.ownEntry && (
        <Banner tone="error" title="Your answer wasn't saved" message={rejection.reason} />
      )}
      {!isOpen && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message={
            hasStarted(session, now)
              ? 'This form closed 48 hours after the session.'
              : 'This form opens when the session starts.'
          }
        />
      )}
      <RpeScale value={rpe ?? null} onChange={(value) => setEdits({ ...edits, rpe: value })} />
      <Button
        label="I didn't take part"
        variant="text"
        compact
        disabled={!canSubmit || isSaving}
        onPress={() => submitAnswer('absent')}
      />
      <PrivacyNote>{"Your team's staff see this. Teammates never do."}</PrivacyNote>
    </Screen>
  );
}
