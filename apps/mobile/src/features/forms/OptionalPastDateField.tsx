import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { CalendarDate } from '../../lib/dates';
import { useToday } from '../../sync/useNow';
import { Button, type FieldProps, Stack } from '../../ui';
import { DateField } from '../../ui/pickers';

type Props<Values extends FieldValues, Output> = Pick<FieldProps, 'label' | 'hint'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CalendarDate | null>;
};

/** A date up to today in the team's time zone, which can be cleared. */
export function OptionalPastDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();

  return (
    <Stack gap="none">
      <DateField
        label={`${label} (optional)`}
        placeholder="Not set"
        maxDate={today}
        hint={hint}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {field.value !== null && (
        <Stack align="flex-end">
          <Button
            label={`Remove ${label.toLowerCase()}`}
            variant="text"
            compact
            onPress={() => field.onChange(null)}
          />
        </Stack>
      )}
    </Stack>
  );
}
