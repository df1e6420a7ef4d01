import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getFirstName } from '../../lib/text';
import { spacing } from '../../theme';
import { Banner, Button, Chip, FormTextField, Screen, Stack } from '../../ui';
import { PrivacyNote } from '../forms/PrivacyNote';
import { createTextSchema } from '../forms/textSchema';
import { useQueuedSave } from '../outbox/useQueuedSave';
import { type AlertNotePayload, alertNoteWrite } from './alertNoteWrite';

const MAX_NOTE_LENGTH = 500;
const SUGGESTIONS = ['Talked to them', 'Lighter session', 'Sent to the physio', 'Told a parent'];

const noteSchema = z.object({
  text: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Write what you did.'),
});

export type AlertNoteSubject = Omit<AlertNotePayload, 'body'>;

export function AlertNoteForm({ subject }: { subject: AlertNoteSubject }): ReactNode {
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { text: '' } });
  const { save, isSaving, errorMessage } = useQueuedSave(alertNoteWrite, form.formState.isDirty);

  const submitForm = form.handleSubmit(({ text }) =>
    save({ ...subject, body: { id: randomUUID(), text } }, 'Note added'),
  );

  function appendSuggestion(suggestion: string): void {
    const text = `${form.getValues('text').trimEnd()} ${suggestion}. `.trimStart();
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button label="Save note" loading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label="What did you do?"
        maxCodePoints={MAX_NOTE_LENGTH}
        multiline
        autoFocus
        style={{ minHeight: 120, textAlignVertical: 'top' }}
      />
      <PrivacyNote>
        {`Staff see this with your name. ${getFirstName(subject.playerName)} never does.`}
      </PrivacyNote>
      <Stack direction="row" gap="none" wrap style={{ columnGap: spacing.sm }}>
        {SUGGESTIONS.map((label) => (
          <Chip key={label} label={label} icon="add" onPress={() => appendSuggestion(label)} />
        ))}
      </Stack>
    </Screen>
  );
}
