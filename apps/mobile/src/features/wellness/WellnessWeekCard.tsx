import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type CalendarDate, listDates } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { radius, spacing, useTheme } from '../../theme';
import { Card, Stack, Text } from '../../ui';
import { useRecentWellnessEntries } from './useRecentWellnessEntries';

const DAY_COUNT = 7;
const BAR_HEIGHT = 56;

export function WellnessWeekCard({ playerId }: { playerId: string }): ReactElement {
  const today = useToday();
  const entries = useRecentWellnessEntries(playerId);
  const dates = listDates(addDays(today, 1 - DAY_COUNT), today);
  const entryCount = dates.filter((date) => entries.has(date)).length;

  return (
    <Card>
      <Stack direction="row" justify="space-between" wrap>
        <Text variant="label">Wellness</Text>
        <Text variant="bodyStrong">
          {entryCount} of {DAY_COUNT} days
        </Text>
      </Stack>
      <Stack direction="row" gap="xs">
        {dates.map((date) => (
          <DayBar
            key={date}
            date={date}
            score={entries.get(date)?.score}
            isToday={date === today}
          />
        ))}
      </Stack>
    </Card>
  );
}

interface DayBarProps {
  date: CalendarDate;
  score: number | undefined;
  isToday: boolean;
}

function DayBar({ date, score, isToday }: DayBarProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isToday ? 'accent' : 'textMuted';

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekdayLong')}: ${score ?? 'no entry'}`}
      style={styles.day}
    >
      <Text variant="captionStrong" tabular maxFontSizeMultiplier={1.3}>
        {score ?? '–'}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.bar, { height: `${score ?? 0}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text variant="caption" color={textColor} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekday')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: 14,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radius.sm,
  },
  bar: { borderRadius: radius.sm },
});
