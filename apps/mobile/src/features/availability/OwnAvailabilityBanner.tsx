import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../sync/useNow';
import { Banner } from '../../ui';
import { AVAILABILITY_STATUSES, describeReturn } from './availabilityText';

type Props = { availability: Schemas['OwnAvailability'] | null };

export function OwnAvailabilityBanner({ availability }: Props): ReactNode {
  const today = useToday();
  if (!availability) return null;

  const { icon, tone } = AVAILABILITY_STATUSES[availability.status];
  const isOut = availability.status === 'out';
  const advice = isOut
    ? 'No need to rate sessions, but keep checking in each day.'
    : 'Ask your coach what to leave out.';

  return (
    <Banner
      icon={icon}
      tone={tone}
      title={isOut ? "You're marked as out" : "You're on modified training"}
      message={`${describeReturn(availability.expectedReturnDate, today)}. ${advice}`}
    />
  );
}
