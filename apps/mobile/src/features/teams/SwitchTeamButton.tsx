import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMeQuery } from '../../auth/useMeQuery';
import { HeaderIconButton } from '../../ui';

/** Opens the Team list. Renders nothing for a user with one team. */
export function SwitchTeamButton(): ReactNode {
  const navigation = useNavigation();
  const teamCount = useMeQuery().data?.memberships.length ?? 0;
  if (teamCount < 2) return null;

  return (
    <HeaderIconButton
      icon="swap-horizontal"
      label="Switch team"
      onPress={() => navigation.navigate('TeamList')}
    />
  );
}
