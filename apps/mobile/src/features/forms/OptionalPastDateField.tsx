import type { ReactNode } from 'react';

import type { CalendarDate } from '../../lib/dates';
import { useToday } from '../../sync/useNow';
import { Button, type FieldProps, Stack } from '../../ui';
import { DateField } from '../../ui/pickers';

type Props = FieldProps & {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
};

/** A date up to today in the team's time zone, which can be cleared. */
export function OptionalPastDateField({ label, ...fieldProps }: Props): ReactNode {
  const today = useToday();

  return (
    <Stack gap="none">
      <DateField
        {...fieldProps}
        label={`${label} (optional)`}
        placeholder="Not set"
        maxDate={today}
      />
      {fieldProps.value !== null && (
        <Stack align="flex-end">
          <Button
            label={`Remove ${label.toLowerCase()}`}
            variant="text"
            compact
            onPress={() => fieldProps.onChange(null)}
          />
        </Stack>
      )}
    </Stack>
  );
}
