import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { selectTeam } from '../../auth/selectedTeamStore';
import { Banner, ListRow, RowGroup } from '../../ui';
import { TeamLogo } from '../photos/TeamLogo';

/** Lists the teams that block the deletion of their owner's account. */
export function OwnedTeamsNotice({ teams }: { teams: Schemas['Team'][] }): ReactElement {
  const navigation = useNavigation();

  function openTeamSettings(teamId: string): void {
    selectTeam(teamId);
    navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true });
  }

  return (
    <>
      <Banner
        icon="shield-outline"
        title={teams.length === 1 ? 'You still own a team' : `You still own ${teams.length} teams`}
        message="First hand each team to a staff member, or delete it. Both are in the team's settings."
      />
      <RowGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={<TeamLogo team={team} />}
            title={team.name}
            subtitle="Open its settings"
            onPress={() => openTeamSettings(team.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
