import { type ReactNode, useState } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';

import type { LocalTime } from '../../lib/dates';
import { formatLocalTime, uses24HourClock } from '../../lib/format';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';
import { PICKER_LOCALE } from './locale';

type Props = FieldProps & { value: LocalTime; onChange: (time: LocalTime) => void };

function toLocalTime(hours: number, minutes: number): LocalTime {
  // The picker can report midnight as hour 24.
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

export function TimeField({ value, onChange, ...fieldProps }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = value.split(':').map(Number);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={formatLocalTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          locale={PICKER_LOCALE}
          label={fieldProps.label}
          confirmLabel="OK"
          use24HourClock={uses24HourClock()}
          hours={hours}
          minutes={minutes}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(toLocalTime(time.hours, time.minutes));
          }}
        />
      )}
    </>
  );
}
