import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NavigationCard } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

export function LogExternalTrainingCard({ playerId }: { playerId: string }): ReactNode {
  const navigation = useNavigation();
  if (!useIsTeamWritable()) return null;

  return (
    <NavigationCard
      icon="add-circle-outline"
      title="Log training elsewhere"
      subtitle="At school or another club"
      onPress={() => navigation.navigate('ExternalTraining', { playerId })}
    />
  );
}
