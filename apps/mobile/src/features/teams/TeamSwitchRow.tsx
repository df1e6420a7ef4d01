import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOptionalMembership } from '../../auth/currentTeam';
import { ListRow } from '../../ui';
import { ROLE_LABELS } from './roleLabels';

export function TeamSwitchRow(): ReactElement {
  const navigation = useNavigation();
  const membership = useOptionalMembership();

  return (
    <ListRow
      icon="swap-horizontal"
      title="Switch or add a team"
      subtitle={
        membership ? `${membership.team.name} · ${ROLE_LABELS[membership.role]}` : undefined
      }
      onPress={() => navigation.navigate('TeamList')}
    />
  );
}
