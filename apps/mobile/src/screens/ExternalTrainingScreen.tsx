import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { PrivacyNote } from '../features/forms/PrivacyNote';
import { useQueuedSave } from '../features/outbox/useQueuedSave';
import { type ExternalEntry, getFirstEditableDate } from '../features/rpe/externalEntry';
import {
  ACTIVITY_LABELS,
  type ExternalTraining,
  externalTrainingWrite,
} from '../features/rpe/externalTrainingWrite';
import { calculateLoad, formatLoad } from '../features/rpe/rpeAnswer';
import { RpeScale } from '../features/rpe/RpeScale';
import { MINUTES_RANGE } from '../features/sessions/sessionTypes';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import { useToday } from '../sync/useNow';
import { Banner, Button, Chip, Field, Screen, Stack, Stepper, useConfirm } from '../ui';
import { DateField } from '../ui/pickers';

const ACTIVITIES = ['school', 'otherClub', 'individual', 'other'] as const;
const DEFAULT_MINUTES = 60;

/** Logs new training, or with `entry` corrects or deletes it. */
export function ExternalTrainingScreen({
  route,
}: StaticScreenProps<{ playerId: string; entry?: ExternalEntry }>): ReactNode {
  const { playerId, entry } = route.params;
  const today = useToday();
  const confirm = useConfirm();
  const isWritable = useIsTeamWritable();
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const [edits, setEdits] = useState<Partial<ExternalTraining>>({});
  const isEdited = Object.keys(edits).length > 0;
  const { save, isSaving, errorMessage } = useQueuedSave(externalTrainingWrite, isEdited);

  const values = { ...entry?.training, ...edits };
  const { date = today, activity = 'school', minutes = DEFAULT_MINUTES, rpe } = values;
  const training = rpe === undefined ? undefined : { date, activity, rpe, minutes };
  const loadText = training && formatLoad(calculateLoad(training));
  const editFields = (fields: Partial<ExternalTraining>) => setEdits({ ...edits, ...fields });

  async function deleteEntry(storedTraining: ExternalTraining): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this training?',
      message: `Its ${formatLoad(calculateLoad(storedTraining))} will no longer count towards load.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      const payload = { action: 'delete', playerId, entryId, training: storedTraining } as const;
      await save(payload, 'Training deleted');
    }
  }

  const footer = (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Stepper
        label="Minutes"
        {...MINUTES_RANGE}
        value={minutes}
        onChange={(value) => editFields({ minutes: value })}
      />
      <Button
        label={loadText ? `Save · ${loadText}` : 'Choose a rating'}
        disabled={!training || !isEdited || !isWritable}
        loading={isSaving}
        onPress={() =>
          training && save({ action: 'save', playerId, entryId, training }, `Logged ${loadText}`)
        }
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ReadOnlyBanner />
      <Field label="Where">
        <Stack role="radiogroup" aria-label="Where" direction="row" gap="xs" wrap>
          {ACTIVITIES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={ACTIVITY_LABELS[option]}
              selected={option === activity}
              onPress={() => editFields({ activity: option })}
            />
          ))}
        </Stack>
      </Field>
      <DateField
        label="When"
        value={date}
        minDate={getFirstEditableDate(today)}
        maxDate={today}
        onChange={(value) => editFields({ date: value })}
      />
      <Field label="How hard was it?">
        <RpeScale value={rpe ?? null} onChange={(value) => editFields({ rpe: value })} />
      </Field>
      {entry && (
        <Button
          label="Delete this training"
          variant="destructive"
          disabled={!isWritable || isSaving}
          onPress={() => deleteEntry(entry.training)}
        />
      )}
      <PrivacyNote>It counts towards load. Staff see it, and teammates never do.</PrivacyNote>
    </Screen>
  );
}
