import { useIsPlayer } from '../../auth/currentTeam';
import { DuplicateSessionScreen } from '../../screens/DuplicateSessionScreen';
import { EditSessionScreen } from '../../screens/EditSessionScreen';
import { NewSessionScreen } from '../../screens/NewSessionScreen';
import { RpeEntriesScreen } from '../../screens/RpeEntriesScreen';
import { RpeFormScreen } from '../../screens/RpeFormScreen';
import { SessionDetailScreen } from '../../screens/SessionDetailScreen';
import { TeamRpeScreen } from '../../screens/TeamRpeScreen';
import { formOptions } from '../screenOptions';

export const sessionRoutes = {
  SessionDetail: {
    screen: SessionDetailScreen,
    options: { title: 'Session' },
    linking: 'sessions/:sessionId',
  },
  RpeForm: {
    if: useIsPlayer,
    screen: RpeFormScreen,
    options: { ...formOptions, title: 'How hard was it?' },
    linking: 'sessions/:sessionId/rpe',
    // A reminder for another session must not take over this form and its answer.
    getId: ({ params }: { params?: { sessionId?: string } }): string | undefined =>
      params?.sessionId,
  },
  RpeEntries: { screen: RpeEntriesScreen, options: { title: 'RPE entries' } },
};

export const staffSessionRoutes = {
  NewSession: { screen: NewSessionScreen, options: { ...formOptions, title: 'New session' } },
  EditSession: { screen: EditSessionScreen, options: { ...formOptions, title: 'Edit session' } },
  DuplicateSession: {
    screen: DuplicateSessionScreen,
    options: { ...formOptions, title: 'Duplicate session' },
  },
  TeamRpe: { screen: TeamRpeScreen, options: { ...formOptions, title: 'RPE and absence' } },
};
