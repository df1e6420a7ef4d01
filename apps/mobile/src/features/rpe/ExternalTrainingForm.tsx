import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../sync/useNow';
import { Banner, Button, Chip, Field, Screen, Stack, Stepper, useConfirm } from '../../ui';
import { DateField } from '../../ui/pickers';
import { PrivacyNote } from '../forms/PrivacyNote';
import { useQueuedSave } from '../outbox/useQueuedSave';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { type ExternalEntry, getFirstEditableDate } from './externalEntry';
import {
  ACTIVITY_LABELS,
  type ExternalTraining,
  externalTrainingWrite,
} from './externalTrainingWrite';
import { calculateLoad, formatLoad, MINUTES_RANGE } from './rpeAnswer';
import { RpeScale } from './RpeScale';

const ACTIVITIES = ['school', 'otherClub', 'individual', 'other'] as const;
const DEFAULT_MINUTES = 60;

export type ExternalTrainingSubject = { playerId: string; entry?: ExternalEntry };

/** Logs new training, or with `entry` corrects or deletes it. */
export function ExternalTrainingForm({ playerId, entry }: ExternalTrainingSubject): ReactNode {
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
        <RpeScale compact value={rpe ?? null} onChange={(value) => editFields({ rpe: value })} />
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
