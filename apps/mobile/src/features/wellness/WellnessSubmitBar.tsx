import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { formatCount } from '../../lib/format';
import { Banner, Button } from '../../ui';
import { useQueuedSave } from '../outbox/useQueuedSave';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import type { WellnessFormState } from './wellnessFormSchema';
import { WELLNESS_ITEMS } from './wellnessItems';
import { type WellnessPayload, wellnessWrite } from './wellnessWrite';

const ITEM_KEYS = WELLNESS_ITEMS.map(({ key }) => key);

interface WellnessSubmitBarProps {
  form: WellnessFormState;
  isEditing: boolean;
  subject: Omit<WellnessPayload, 'body'>;
}

export function WellnessSubmitBar({
  form,
  isEditing,
  subject,
}: WellnessSubmitBarProps): ReactElement {
  const isTeamWritable = useIsTeamWritable();
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { save, isSaving, errorMessage } = useQueuedSave(wellnessWrite, isDirty);
  const unansweredCount = useWatch({ control, name: ITEM_KEYS }).filter((value) => !value).length;

  const successMessage = subject.playerName && `Wellness entered for ${subject.playerName}`;
  const submitForm = form.handleSubmit((body) => save({ ...subject, body }, successMessage));

  const submitLabel = isEditing ? 'Save changes' : 'Submit';
  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        label={
          unansweredCount > 0 ? `${formatCount(unansweredCount, 'answer')} to go` : submitLabel
        }
        disabled={unansweredCount > 0 || !isTeamWritable}
        loading={isSaving}
        onPress={submitForm}
      />
    </>
  );
}
