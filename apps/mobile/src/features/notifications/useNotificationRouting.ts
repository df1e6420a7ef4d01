import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { createStore, useStore } from 'zustand';

import { getServerNow } from '../../api/serverClock';
import type { Schemas } from '../../api/types';
import { useSignOutListener } from '../../auth/AuthProvider';
import { useOptionalMembership } from '../../auth/currentTeam';
import { selectTeam } from '../../auth/selectedTeamStore';
import { useMeQuery } from '../../auth/useMeQuery';
import { getCalendarDate } from '../../lib/dates';
import { useServices } from '../../platform/services';
import { useSnackbar } from '../../ui';
import { useMarkAsRead } from './notificationQueries';

type Message = Schemas['NotificationMessage'];

const tappedMessageStore = createStore<{ message: Message | null }>(() => ({ message: null }));

/** Opens the screen of `message`, after switching to its team. Null cancels that. */
export function openNotification(message: Message | null): void {
  tappedMessageStore.setState({ message });
}

/** Carries out `openNotification`, and calls it for each tap on a system notification. */
export function useNotificationRouting(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const navigateToMessage = useEffectEvent(useMessageNavigation());
  const showSnackbar = useSnackbar();
  const markAsRead = useMarkAsRead();
  const memberships = useMeQuery().data?.memberships;
  const membership = useOptionalMembership();
  const isAtRoot = useNavigationState((state) => state.index === 0);
  const { message } = useStore(tappedMessageStore);

  useEffect(
    () => push.onTap((payload) => openNotification(JSON.parse(payload) as Message)),
    [push],
  );
  useSignOutListener(() => openNotification(null));

  useEffect(() => {
    if (message === null || memberships === undefined) {
      return;
    }
    if (!memberships.some(({ teamId }) => teamId === message.teamId)) {
      openNotification(null);
      showSnackbar({ message: "You're no longer in that team." });
    } else if (membership?.teamId === message.teamId) {
      openNotification(null);
      markAsRead([message.id]);
      navigateToMessage(message, membership);
    } else if (isAtRoot) {
      selectTeam(message.teamId);
    } else {
      // The other team's screens close first, so that a form with unsaved text can object.
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isAtRoot, markAsRead, membership, memberships, message, navigation, showSnackbar]);
}

function useMessageNavigation(): (message: Message, membership: Schemas['Membership']) => void {
  const navigation = useNavigation();
  return ({ kind, sessionId, playerId, date }, membership) => {
    const ownPlayerId = membership.playerId;
    const today = getCalendarDate(getServerNow(), membership.team.timeZone);
    if (kind === 'lowWellness' && playerId !== null) {
      navigation.navigate('PlayerProfile', { playerId });
    } else if (kind === 'weeklySummary' && date !== null) {
      navigation.navigate('WeeklySummary', { monday: date });
    } else if (kind === 'wellnessReminder' && date === today && ownPlayerId !== null) {
      navigation.navigate('WellnessForm', { playerId: ownPlayerId });
    } else if (kind === 'rpeReminder' && sessionId !== null) {
      navigation.navigate('RpeForm', { sessionId });
    } else if (sessionId !== null) {
      navigation.navigate('SessionDetail', { sessionId });
    } else if (kind === 'sessionCancelled') {
      navigation.navigate('Tabs', { screen: 'Sessions' }, { pop: true });
    } else {
      const screen = ownPlayerId === null ? 'Dashboard' : 'Today';
      navigation.navigate('Tabs', { screen }, { pop: true });
    }
  };
}
