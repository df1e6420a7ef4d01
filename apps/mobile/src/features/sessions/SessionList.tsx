import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentTeam } from '../../auth/currentTeam';
import { getCalendarDate } from '../../lib/dates';
import { formatRelativeDate } from '../../lib/format';
import { useNow, useToday } from '../../sync/useNow';
import { spacing } from '../../theme';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  NextPageFooter,
  type Option,
  QueryContent,
  SegmentedControl,
  SkeletonList,
  Stack,
  Text,
  useRefreshControl,
} from '../../ui';
import { NoSessions } from './NoSessions';
import { SessionCard } from './SessionCard';
import type { LocalSession } from './sessionOverlay';
import { hasEnded } from './sessionPhase';
import { type SessionPeriod, useSessionListQuery } from './sessionQueries';
import { useLocalSessions } from './useLocalSessions';

const PERIOD_OPTIONS: Option<SessionPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

type Props = { period: SessionPeriod; onChangePeriod: (period: SessionPeriod) => void };

export function SessionList({ period, onChangePeriod }: Props): ReactNode {
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={onChangePeriod}
      />
      <PeriodList key={period} period={period} />
    </>
  );
}

function usePeriodSessions(period: SessionPeriod) {
  const now = useNow();
  const upcomingQuery = useSessionListQuery('upcoming');
  const pastQuery = useSessionListQuery('past');
  const query = period === 'upcoming' ? upcomingQuery : pastQuery;
  // A session that has ended since the last fetch is still among the upcoming ones.
  const storedSessions = useMemo(
    () => [...(upcomingQuery.data ?? []), ...(period === 'past' ? (pastQuery.data ?? []) : [])],
    [pastQuery.data, period, upcomingQuery.data],
  );
  const localSessions = useLocalSessions(storedSessions, query.dataUpdatedAt);
  const lastLoadedStart = query.hasNextPage ? query.data?.at(-1)?.startsAt : undefined;

  const sessions = useMemo(() => {
    const isPast = period === 'past';
    // A queued session beyond the loaded pages would hide the gap before it.
    const isLoaded = ({ startsAt }: LocalSession) => {
      const offsetMs = Date.parse(startsAt) - Date.parse(lastLoadedStart ?? startsAt);
      return isPast ? offsetMs >= 0 : offsetMs <= 0;
    };
    const matches = localSessions.filter(
      (session) => hasEnded(session, now) === isPast && isLoaded(session),
    );
    return isPast ? matches.reverse() : matches;
  }, [lastLoadedStart, localSessions, now, period]);

  return { query, sessions };
}

function PeriodList({ period }: { period: SessionPeriod }): ReactNode {
  const { timeZone } = useCurrentTeam();
  const today = useToday();
  const { query, sessions } = usePeriodSessions(period);
  const refreshControl = useRefreshControl(query.refetch);
  const getDate = (session?: LocalSession) =>
    session && getCalendarDate(session.startsAt, timeZone);

  if (sessions.length === 0) {
    return (
      <QueryContent query={query} skeleton={<SkeletonList rowCount={6} />}>
        {() =>
          period === 'upcoming' ? (
            <NoSessions />
          ) : (
            <EmptyState
              icon="time-outline"
              title="No past sessions"
              message="Sessions move here when they end."
            />
          )
        }
      </QueryContent>
    );
  }
  return (
    <FlashList
      testID="session-list"
      data={sessions}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      ListFooterComponent={<NextPageFooter paging={query} />}
      renderItem={({ item, index }) => {
        const date = getDate(item);
        return (
          <Stack gap="sm" style={styles.item}>
            {date && date !== getDate(sessions[index - 1]) && (
              <Text variant="label" role="heading" style={index > 0 && styles.dayHeading}>
                {formatRelativeDate(date, today)}
              </Text>
            )}
            <SessionCard session={item} />
          </Stack>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingBottom: spacing.sm },
  dayHeading: { marginTop: spacing.sm },
});
