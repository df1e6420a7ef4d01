import { type ReactNode, useState } from 'react';

import { formatDate } from '../../lib/format';
import { BottomSheet } from '../BottomSheet';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';
import { Calendar, type CalendarProps } from './Calendar';

type Props = FieldProps & CalendarProps & { placeholder?: string };

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value, 'full') : undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        scrollable={false}
      >
        <Calendar
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </BottomSheet>
    </>
  );
}
