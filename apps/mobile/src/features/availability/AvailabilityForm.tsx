import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import {
  Button,
  FormTextField,
  IconTile,
  OptionRow,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '../../ui';
import { FormError } from '../forms/FormError';
import { createTextSchema } from '../forms/textSchema';
import { useCloseAfterSave } from '../forms/useCloseAfterSave';
import { AVAILABILITY_STATUSES } from './availabilityText';
import { ReturnDateField } from './ReturnDateField';
import { useSetAvailabilityMutation } from './useSetAvailabilityMutation';

const MAX_NOTE_LENGTH = 280;

const fieldsSchema = z.object({
  status: z.enum(['available', 'modified', 'out']),
  note: createTextSchema(MAX_NOTE_LENGTH),
  expectedReturnDate: z.string().nullable(),
});

/** `available` hides the other fields, so their values are neither validated nor sent. */
const formSchema = z.preprocess(
  (values: z.input<typeof fieldsSchema>) =>
    values.status === 'available' ? { ...values, note: '', expectedReturnDate: null } : values,
  fieldsSchema,
);

export function AvailabilityForm({ profile }: { profile: Schemas['PlayerProfile'] }): ReactNode {
  const { player, availability } = profile;
  const setAvailability = useSetAvailabilityMutation(player.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: {
      status: availability?.status ?? 'available',
      note: availability?.note ?? '',
      expectedReturnDate: availability?.expectedReturnDate ?? null,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const selectedStatus = useWatch({ control, name: 'status' });
  const closeForm = useCloseAfterSave(formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    setAvailability.mutate(values, {
      onSuccess: () => closeForm('Availability saved'),
      onError: (error) => applyServerError(form, error),
    }),
  );

  return (
    <Screen
      footer={
        <>
          <FormError errors={formState.errors} />
          <Button
            label="Save availability"
            disabled={!formState.isDirty}
            loading={setAvailability.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="textMuted" align="center">
        {player.name}
      </Text>
      <Stack role="radiogroup" aria-label="Availability">
        <RowGroup>
          {fieldsSchema.shape.status.options.map((status) => {
            const { label, description, icon, tone } = AVAILABILITY_STATUSES[status];
            return (
              <OptionRow
                key={status}
                title={label}
                subtitle={description}
                leading={<IconTile icon={icon} tone={tone} />}
                selected={status === selectedStatus}
                onPress={() => form.setValue('status', status, { shouldDirty: true })}
              />
            );
          })}
        </RowGroup>
      </Stack>
      {selectedStatus !== 'available' && (
        <Stack gap="lg">
          <Controller
            control={control}
            name="expectedReturnDate"
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <ReturnDateField value={value} error={error?.message} onChange={onChange} />
            )}
          />
          <FormTextField
            control={control}
            name="note"
            label="Staff note"
            placeholder="What happened, what to avoid (optional)"
            hint="Only staff see this note. The player sees the status and the date."
            maxCodePoints={MAX_NOTE_LENGTH}
            multiline
          />
        </Stack>
      )}
      <Text variant="caption" color="textMuted">
        The status applies to sessions that start from now, until you change it.
      </Text>
    </Screen>
  );
}
