import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../sync/useNow';
import { NavigationCard, Text } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { AVAILABILITY_STATUSES, describeReturn } from './availabilityText';

type Props = { playerId: string; availability: Schemas['Availability'] | null };

/** For staff: the player's current status, which opens its form. */
export function AvailabilityCard({ playerId, availability }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isWritable = useIsTeamWritable();
  const { label, icon, tone } = AVAILABILITY_STATUSES[availability?.status ?? 'available'];

  return (
    <NavigationCard
      icon={icon}
      tone={tone}
      title={label}
      subtitle={availability ? describeReturn(availability.expectedReturnDate, today) : undefined}
      value={isWritable && !availability ? 'Change' : undefined}
      onPress={isWritable ? () => navigation.navigate('Availability', { playerId }) : undefined}
    >
      {availability?.note ? <Text>{availability.note}</Text> : null}
    </NavigationCard>
  );
}
