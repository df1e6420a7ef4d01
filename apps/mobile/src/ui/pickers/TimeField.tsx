import { type ReactNode, useState } from 'react';

import type { LocalTime } from '../../lib/dates';
import { formatHour, formatLocalTime } from '../../lib/format';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { PickerGrid } from './PickerGrid';

const COLUMN_COUNT = 6;
const MINUTE_STEP = 5;
const HOURS = listTwoDigitValues(24, 1);
const MINUTES = listTwoDigitValues(60, MINUTE_STEP);

type Props = FieldProps & { value: LocalTime; onChange: (time: LocalTime) => void };

/** A time of day, in steps of five minutes. */
export function TimeField({ value, onChange, ...fieldProps }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [hour = '00', minute = '00'] = value.split(':');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={formatLocalTime(value)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={closeSheet}
        title={fieldProps.label}
        footer={<Button label={`Done · ${formatLocalTime(value)}`} onPress={closeSheet} />}
      >
        <Stack gap="xs">
          <Text variant="label">Hour</Text>
          <PickerGrid
            accessibilityLabel="Hour"
            columnCount={COLUMN_COUNT}
            options={HOURS.map((option) => ({ value: option, label: formatHour(option) }))}
            value={hour}
            onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
          />
        </Stack>
        <Stack gap="xs">
          <Text variant="label">Minute</Text>
          <PickerGrid
            accessibilityLabel="Minute"
            columnCount={COLUMN_COUNT}
            options={MINUTES.map((option) => ({ value: option, label: `:${option}` }))}
            value={minute}
            onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
          />
        </Stack>
      </BottomSheet>
    </>
  );
}

/** Returns "00" and each multiple of `step` below `limit`. */
function listTwoDigitValues(limit: number, step: number): string[] {
  return Array.from({ length: limit / step }, (_, index) => String(index * step).padStart(2, '0'));
}
