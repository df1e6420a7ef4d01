import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getServerNow } from '../../api/serverClock';
import {
  addDays,
  type CalendarDate,
  getCalendarDate,
  getDeviceTimeZone,
  getMonthStart,
  getWeekStart,
  getYear,
  listDates,
  shiftMonth,
} from '../../lib/dates';
import { formatDate, formatDayOfMonth } from '../../lib/format';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { HeaderIconButton } from '../HeaderIconButton';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PickerGrid } from './PickerGrid';

/** Every month gets six weeks, so that the month buttons stay under the thumb. */
const WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 28;
const PAST_YEAR_COUNT = 80;
const FUTURE_YEAR_COUNT = 3;

export type CalendarProps = {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
};

/** One month at a time. Its title opens a list of years, for a distant date. */
export function Calendar(props: CalendarProps): ReactNode {
  const [today] = useState(() => getCalendarDate(getServerNow(), getDeviceTimeZone()));
  const {
    value,
    minDate = shiftMonth(today, -12 * PAST_YEAR_COUNT),
    maxDate = addDays(shiftMonth(today, 12 * FUTURE_YEAR_COUNT), -1),
  } = props;
  const firstMonth = getMonthStart(minDate);
  const lastMonth = getMonthStart(maxDate);
  const [requestedMonth, setRequestedMonth] = useState(getMonthStart(value ?? today));
  const [showsYears, setShowsYears] = useState(false);
  const month = clampDate(requestedMonth, firstMonth, lastMonth);
  const title = formatDate(month, 'month');

  function selectYear(year: number): void {
    setRequestedMonth(shiftMonth(month, 12 * (year - getYear(month))));
    setShowsYears(false);
  }

  return (
    <View style={styles.calendar}>
      <Stack direction="row" gap="none" style={styles.header}>
        <Touchable
          aria-label={`${title}, choose a year`}
          aria-expanded={showsYears}
          onPress={() => setShowsYears(!showsYears)}
          style={styles.title}
        >
          <Text variant="subheading" color="accent" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
          <Icon name={showsYears ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
        </Touchable>
        <HeaderIconButton
          icon="chevron-back"
          label="Previous month"
          disabled={showsYears || month === firstMonth}
          onPress={() => setRequestedMonth(shiftMonth(month, -1))}
        />
        <HeaderIconButton
          icon="chevron-forward"
          label="Next month"
          disabled={showsYears || month === lastMonth}
          onPress={() => setRequestedMonth(shiftMonth(month, 1))}
        />
      </Stack>
      <ScrollView key={String(showsYears)} style={styles.page}>
        {showsYears ? (
          <PickerGrid
            accessibilityLabel="Year"
            columnCount={4}
            options={listYearOptions(getYear(minDate), getYear(maxDate))}
            value={getYear(month)}
            onChange={selectYear}
          />
        ) : (
          <MonthPage {...props} month={month} today={today} minDate={minDate} maxDate={maxDate} />
        )}
      </ScrollView>
    </View>
  );
}

type MonthPageProps = Required<CalendarProps> & { month: CalendarDate; today: CalendarDate };

function MonthPage({ month, today, minDate, maxDate, value, onChange }: MonthPageProps): ReactNode {
  const firstDate = getWeekStart(month);
  const dates = listDates(firstDate, addDays(firstDate, 7 * WEEK_COUNT - 1));
  const options = dates.map((date) =>
    getMonthStart(date) === month
      ? {
          value: date,
          label: formatDayOfMonth(date),
          accessibilityLabel: formatDate(date, 'long'),
          disabled: date < minDate || date > maxDate,
          outlined: date === today,
        }
      : null,
  );

  return (
    <>
      <Stack direction="row" gap="none" aria-hidden style={styles.weekdays}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={date}
            variant="label"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Stack>
      <PickerGrid
        accessibilityLabel="Day"
        columnCount={7}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

function clampDate(date: CalendarDate, minDate: CalendarDate, maxDate: CalendarDate): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** The latest year comes first. */
function listYearOptions(firstYear: number, lastYear: number): { value: number; label: string }[] {
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => ({
    value: lastYear - index,
    label: formatDate(`${lastYear - index}-01-01`, 'year'),
  }));
}

const styles = StyleSheet.create({
  calendar: { flexShrink: 1 },
  header: { marginRight: -spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
  },
  page: { height: WEEKDAY_ROW_HEIGHT + WEEK_COUNT * MIN_TOUCH_TARGET },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
  weekday: { flex: 1 },
});
