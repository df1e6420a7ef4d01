import type { ReactNode } from 'react';

import { addDays, type CalendarDate } from '../../lib/dates';
import { useToday } from '../../sync/useNow';
import { FilterChips, Stack } from '../../ui';
import { DateField } from '../../ui/pickers';

type Props = {
  value: CalendarDate | null;
  error: string | undefined;
  onChange: (date: CalendarDate | null) => void;
};

export function ReturnDateField({ value, error, onChange }: Props): ReactNode {
  const today = useToday();
  const shortcuts = [
    { label: 'Not known', value: null },
    { label: '3 days', value: addDays(today, 3) },
    { label: '1 week', value: addDays(today, 7) },
    { label: '2 weeks', value: addDays(today, 14) },
    { label: '4 weeks', value: addDays(today, 28) },
  ];

  return (
    <Stack gap="sm">
      <DateField
        label="Expected back"
        placeholder="Not known"
        minDate={today}
        value={value}
        error={error}
        onChange={onChange}
      />
      <FilterChips options={shortcuts} value={value} onChange={onChange} />
    </Stack>
  );
}
