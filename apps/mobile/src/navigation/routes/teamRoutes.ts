import { NewTeamScreen } from '../../screens/NewTeamScreen';
import { TeamListScreen } from '../../screens/TeamListScreen';
import { formOptions } from '../screenOptions';

export const teamRoutes = {
  TeamList: { screen: TeamListScreen, options: { title: 'Teams' }, linking: 'teams' },
  NewTeam: { screen: NewTeamScreen, options: { ...formOptions, title: 'New team' } },
};
