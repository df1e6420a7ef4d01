import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentTeam } from '../../auth/currentTeam';
import { Banner, Button, Screen } from '../../ui';
import { useQueuedSave } from '../outbox/useQueuedSave';
import { ReadOnlyBanner } from '../teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { SeriesScopeSheet } from './SeriesScopeSheet';
import { SessionEditorFields } from './SessionEditorFields';
import { sessionFormSchema, type SessionFormValues, toSessionFields } from './sessionForm';
import type { LocalSession } from './sessionOverlay';
import { type SeriesScope, sessionWrite } from './sessionWrite';

type Props = {
  defaultValues: SessionFormValues;
  /** The session to edit. Without it, saving creates one. */
  session?: LocalSession;
};

export function SessionEditor({ defaultValues, session }: Props): ReactNode {
  const { id: teamId, timeZone } = useCurrentTeam();
  const isWritable = useIsTeamWritable();
  const form = useForm({
    resolver: zodResolver(sessionFormSchema),
    defaultValues,
    // An edit sends every field, so the untouched ones follow the refetched `session`.
    values: session && defaultValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, errors } = form.formState;
  const { save, isSaving, errorMessage } = useQueuedSave(sessionWrite, isDirty);
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);

  const submitInScope = (scope: SeriesScope) =>
    form.handleSubmit((values) => {
      const fields = toSessionFields(values, timeZone);
      if (session) {
        return save({ action: 'update', session, fields, scope, timeZone }, 'Changes saved');
      }
      const { repeat } = values;
      const message = repeat ? 'Sessions added' : 'Session added';
      return save(
        { action: 'create', teamId, id: randomUUID(), fields, repeat, timeZone },
        message,
      );
    })();
  const submit = session?.seriesId
    ? form.handleSubmit(() => setIsScopeSheetOpen(true))
    : () => submitInScope('this');
  // These two fields can be scrolled out of view, and take no focus.
  const footerError = errorMessage ?? errors.playerIds?.message ?? errors.repeat?.message;

  return (
    <Screen
      footer={
        <>
          {footerError ? <Banner tone="error" message={footerError} /> : null}
          <Button
            label={session ? 'Save changes' : 'Save session'}
            disabled={!isWritable || (session && !isDirty)}
            loading={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      <ReadOnlyBanner />
      <SessionEditorFields control={form.control} session={session} />
      <SeriesScopeSheet
        visible={isScopeSheetOpen}
        onChoose={submitInScope}
        onClose={() => setIsScopeSheetOpen(false)}
      />
    </Screen>
  );
}
