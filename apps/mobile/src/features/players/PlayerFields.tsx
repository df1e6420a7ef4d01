import type { ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';

import type { Schemas } from '../../api/types';
import { FormTextField, Stack } from '../../ui';
import { FormError } from '../forms/FormError';
import { OptionalPastDateField } from '../forms/OptionalPastDateField';
import { TagPickerField } from '../tags/TagPickerField';
import type { PlayerForm } from './playerForm';

type Props = {
  form: PlayerForm;
  /** The stored player, when the form edits one. */
  player?: Schemas['Player'];
};

export function PlayerFields({ form, player }: Props): ReactNode {
  const { control, setFocus } = form;
  const { errors } = useFormState({ control });
  const hasEmailField = !player?.hasAccount;

  return (
    <Stack gap="lg">
      <FormError errors={errors} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!player}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('position')}
      />
      <FormTextField
        control={control}
        name="position"
        label="Position (optional)"
        placeholder="For example, Midfielder"
        enterKeyHint="done"
      />
      {hasEmailField && (
        <FormTextField
          control={control}
          name="email"
          label="Email (optional)"
          hint="We email their invite to this address."
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      <OptionalPastDateField control={control} name="birthDate" label="Birth date" />
      <Controller
        control={control}
        name="tagIds"
        render={({ field, fieldState }) => (
          <TagPickerField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Stack>
  );
}
