import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsStaff } from '../auth/currentTeam';
import { SyncStatusBanner } from '../features/outbox/SyncStatusBanner';
import { SessionCalendar } from '../features/sessions/SessionCalendar';
import { SessionList } from '../features/sessions/SessionList';
import type { SessionPeriod } from '../features/sessions/sessionQueries';
import { sessionViewStore, toggleSessionView } from '../features/sessions/sessionViewStore';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import type { CalendarDate } from '../lib/dates';
import { useToday } from '../sync/useNow';
import { FloatingButton, HeaderIconButton, Screen } from '../ui';

type Props = StaticScreenProps<{ period?: SessionPeriod } | undefined>;

export function SessionsScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const isWritable = useIsTeamWritable();
  const today = useToday();
  const isCalendar = useStore(sessionViewStore, ({ view }) => view === 'calendar');
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const newSessionDate = isCalendar ? chosenDate : undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        isStaff && (
          <HeaderIconButton
            icon="add"
            label="New session"
            disabled={!isWritable}
            onPress={() => navigation.navigate('NewSession', { date: newSessionDate })}
          />
        ),
    });
  }, [isStaff, isWritable, navigation, newSessionDate]);

  return (
    <Screen
      scrollable={false}
      floatingButton={
        <FloatingButton
          icon={isCalendar ? 'list' : 'calendar'}
          label={isCalendar ? 'Show list' : 'Show calendar'}
          onPress={toggleSessionView}
        />
      }
    >
      <SyncStatusBanner />
      <ReadOnlyBanner />
      {isCalendar ? (
        <SessionCalendar selectedDate={chosenDate ?? today} onSelect={setChosenDate} />
      ) : (
        <SessionList
          period={route.params?.period ?? 'upcoming'}
          onChangePeriod={(period) => navigation.dispatch(CommonActions.setParams({ period }))}
        />
      )}
    </Screen>
  );
}
