import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { useEnqueueWrite } from '../../sync/useWrites';
import { HeaderMenu, type SheetAction, useConfirm, useSnackbar } from '../../ui';
import { ENQUEUE_FAILURE_MESSAGE } from '../outbox/enqueueFailureMessage';
import type { LocalSession } from './sessionOverlay';
import { type SeriesScope, sessionWrite } from './sessionWrite';

export function SessionMenu({ session }: { session: LocalSession }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { timeZone } = useCurrentTeam();
  const enqueueWrite = useEnqueueWrite(sessionWrite);

  async function confirmAndDelete(scope: SeriesScope): Promise<void> {
    const isSingle = scope === 'this';
    const isConfirmed = await confirm({
      title: isSingle ? 'Delete this session?' : 'Delete this and the following sessions?',
      message: `“${session.title}” leaves the players' schedules. Load that is already logged stays.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await enqueueWrite({ action: 'delete', session, scope, timeZone });
    } catch {
      showSnackbar({ message: ENQUEUE_FAILURE_MESSAGE });
      return;
    }
    showSnackbar({ message: isSingle ? 'Session deleted' : 'Sessions deleted' });
    navigation.goBack();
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
      onPress: () => void confirmAndDelete('this'),
    },
  ];
  if (session.seriesId !== null) {
    actions.push({
      label: 'Delete this and the following',
      icon: 'trash-outline',
      destructive: true,
      onPress: () => void confirmAndDelete('thisAndFollowing'),
    });
  }

  return <HeaderMenu label="Session options" title={session.title} actions={actions} />;
}
