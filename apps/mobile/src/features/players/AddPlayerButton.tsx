import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeaderIconButton } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

export function AddPlayerButton(): ReactNode {
  const navigation = useNavigation();

  return (
    <HeaderIconButton
      icon="person-add-outline"
      label="Add player"
      disabled={!useIsTeamWritable()}
      onPress={() => navigation.navigate('AddPlayer')}
    />
  );
}
