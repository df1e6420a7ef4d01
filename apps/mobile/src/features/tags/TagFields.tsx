import type { ReactNode } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '../../ui';
import { FormError } from '../forms/FormError';
import { TagColorField } from './TagColorField';
import { MAX_TAG_LABEL_LENGTH, type tagSchema } from './tagSchema';

type Props = { control: Control<z.infer<typeof tagSchema>>; onSubmit: () => void };

export function TagFields({ control, onSubmit }: Props): ReactNode {
  const { errors } = useFormState({ control });

  return (
    <>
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
    </>
  );
}
