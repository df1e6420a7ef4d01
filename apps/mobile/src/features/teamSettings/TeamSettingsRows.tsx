import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { formatTimeZone } from '../../lib/timeZones';
import { ListRow } from '../../ui';
import { TeamLogo } from '../photos/TeamLogo';

export function TeamDetailsRow(): ReactNode {
  const navigation = useNavigation();
  const team = useCurrentTeam();
  return (
    <ListRow
      leading={<TeamLogo team={team} />}
      title={team.name}
      subtitle={[team.sport, formatTimeZone(team.timeZone)].filter(Boolean).join(' · ')}
      accessibilityLabel={`${team.name}, team details`}
      onPress={() => navigation.navigate('TeamDetails')}
    />
  );
}

export function ThresholdRow(): ReactNode {
  const navigation = useNavigation();
  const { lowWellnessThreshold } = useCurrentTeam();
  return (
    <ListRow
      icon="speedometer-outline"
      title="Low-wellness threshold"
      subtitle={`Alerts below ${lowWellnessThreshold}`}
      onPress={() => navigation.navigate('Threshold')}
    />
  );
}

export function TagsRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow icon="pricetags-outline" title="Tags" onPress={() => navigation.navigate('Tags')} />
  );
}

export function InvitePlayersRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="ticket-outline"
      title="Player invites"
      onPress={() => navigation.navigate('InvitePlayers')}
    />
  );
}

export function StaffRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow icon="people-outline" title="Staff" onPress={() => navigation.navigate('Staff')} />
  );
}
