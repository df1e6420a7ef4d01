import { useNavigation } from '@react-navigation/native';

import { selectTeam } from '../../auth/selectedTeamStore';

/** Returns a function that makes a team the current one, and shows its first tab. */
export function useOpenTeam(): (teamId: string) => void {
  const navigation = useNavigation();
  return (teamId) => {
    selectTeam(teamId);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
