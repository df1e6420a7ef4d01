import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import type { CalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import { spacing } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';
import { PICKER_LOCALE } from './locale';

type Props = FieldProps & {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  placeholder?: string;
};

/** The picker reads and writes `Date` fields in the device's zone. Noon exists on every date. */
function toPickerDate(date: CalendarDate | null | undefined): Date | undefined {
  return date ? new Date(`${date}T12:00:00`) : undefined;
}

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
        <View style={styles.calendar}>
          <Calendar
            mode="single"
            locale={PICKER_LOCALE}
            startWeekOnMonday
            date={toPickerDate(value)}
            validRange={{ startDate: toPickerDate(minDate), endDate: toPickerDate(maxDate) }}
            onChange={({ date }) => {
              setIsOpen(false);
              if (date) onChange(lightFormat(date, 'yyyy-MM-dd'));
            }}
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The height fits the month header and six weeks.
  calendar: { height: 420, flexShrink: 1, marginHorizontal: -spacing.sm },
});
