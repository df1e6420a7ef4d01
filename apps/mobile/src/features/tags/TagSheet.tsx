import { type ReactNode, useState } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { BottomSheet, Button, DISCARD_CONFIRMATION, FormTextField, useConfirm } from '../../ui';
import { FormError } from '../forms/FormError';
import { TagColorField } from './TagColorField';
import { MAX_TAG_LABEL_LENGTH, type tagSchema } from './tagSchema';

type Props = {
  title: string;
  submitLabel: string;
  control: Control<z.infer<typeof tagSchema>>;
  isSaving: boolean;
  onSubmit: () => void;
  onClose: () => void;
};

export function TagSheet({
  title,
  submitLabel,
  control,
  isSaving,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const confirm = useConfirm();
  const { errors, isDirty } = useFormState({ control });
  // The sheet hides meanwhile, because it would cover the dialog.
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmAndClose(): Promise<void> {
    setIsConfirming(true);
    if (await confirm(DISCARD_CONFIRMATION)) onClose();
    else setIsConfirming(false);
  }

  return (
    <BottomSheet
      visible={!isConfirming}
      onClose={isDirty ? confirmAndClose : onClose}
      title={title}
      footer={<Button label={submitLabel} loading={isSaving} onPress={onSubmit} />}
    >
      <FormTextField
        control={control}
        name="label"
        label="Tag name"
        placeholder="For example, Starters"
        maxCodePoints={MAX_TAG_LABEL_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <TagColorField value={field.value} onChange={field.onChange} />}
      />
      <FormError errors={errors} />
    </BottomSheet>
  );
}
