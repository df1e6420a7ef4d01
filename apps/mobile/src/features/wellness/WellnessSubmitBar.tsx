import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { formatCount } from '../../lib/format';
import { Button, playSuccessHaptic, useUnsavedChangesGuard } from '../../ui';
import { FormError } from '../forms/FormError';
import { ENQUEUE_FAILURE_MESSAGE } from '../outbox/enqueueFailureMessage';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import type { WellnessFormState } from './wellnessFormSchema';
import { WELLNESS_ITEMS } from './wellnessItems';
import type { WellnessPayload } from './wellnessWrite';

const ITEM_KEYS = WELLNESS_ITEMS.map(({ key }) => key);

interface WellnessSubmitBarProps {
  form: WellnessFormState;
  isEditing: boolean;
  onSave: (body: WellnessPayload['body']) => Promise<void>;
}

export function WellnessSubmitBar({
  form,
  isEditing,
  onSave,
}: WellnessSubmitBarProps): ReactElement {
  const navigation = useNavigation();
  const isTeamWritable = useIsTeamWritable();
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const unansweredCount = useWatch({ control, name: ITEM_KEYS }).filter((value) => !value).length;

  const submitForm = form.handleSubmit(async (body) => {
    try {
      await onSave(body);
    } catch {
      form.setError('root.server', { message: ENQUEUE_FAILURE_MESSAGE });
      return;
    }
    playSuccessHaptic();
    allowLeave();
    navigation.goBack();
  });

  const submitLabel = isEditing ? 'Save changes' : 'Submit';
  return (
    <>
      <FormError errors={errors} />
      <Button
        label={
          unansweredCount > 0 ? `${formatCount(unansweredCount, 'answer')} to go` : submitLabel
        }
        disabled={unansweredCount > 0 || !isTeamWritable}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
