import { JoinTeamScreen } from '../../screens/JoinTeamScreen';
import { formOptions } from '../screenOptions';

export const joinRoutes = {
  JoinTeam: {
    screen: JoinTeamScreen,
    options: { ...formOptions, title: 'Join a team' },
    linking: 'join/:code?',
  },
};
