import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCurrentTeam } from '../../auth/currentTeam';
import {
  addDays,
  type CalendarDate,
  getCalendarDate,
  getMonthStart,
  getWeekStart,
} from '../../lib/dates';
import { formatCount, formatDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { spacing } from '../../theme';
import {
  FLOATING_BUTTON_CLEARANCE,
  HeaderIconButton,
  QueryContent,
  SectionLabel,
  SkeletonList,
  Stack,
  Text,
  useRefreshControl,
} from '../../ui';
import { DateStrip } from './DateStrip';
import { NoSessions } from './NoSessions';
import { SessionCard } from './SessionCard';
import type { LocalSession } from './sessionOverlay';
import { useMonthQueries } from './sessionQueries';
import { useLocalSessions } from './useLocalSessions';

type Props = { selectedDate: CalendarDate; onSelect: (date: CalendarDate) => void };

/** Loads the months of the selected week and of its two neighbours, so that paging needs no request. */
function useCalendarSessions(selectedDate: CalendarDate) {
  const { timeZone } = useCurrentTeam();
  const weekStart = getWeekStart(selectedDate);
  const dates = [selectedDate, addDays(weekStart, -7), addDays(weekStart, 13)];
  // Three weeks touch at most two months.
  const [query, otherQuery] = useMonthQueries([...new Set(dates.map(getMonthStart))]);
  const [page, otherPage] = [query?.data, otherQuery?.data];
  const sessions = useLocalSessions(
    useMemo(() => [...(otherPage?.items ?? []), ...(page?.items ?? [])], [otherPage, page]),
    Math.min(query?.dataUpdatedAt ?? 0, otherQuery?.dataUpdatedAt || Infinity),
  );

  const sessionsByDate = useMemo(() => {
    const groups = new Map<CalendarDate, LocalSession[]>();
    for (const session of sessions) {
      const date = getCalendarDate(session.startsAt, timeZone);
      groups.set(date, [...(groups.get(date) ?? []), session]);
    }
    return groups;
  }, [sessions, timeZone]);
  return { query, sessionsByDate };
}

export function SessionCalendar({ selectedDate, onSelect }: Props): ReactNode {
  const today = useToday();
  const { query, sessionsByDate } = useCalendarSessions(selectedDate);
  const refreshControl = useRefreshControl(query?.refetch);
  const sessions = sessionsByDate.get(selectedDate) ?? [];
  const headingParts = [
    formatDate(selectedDate, 'long'),
    sessions.length > 0 && formatCount(sessions.length, 'session'),
  ];

  return (
    <>
      <Stack direction="row" gap="none">
        <Text variant="heading" role="heading" style={styles.month}>
          {formatDate(selectedDate, 'month')}
        </Text>
        <HeaderIconButton
          icon="chevron-back"
          label="Previous week"
          onPress={() => onSelect(addDays(selectedDate, -7))}
        />
        <HeaderIconButton
          icon="chevron-forward"
          label="Next week"
          onPress={() => onSelect(addDays(selectedDate, 7))}
        />
      </Stack>
      <DateStrip
        selectedDate={selectedDate}
        today={today}
        getSessionCount={(date) => sessionsByDate.get(date)?.length ?? 0}
        onSelect={onSelect}
      />
      <SectionLabel
        title={headingParts.filter(Boolean).join(' · ')}
        action={
          selectedDate === today ? undefined : { label: 'Today', onPress: () => onSelect(today) }
        }
      />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.day}>
        {sessions.map((session) => (
          <SessionCard key={session.id} session={session} />
        ))}
        {query && sessions.length === 0 && (
          <QueryContent query={query} skeleton={<SkeletonList rowCount={2} />}>
            {() => <NoSessions date={selectedDate} />}
          </QueryContent>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  day: { gap: spacing.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
