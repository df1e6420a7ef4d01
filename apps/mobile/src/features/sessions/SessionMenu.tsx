import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { useEnqueueWrite } from '../../sync/useWrites';
import { HeaderMenu, type SheetAction } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { ENQUEUE_FAILURE_MESSAGE } from '../outbox/enqueueFailureMessage';
import type { LocalSession } from './sessionOverlay';
import { type SeriesScope, sessionWrite } from './sessionWrite';

export function SessionMenu({ session }: { session: LocalSession }): ReactNode {
  const navigation = useNavigation();
  const runAfterConfirmation = useConfirmedAction();
  const { timeZone } = useCurrentTeam();
  const enqueueWrite = useEnqueueWrite(sessionWrite);

  function confirmAndDelete(scope: SeriesScope): void {
    const isSingle = scope === 'this';
    runAfterConfirmation({
      title: isSingle ? 'Delete this session?' : 'Delete this and the following sessions?',
      message: `“${session.title}” leaves the players' schedules. Load that is already logged stays.`,
      confirmLabel: 'Delete',
      destructive: true,
      action: async () => {
        await enqueueWrite({ action: 'delete', session, scope, timeZone });
        navigation.goBack();
      },
      successMessage: isSingle ? 'Session deleted' : 'Sessions deleted',
      describeError: () => ENQUEUE_FAILURE_MESSAGE,
    });
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit session',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditSession', { sessionId: session.id }),
    },
    {
      label: 'Duplicate session',
      icon: 'copy-outline',
      onPress: () => navigation.navigate('DuplicateSession', { sessionId: session.id }),
    },
    {
      label: 'Delete session',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => confirmAndDelete('this'),
    },
  ];
  if (session.seriesId !== null) {
    actions.push({
      label: 'Delete this and the following',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => confirmAndDelete('thisAndFollowing'),
    });
  }

  return <HeaderMenu label="Session options" title={session.title} actions={actions} />;
}
