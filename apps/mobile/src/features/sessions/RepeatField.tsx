import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { addDays, getIsoWeekday, getWeekStart, listDates } from '../../lib/dates';
import { formatCount, formatDate } from '../../lib/format';
import { spacing } from '../../theme';
import { Card, Chip, Field, Stack, SwitchRow } from '../../ui';
import { DateField } from '../../ui/pickers';
import { createDefaultRepeat, findRepeatError, type SessionFormControl } from './sessionForm';
import { getLastRepeatDate, listRepeatDates, type WeeklyRepeat } from './sessionRepeat';

export function RepeatField({ control }: { control: SessionFormControl }): ReactNode {
  const { value: repeat, onChange } = useController({ control, name: 'repeat' }).field;
  const date = useWatch({ control, name: 'date' });

  return (
    <Card style={{ gap: 0, paddingVertical: 0 }}>
      <SwitchRow
        title="Repeat weekly"
        icon="repeat"
        value={repeat !== null}
        onValueChange={(isOn) => onChange(isOn ? createDefaultRepeat(date) : null)}
      />
      {repeat && <RepeatOptions date={date} repeat={repeat} onChange={onChange} />}
    </Card>
  );
}

type RepeatOptionsProps = {
  date: string;
  repeat: WeeklyRepeat;
  onChange: (repeat: WeeklyRepeat) => void;
};

function RepeatOptions({ date, repeat, onChange }: RepeatOptionsProps): ReactNode {
  const weekStart = getWeekStart(date);
  const dates = listRepeatDates(date, repeat);
  const [firstDate] = dates;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = repeat.weekdays.filter((other) => other !== weekday);
    const isSelected = otherWeekdays.length < repeat.weekdays.length;
    onChange({ ...repeat, weekdays: isSelected ? otherWeekdays : [...otherWeekdays, weekday] });
  }

  return (
    <Stack style={{ paddingBottom: spacing.lg }}>
      <Field label="On">
        <Stack direction="row" gap="none" wrap style={{ columnGap: spacing.sm }}>
          {listDates(weekStart, addDays(weekStart, 6)).map((weekDate) => (
            <Chip
              key={weekDate}
              label={formatDate(weekDate, 'weekday')}
              selected={repeat.weekdays.includes(getIsoWeekday(weekDate))}
              onPress={() => toggleWeekday(getIsoWeekday(weekDate))}
            />
          ))}
        </Stack>
      </Field>
      <DateField
        label="Until"
        value={repeat.until}
        minDate={date}
        maxDate={getLastRepeatDate(date)}
        onChange={(until) => onChange({ ...repeat, until })}
        hint={firstDate && `${formatCount(dates.length, 'session')}, from ${formatDate(firstDate)}`}
        error={findRepeatError(date, repeat)}
      />
    </Stack>
  );
}
