import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  addDays,
  type CalendarDate,
  getDayDifference,
  getWeekStart,
  listDates,
} from '../../lib/dates';
import { formatCount, formatDate, formatDayOfMonth } from '../../lib/format';
import { radius, spacing, useTheme } from '../../theme';
import { Card, playSelectionHaptic, Text, Touchable } from '../../ui';

const PAST_WEEK_COUNT = 520;
const FUTURE_WEEK_COUNT = 156;
const WEEK_INDEXES = Array.from(
  { length: PAST_WEEK_COUNT + 1 + FUTURE_WEEK_COUNT },
  (_, index) => index,
);
/** The screen's padding, and the card's border and padding. */
const HORIZONTAL_INSET = spacing.lg + 1 + spacing.xs;

type Props = {
  selectedDate: CalendarDate;
  today: CalendarDate;
  getSessionCount: (date: CalendarDate) => number;
  onSelect: (date: CalendarDate) => void;
};

/** One week to a page. Turning the page selects the same weekday in the new week. */
export function DateStrip({ selectedDate, today, getSessionCount, onSelect }: Props): ReactNode {
  const width = useWindowDimensions().width - 2 * HORIZONTAL_INSET;
  const [firstDate] = useState(() => addDays(getWeekStart(today), -7 * PAST_WEEK_COUNT));
  const selectedIndex = Math.floor(getDayDifference(selectedDate, firstDate) / 7);
  const listRef = useRef<FlatList<number>>(null);
  const visibleIndexRef = useRef(selectedIndex);

  useEffect(() => {
    if (visibleIndexRef.current !== selectedIndex) {
      visibleIndexRef.current = selectedIndex;
      listRef.current?.scrollToOffset({ offset: selectedIndex * width, animated: false });
    }
  }, [selectedIndex, width]);

  function selectWeekAt(offset: number): void {
    const index = Math.round(offset / width);
    if (index !== visibleIndexRef.current) {
      visibleIndexRef.current = index;
      onSelect(addDays(selectedDate, 7 * (index - selectedIndex)));
    }
  }

  return (
    <Card style={styles.card}>
      <FlatList
        // A new width moves every page, so the list starts again at the selected week.
        key={width}
        ref={listRef}
        testID="date-strip"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={WEEK_INDEXES}
        keyExtractor={String}
        initialScrollIndex={selectedIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => selectWeekAt(nativeEvent.contentOffset.x)}
        renderItem={({ item: index }) => (
          <View style={[styles.week, { width }]}>
            {listDates(addDays(firstDate, 7 * index), addDays(firstDate, 7 * index + 6)).map(
              (date) => (
                <DayCell
                  key={date}
                  date={date}
                  sessionCount={getSessionCount(date)}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onSelect={onSelect}
                />
              ),
            )}
          </View>
        )}
      />
    </Card>
  );
}

type DayCellProps = {
  date: CalendarDate;
  sessionCount: number;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: CalendarDate) => void;
};

const DayCell = memo(function DayCell({
  date,
  sessionCount,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const highlightColor = isSelected ? 'onAccent' : 'accent';
  const isHighlighted = isSelected || isToday;
  const labelParts = [
    formatDate(date, 'long'),
    sessionCount > 0 && formatCount(sessionCount, 'session'),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
      style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
    >
      <Text
        variant="label"
        color={isHighlighted ? highlightColor : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text
        variant="subheading"
        color={isHighlighted ? highlightColor : 'text'}
        maxFontSizeMultiplier={1.6}
        tabular
      >
        {formatDayOfMonth(date)}
      </Text>
      <View
        testID={sessionCount > 0 ? `session-dot-${date}` : undefined}
        style={[styles.dot, sessionCount > 0 && { backgroundColor: colors[highlightColor] }]}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.md },
  dot: { width: 5, height: 5, marginTop: spacing.xs, borderRadius: radius.full },
});
