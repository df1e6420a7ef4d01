import type { ReactNode } from 'react';

import type { CalendarDate } from '../../lib/dates';
import { useToday } from '../../sync/useNow';
import { Button, Stack } from '../../ui';
import { DateField } from '../../ui/pickers';

type Props = {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  error?: string;
};

export function BirthDateField(props: Props): ReactNode {
  const today = useToday();

  return (
    <Stack gap="none">
      <DateField {...props} label="Birth date (optional)" placeholder="Not set" maxDate={today} />
      {props.value !== null && (
        <Stack align="flex-end">
          <Button
            label="Remove birth date"
            variant="text"
            compact
            onPress={() => props.onChange(null)}
          />
        </Stack>
      )}
    </Stack>
  );
}
